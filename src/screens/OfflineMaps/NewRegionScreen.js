import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "../../components/EmptyState";
import { NameSheet } from "../../components/library/NameSheet";
import { StatusBarScrim } from "../../components/map/StatusBarScrim";
import { Notice } from "../../components/Notice";
import { useOverlays } from "../../components/overlays/useOverlays";
import { ScrollScreen } from "../../components/Screen";
import { useTileStore } from "../../components/tiles/useTileStore";
import { TopBar } from "../../components/TopBar";
import { TranslucentPanel } from "../../components/TranslucentPanel";
import { useLocalizer, usePlatform, useServices, useStores } from "../../state/AppContext";
import { MAX_REGION_NAME_LENGTH } from "../../utils/schemas/tileSchemas";
import { estimateRegion } from "../../utils/tiles/regionEstimate";
import { MAX_REGION_TILE_COUNT, MIN_REGION_ZOOM } from "../../utils/tiles/regionTiles";
import { computeSourceId, listDownloadableSources } from "../../utils/tiles/tileSources";
import { RegionControls } from "./RegionControls";
import { formatRadius, formatSourceName } from "./regionLabels";
import { RegionMap } from "./RegionMap";

const DEFAULT_EXTENT = { radiusKm: 2, minZoom: MIN_REGION_ZOOM, maxZoom: 18 };
const ESTIMATED_PANEL_HEIGHT = 265;
const PANEL_MARGIN = 12;

function describeRemedy(localizer, { radiusKm, maxZoom }) {
  const { t } = localizer;
  if (!radiusKm) {
    return maxZoom ? t("newRegion.remedies.reduceZoom", { maxZoom }) : t("newRegion.remedies.reduceBoth");
  }
  const radius = formatRadius(localizer, radiusKm);
  return maxZoom
    ? t("newRegion.remedies.reduceRadiusOrZoom", { radius, maxZoom })
    : t("newRegion.remedies.reduceRadius", { radius });
}

function describeProblem(localizer, problem) {
  const reason = localizer.t(`newRegion.problems.${problem.code}`, { maxTileCount: MAX_REGION_TILE_COUNT });
  return `${reason} ${describeRemedy(localizer, problem)}`;
}

function RegionChooser({ sources, onCreated }) {
  const localizer = useLocalizer();
  const { t, formatError } = localizer;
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

  function renderNotice() {
    if (basis.isError) {
      const action = { label: t("common.retry"), onPress: basis.refetch };
      return <Notice tone="error" message={formatError(basis.error)} action={action} />;
    }
    return estimate?.problem ? (
      <Notice tone="warning" message={describeProblem(localizer, estimate.problem)} />
    ) : (
      <Notice icon="move" message={t("newRegion.hint")} />
    );
  }

  // The notice floats at the top: inside the panel it would change the map's padding, and so move the circle.
  return (
    <View className="flex-1">
      <RegionMap
        region={region}
        sourceId={sourceId}
        padding={{ top: insets.top + 56, right: 0, bottom: panelBottom + panelHeight, left: 0 }}
        onCenterChange={setCenter}
      />
      <StatusBarScrim />
      <TopBar isFloating />
      <View
        pointerEvents="box-none"
        className="absolute left-[68px] right-3 items-start"
        style={{ top: insets.top + 10 }}
      >
        {renderNotice()}
      </View>
      <View pointerEvents="box-none" className="absolute left-3 right-3 max-h-[55%]" style={{ bottom: panelBottom }}>
        <TranslucentPanel onLayout={({ nativeEvent }) => setPanelHeight(Math.round(nativeEvent.layout.height))}>
          <RegionControls
            region={region}
            estimate={estimate}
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
