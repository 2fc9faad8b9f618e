import { useEffect, useMemo, useRef, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapCanvas } from "../../components/map/MapCanvas";
import { SplitLabels } from "../../components/split/SplitLabels";
import { TOP_BAR_HEIGHT } from "../../components/TopBar";
import { computeBounds } from "../../utils/geometry/bounds";
import { createPlotDrawing, EMPTY_DRAWING, mergeDrawings } from "../../utils/geometry/mapDrawing";
import { reduceShapeToViewport } from "../../utils/geometry/reduceShape";
import { findInteriorPoint } from "../../utils/geometry/split/cellLookup";
import { createSelectedCellDrawing, createSplitDrawing } from "../../utils/geometry/split/splitDrawing";
import { createScreenProjection, NO_PADDING } from "../../utils/geometry/viewport";

const MIN_VISIBLE_HEIGHT = 48;

// With less map than this, the plot may lie between the top bar's buttons.
const MIN_SPACIOUS_HEIGHT = 240;

function isPointVisible(point, viewport) {
  const { x, y } = createScreenProjection(viewport).project(point);
  const { width, height, padding } = viewport;
  return x >= 0 && x <= width && y >= padding.top && y <= height - padding.bottom;
}

/** Fits the plot above the `coveredHeight` that the panel and the keyboard take, and keeps the selection in view. */
export function SplitMap({ shape, split, selectedIndex, screenHeight, coveredHeight, onPress }) {
  const insets = useSafeAreaInsets();
  const canvasRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const bounds = useMemo(() => computeBounds(shape.points), [shape]);
  const selectedCell = split?.cells[selectedIndex];

  const isSpacious = screenHeight - coveredHeight >= MIN_SPACIOUS_HEIGHT;
  const top = insets.top + (isSpacious ? TOP_BAR_HEIGHT / 2 : 0);
  const bottom = Math.max(0, Math.min(coveredHeight, screenHeight - top - MIN_VISIBLE_HEIGHT));

  const { width, height, padding } = viewport ?? {};
  useEffect(() => canvasRef.current?.fitBounds(bounds, { isAnimated: false }), [bounds, width, height, padding]);

  useEffect(() => {
    const center = selectedCell && findInteriorPoint(selectedCell.polygons[0]);
    if (center && canvasRef.current && !isPointVisible(center, canvasRef.current.getViewport())) {
      canvasRef.current.moveCamera({ center });
    }
  }, [selectedCell]);

  const drawing = useMemo(() => {
    if (!viewport) {
      return EMPTY_DRAWING;
    }
    return mergeDrawings([
      createPlotDrawing("plot", reduceShapeToViewport(shape, viewport)),
      createSplitDrawing(split, viewport),
      selectedCell ? createSelectedCellDrawing(selectedCell, viewport) : EMPTY_DRAWING,
    ]);
  }, [shape, split, selectedCell, viewport]);

  return (
    <MapCanvas
      ref={canvasRef}
      initialBounds={bounds}
      padding={{ ...NO_PADDING, top, bottom }}
      drawing={drawing}
      showsScaleBar={false}
      renderOverlay={(overlayViewport) => (
        <SplitLabels split={split} viewport={overlayViewport} selectedIndex={selectedIndex} />
      )}
      onPress={onPress}
      onViewportIdle={setViewport}
    />
  );
}
