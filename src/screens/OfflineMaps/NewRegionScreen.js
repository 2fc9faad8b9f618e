import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { NameSheet } from "../../components/library/NameSheet";
import { StatusBarScrim } from "../../components/map/StatusBarScrim";
import { useOverlays } from "../../components/overlays/useOverlays";
import { ScrollScreen } from "../../components/Screen";
import { useTileStore } from "../../components/tiles/useTileStore";
import { TOP_BAR_HEIGHT, TopBar } from "../../components/TopBar";
import { TranslucentPanel } from "../../components/TranslucentPanel";
import { useLocalizer, usePlatform, useServices, useStores } from "../../state/AppContext";
import { MAX_REGION_NAME_LENGTH } from "../../utils/schemas/tileSchemas";
import { estimateRegion } from "../../utils/tiles/regionEstimate";
import { MIN_REGION_ZOOM } from "../../utils/tiles/regionTiles";
import { computeSourceId, listDownloadableSources } from "../../utils/tiles/tileSources";
import { RegionControls } from "./RegionControls";
import { formatSourceName } from "./regionLabels";
import { RegionMap } from "./RegionMap";

const DEFAULT_EXTENT = { radiusKm: 2, minZoom: MIN_REGION_ZOOM, maxZoom: 18 };
const ESTIMATED_PANEL_HEIGHT = 265;
const PANEL_MARGIN = 12;

function RegionChooser({ sources, onCreated }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const insets = useSafeAreaInsets();
  const { openOverlay, chooseOption } = useOverlays();
  const { offlineRegions } = useServices();
  const { mapView } = useStores();
  const regionCount = useTileStore(({ regions }) => regions.length);
  const [center, setCenter] = useState(() => mapView.getState().camera.center);
  const [extent, setExtent] = useState(DEFAULT_EXTENT);
  const [sourceIndex, setSourceIndex] = useState(0);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);

  const source = sources[sourceIndex];
  const sourceId = computeSourceId(source);
  const region = {
    source,
    centerLat: center.lat,
    centerLng: center.lng,
    radiusKm: extent.radiusKm,
    minZoom: Math.min(extent.minZoom, source.maxZoom),
    maxZoom: Math.min(extent.maxZoom, source.maxZoom),
  };
  const basis = useQuery({
    queryKey: ["regionEstimateBasis", sourceId],
    queryFn: () => offlineRegions.getEstimateBasis(sourceId),
  });
  const estimate = basis.data && estimateRegion(region, basis.data);
  const panelBottom = insets.bottom + PANEL_MARGIN;

  async function chooseSource() {
    const index = await chooseOption({
      title: t("newRegion.sourceTitle"),
      subtitle: t("newRegion.sourceHint"),
      selectedValue: sourceIndex,
      options: sources.map((option, value) => ({ value, title: formatSourceName(localizer, option) })),
    });
    setSourceIndex(index ?? sourceIndex);
  }

  async function startDownload() {
    const regionId = await openOverlay(NameSheet, {
      title: t("newRegion.nameTitle"),
      initialName: t("newRegion.defaultName", { number: regionCount + 1 }),
      maxLength: MAX_REGION_NAME_LENGTH,
      submitLabel: t("newRegion.start"),
      saveName: (name) => offlineRegions.createRegion({ ...region, name }),
    });
    if (regionId) {
      onCreated();
    }
  }

  return (
    <View className="flex-1">
      <RegionMap
        region={region}
        sourceId={sourceId}
        padding={{ top: insets.top + TOP_BAR_HEIGHT, right: 0, bottom: panelBottom + panelHeight, left: 0 }}
        onCenterChange={setCenter}
      />
      <StatusBarScrim />
      <TopBar isFloating />
      <View
        pointerEvents="none"
        className="absolute left-[68px] right-3 items-start justify-center"
        style={{ top: insets.top, minHeight: TOP_BAR_HEIGHT }}
      >
        <AppText variant="caption" className="overflow-hidden rounded-button bg-white/95 px-3 py-1.5 text-ink">
          {t("newRegion.hint")}
        </AppText>
      </View>
      <View pointerEvents="box-none" className="absolute left-3 right-3 max-h-[62%]" style={{ bottom: panelBottom }}>
        <TranslucentPanel onLayout={({ nativeEvent }) => setPanelHeight(Math.round(nativeEvent.layout.height))}>
          <RegionControls
            region={region}
            estimate={estimate}
            estimateError={basis.error}
            onRetryEstimate={basis.refetch}
            onChange={(changes) => setExtent({ ...extent, ...changes })}
            onChooseSource={chooseSource}
            onDownload={startDownload}
          />
        </TranslucentPanel>
      </View>
    </View>
  );
}

export function NewRegionScreen({ navigation }) {
  const { t } = useLocalizer();
  const { config } = usePlatform();
  const layers = useTileStore((state) => state.layers);
  const sources = listDownloadableSources(config, layers);
  if (sources.length === 0) {
    return (
      <ScrollScreen title={t("offlineMaps.add")}>
        <EmptyState
          icon="layers-outline"
          tint="violet"
          message={t("newRegion.noSource")}
          action={{ label: t("layers.add"), icon: "add", onPress: () => navigation.navigate("LayerEditor") }}
        />
      </ScrollScreen>
    );
  }
  return <RegionChooser sources={sources} onCreated={navigation.goBack} />;
}
