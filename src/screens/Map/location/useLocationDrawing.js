import { useMemo } from "react";
import { useStore } from "zustand";
import { useStores } from "../../../state/AppContext";
import { createPlotDrawing, DRAWING_Z_INDEX, mergeDrawings } from "../../../utils/geometry/mapDrawing";
import { computeMetersPerPoint } from "../../../utils/geometry/viewport";
import { applyOpacity, COLORS } from "../../../utils/theme";

const DOT_RADIUS_PT = 8;

function createPositionDrawing(fix, hasSignal, zoom) {
  const center = { lat: fix.lat, lng: fix.lng };
  const color = hasSignal ? COLORS.accent : COLORS.secondary;
  const accuracyCircle = {
    key: "position-accuracy",
    center,
    radiusM: fix.accuracyM,
    fillColor: applyOpacity(color, 0.2),
    strokeColor: applyOpacity(COLORS.white, 0.7),
    strokeWidth: 1,
    zIndex: DRAWING_Z_INDEX.detail,
  };
  const dot = {
    key: "position-dot",
    center,
    radiusM: DOT_RADIUS_PT * computeMetersPerPoint({ center, zoom }),
    fillColor: color,
    strokeColor: COLORS.white,
    strokeWidth: 3,
    zIndex: DRAWING_Z_INDEX.marker + 5,
  };
  return { circles: [accuracyCircle, dot] };
}

function createTrackDrawing(key, points) {
  return createPlotDrawing(key, { kind: "line", color: "cyan", points }, DRAWING_Z_INDEX.detail + 1);
}

/** Returns the drawing of the user's position, its accuracy and the track being walked. `zoom` sizes the dot. */
export function useLocationDrawing({ zoom }) {
  const { location, walk } = useStores();
  const fix = useStore(location, (state) => state.fix);
  const hasSignal = useStore(location, (state) => state.hasSignal);
  const settledPoints = useStore(walk, (state) => state.settledPoints);
  const recentPoints = useStore(walk, (state) => state.recentPoints);

  // The track has two lines, so that the long one crosses to the native map only when it grows.
  const settledDrawing = useMemo(() => createTrackDrawing("walk-settled", settledPoints), [settledPoints]);
  return useMemo(
    () =>
      mergeDrawings([
        settledDrawing,
        createTrackDrawing("walk-recent", recentPoints),
        fix ? createPositionDrawing(fix, hasSignal, zoom) : {},
      ]),
    [fix, hasSignal, recentPoints, settledDrawing, zoom],
  );
}
