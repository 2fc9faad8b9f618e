import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { VertexNumbers } from "../../components/library/VertexNumbers";
import { MapCanvas } from "../../components/map/MapCanvas";
import { useSplitStatus } from "../../components/split/useSplitStatus";
import { TapTarget } from "../../components/TapTarget";
import { useLocalizer } from "../../state/AppContext";
import { computeBounds } from "../../utils/geometry/bounds";
import { createPlotDrawing, mergeDrawings } from "../../utils/geometry/mapDrawing";
import { reduceShapeToViewport } from "../../utils/geometry/reduceShape";
import { createSplitDrawing } from "../../utils/geometry/split/splitDrawing";
import { NO_PADDING } from "../../utils/geometry/viewport";
import { RADII } from "../../utils/theme";

// With the canvas's own margin, this keeps the plot below the top bar's buttons.
const TOP_PADDING = 32;

/** A still map of the measurement, whose bottom edge the panel covers. A tap opens one that can be moved. */
export function MapPreview({ measurement, height }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const canvasRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const { id, kind, color, points, holes } = measurement;

  const bounds = useMemo(() => computeBounds(points), [points]);
  const split = useSplitStatus(measurement).data?.split;
  const shape = useMemo(
    () => viewport && reduceShapeToViewport({ points, holes }, viewport),
    [points, holes, viewport],
  );
  const drawing = useMemo(
    () =>
      mergeDrawings(
        shape ? [createPlotDrawing("plot", { ...shape, kind, color }), createSplitDrawing(split, viewport)] : [],
      ),
    [shape, kind, color, split, viewport],
  );

  const { width: viewportWidth, height: viewportHeight } = viewport ?? {};
  useEffect(() => canvasRef.current?.fitBounds(bounds, { isAnimated: false }), [bounds, viewportWidth, viewportHeight]);

  return (
    <View style={{ height }}>
      <MapCanvas
        ref={canvasRef}
        isInteractive={false}
        showsScaleBar={false}
        initialBounds={bounds}
        padding={{ ...NO_PADDING, top: insets.top + TOP_PADDING, bottom: RADII.panel }}
        drawing={drawing}
        renderOverlay={(overlayViewport) => <VertexNumbers points={points} viewport={overlayViewport} />}
        onViewportIdle={setViewport}
      />
      <TapTarget
        aria-label={t("detail.enlargeMap")}
        style={StyleSheet.absoluteFill}
        onPress={() => navigation.navigate("LibraryMap", { scope: { measurementIds: [id] } })}
      />
    </View>
  );
}
