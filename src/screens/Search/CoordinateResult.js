import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { formatCoordinate } from "../../utils/coordinates/formatCoordinate";

/** Shows the point in a second format too, so that the user can check how the text was read. */
export function CoordinateResult({ point, onShow, onAdd }) {
  const { t } = useLocalizer();
  const coordFormat = useSettings((settings) => settings.coordFormat);
  return (
    <Card className="gap-2">
      <View className="mb-2 flex-row items-center gap-3">
        <IconTile name="locate-outline" tint="green" />
        <View className="flex-1">
          <AppText variant="row">{formatCoordinate(point, coordFormat)}</AppText>
          <AppText variant="caption">{formatCoordinate(point, coordFormat === "decimal" ? "dms" : "decimal")}</AppText>
        </View>
      </View>
      <Button icon="map-outline" label={t("search.showOnMap")} onPress={onShow} />
      <Button variant="tinted" icon="add" label={t("search.addAsPoint")} onPress={onAdd} />
    </Card>
  );
}
