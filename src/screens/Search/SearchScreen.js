import { useState } from "react";
import { Keyboard, ScrollView } from "react-native";
import { CONTENT_CLASS_NAME, Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useLocalizer, useStores } from "../../state/AppContext";
import { parseCoordinate } from "../../utils/coordinates/parseCoordinate";
import { CoordinateResult } from "./CoordinateResult";
import { PlaceResults } from "./PlaceResults";
import { RecentPlaces } from "./RecentPlaces";
import { usePlaceSearch } from "./usePlaceSearch";

const PLACE_ZOOM = 14;
const COORDINATE_ZOOM = 17;

export function SearchScreen({ navigation }) {
  const { t } = useLocalizer();
  const { searchHistory } = useStores();
  const [text, setText] = useState("");
  const point = parseCoordinate(text);
  const placeText = point ? "" : text.trim();
  const search = usePlaceSearch(placeText);

  function showPlace(place, extraParams = {}) {
    searchHistory.getState().addRecentPlace(place);
    Keyboard.dismiss();
    const camera = { center: { lat: place.lat, lng: place.lng }, zoom: place.name ? PLACE_ZOOM : COORDINATE_ZOOM };
    navigation.popTo("Map", { camera, ...extraParams });
  }

  function showBestResult() {
    const place = point ?? (search.isCurrent && search.query.data?.[0]);
    if (place) {
      showPlace(place);
    }
  }

  const searchField = (
    <SearchField
      autoFocus
      className="flex-1"
      label={t("search.field")}
      value={text}
      onChangeText={setText}
      onSubmitEditing={showBestResult}
    />
  );

  return (
    <Screen actions={searchField}>
      <ScrollView
        contentContainerClassName={`${CONTENT_CLASS_NAME} gap-3 pt-2`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {point && (
          <CoordinateResult
            point={point}
            onShow={() => showPlace(point)}
            onAdd={() => showPlace(point, { addedPoint: point })}
          />
        )}
        {placeText !== "" && <PlaceResults text={placeText} search={search} onChoose={showPlace} />}
        {text.trim() === "" && <RecentPlaces onChoose={showPlace} />}
      </ScrollView>
    </Screen>
  );
}
