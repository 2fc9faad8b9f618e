import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { FlatList, ScrollView, View } from "react-native";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/OptionRow";
import { Sheet } from "../../components/overlays/Sheet";
import { QueryFallback } from "../../components/QueryFallback";
import { SearchField } from "../../components/SearchField";
import { useLocalizer, useServices } from "../../state/AppContext";
import { readHostName } from "../../utils/tiles/layerUrl";

function WmsLayerList({ wmsLayers, onSelect }) {
  const { t } = useLocalizer();
  const [searchText, setSearchText] = useState("");
  const matchingLayers = wmsLayers.filter(({ name, title }) =>
    `${title} ${name}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <View className="h-[420px] shrink gap-3 px-4 pb-3 pt-1">
      <SearchField label={t("layerEditor.searchWmsLayers")} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={matchingLayers}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
        ListEmptyComponent={
          <AppText className="py-6 text-center text-secondary">{t("layerEditor.noMatchingWmsLayer")}</AppText>
        }
        renderItem={({ item }) => (
          <OptionRow
            className="rounded-button bg-card"
            title={item.title}
            subtitle={item.name === item.title ? undefined : item.name}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </View>
  );
}

/** Lists the layers that the WMS at `url` offers, and closes with the chosen `{ name, title, bounds }`. */
export function WmsLayerSheet({ url, onClose }) {
  const { t } = useLocalizer();
  const { mapLayers } = useServices();
  const query = useQuery({
    queryKey: ["wmsLayers", url],
    queryFn: ({ signal }) => mapLayers.listWmsLayers(url, signal),
  });
  return (
    <Sheet title={t("layerEditor.wmsLayersTitle")} subtitle={readHostName(url)} isScrollable={false} onClose={onClose}>
      {query.data ? (
        <WmsLayerList wmsLayers={query.data} onSelect={onClose} />
      ) : (
        <ScrollView>
          <QueryFallback query={query} />
        </ScrollView>
      )}
    </Sheet>
  );
}
