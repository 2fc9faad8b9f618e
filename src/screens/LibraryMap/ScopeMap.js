import { useNavigation } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { VertexNumbers } from "../../components/library/VertexNumbers";
import { MapCanvas } from "../../components/map/MapCanvas";
import { StatusBarScrim } from "../../components/map/StatusBarScrim";
import { Notice } from "../../components/Notice";
import { TOP_BAR_HEIGHT, TopBar } from "../../components/TopBar";
import { TranslucentPanel } from "../../components/TranslucentPanel";
import { useLocalizer, useServices } from "../../state/AppContext";
import { createPlotDrawing, mergeDrawings } from "../../utils/geometry/mapDrawing";
import { findTappedPlot } from "../../utils/geometry/plotHitTest";
import { reduceShapeToViewport } from "../../utils/geometry/reduceShape";
import { computeViewportBounds, NO_PADDING } from "../../utils/geometry/viewport";
import { PlotLabels } from "./PlotLabels";

// Each plot is two native views.
const MAX_DRAWN_PLOT_COUNT = 150;
const MAX_DRAWN_VERTEX_COUNT = 10_000;
const INITIAL_PANEL_HEIGHT = 120;

/** Draws the plots of `scope` that are in view. A scope of selected measurements shows vertex numbers instead of names. */
export function ScopeMap({ scope, summary }) {
  const navigation = useNavigation();
  const { t, formatArea, formatError } = useLocalizer();
  const { library } = useServices();
  const insets = useSafeAreaInsets();
  const canvasRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const isEnlargedPreview = Boolean(scope.measurementIds);

  // A small scope is read once, and a large one again wherever the camera stops.
  const followsCamera = summary.measurementCount > MAX_DRAWN_PLOT_COUNT;
  const bounds = followsCamera && viewport ? computeViewportBounds(viewport) : null;
  const query = useQuery({
    queryKey: ["scopePlots", scope, bounds],
    queryFn: () =>
      bounds ? library.listMeasurementsInBounds(bounds, MAX_DRAWN_PLOT_COUNT, scope) : library.listMeasurements(scope),
    placeholderData: keepPreviousData,
    enabled: !followsCamera || viewport !== null,
  });
  const plots = useMemo(
    () =>
      viewport && query.data
        ? query.data.map((plot) => reduceShapeToViewport(plot, viewport, MAX_DRAWN_VERTEX_COUNT / query.data.length))
        : [],
    [query.data, viewport],
  );
  const drawing = useMemo(() => mergeDrawings(plots.map((plot) => createPlotDrawing(plot.id, plot))), [plots]);

  function describeStatus() {
    if (query.isPending) {
      return t("common.loading");
    }
    const isTruncated = followsCamera && plots.length === MAX_DRAWN_PLOT_COUNT;
    return isTruncated ? t("libraryMap.truncated", { maxCount: MAX_DRAWN_PLOT_COUNT }) : t("libraryMap.hint");
  }

  function openTappedPlot(point) {
    const plot = findTappedPlot(plots, point, viewport);
    if (plot) {
      navigation.navigate("Detail", { measurementId: plot.id });
    }
  }

  function renderOverlay(overlayViewport) {
    return isEnlargedPreview ? (
      query.data?.map(({ id, points }) => <VertexNumbers key={id} points={points} viewport={overlayViewport} />)
    ) : (
      <PlotLabels plots={plots} viewport={overlayViewport} />
    );
  }

  const totals = [
    !isEnlargedPreview && t("common.measurementCount", { count: summary.measurementCount }),
    summary.areaM2 > 0 && formatArea(summary.areaM2),
  ].filter(Boolean);

  return (
    <View className="flex-1">
      <MapCanvas
        ref={canvasRef}
        initialBounds={summary.bounds}
        padding={{ ...NO_PADDING, top: insets.top + TOP_BAR_HEIGHT, bottom: panelHeight }}
        drawing={drawing}
        renderOverlay={renderOverlay}
        onPress={isEnlargedPreview ? undefined : openTappedPlot}
        onViewportIdle={setViewport}
      />
      <StatusBarScrim />
      <TopBar isFloating>
        <IconButton
          variant="floating"
          icon="scan-outline"
          isBusy={query.isLoading}
          label={t("libraryMap.showAll")}
          onPress={() => canvasRef.current?.fitBounds(summary.bounds)}
        />
      </TopBar>
      <View
        pointerEvents="box-none"
        className="absolute bottom-0 left-0 right-0 px-3"
        style={{ paddingBottom: insets.bottom + 8 }}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setPanelHeight(layout.height)}
      >
        <TranslucentPanel className="px-4">
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {summary.name ?? t("library.title")}
          </AppText>
          {totals.length > 0 && <AppText variant="label">{totals.join(" · ")}</AppText>}
          {!isEnlargedPreview && (
            <AppText variant="caption" className="text-secondary-on-glass">
              {describeStatus()}
            </AppText>
          )}
          {query.isError && (
            <Notice
              tone="error"
              className="mt-2"
              message={formatError(query.error)}
              action={{ label: t("common.retry"), onPress: query.refetch }}
            />
          )}
        </TranslucentPanel>
      </View>
    </View>
  );
}
