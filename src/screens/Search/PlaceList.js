import { OptionRow } from "../../components/OptionRow";
import { RowGroup } from "../../components/RowGroup";
import { useLocalizer } from "../../state/AppContext";

export function PlaceList({ places, icon, tint, onChoose }) {
  const { t, formatCoordinate } = useLocalizer();
  return (
    <RowGroup>
      {places.map((place, index) => (
        <OptionRow
          key={index}
          icon={icon}
          tint={tint}
          title={place.name ?? formatCoordinate(place)}
          subtitle={place.locality ?? t("search.coordinates")}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowGroup>
  );
}
