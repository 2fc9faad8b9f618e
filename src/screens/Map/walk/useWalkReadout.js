import { useStore } from "zustand";
import { useLocalizer, useStores } from "../../../state/AppContext";

// A straight track encloses a sliver that is only drift.
const MIN_MEAN_WIDTH_M = 2;

/**
 * Returns the panel's texts for the unfinished walk, or null between walks. `figure` is an estimate, and is null
 * unless the track alone makes the shape.
 */
export function useWalkReadout({ kind, points }) {
  const { t, formatAreaValue, formatLength, formatLengthValue } = useLocalizer();
  const { walk } = useStores();
  const isIdle = useStore(walk, (state) => state.phase === "idle");
  const distanceM = useStore(walk, (state) => state.distanceM);
  const areaM2 = useStore(walk, (state) => state.areaM2);
  if (isIdle) {
    return null;
  }
  const isLine = kind === "line";
  const hasFigure = points.length === 0 && (isLine || areaM2 > distanceM * MIN_MEAN_WIDTH_M);
  const value = isLine ? formatLengthValue(distanceM) : formatAreaValue(areaM2);
  return { figure: hasFigure ? `≈${value}` : null, detail: t("walk.distance", { distance: formatLength(distanceM) }) };
}
