// A cluster is a run of consecutive fixes near their common mean. One that lasts long enough is a stop.
import { clamp } from "es-toolkit";
import { computeDistance, computeMeanPosition } from "./plane";

const MIN_RADIUS_M = 3;
const MAX_RADIUS_M = 10;
// Crossing a cluster more slowly than this counts as standing.
const MIN_WALKING_SPEED_M_PER_S = 0.5;
// A stop is harder to leave than to enter, so that one far excursion of the drift does not end it.
const STOP_RADIUS_FACTOR = 1.5;

/** Starts a cluster with the position `{ x, y, timestampMs }` of a fix whose accuracy is `accuracyM`. */
export function createPositionCluster(firstPosition, accuracyM) {
  const radiusM = clamp(2 * accuracyM, MIN_RADIUS_M, MAX_RADIUS_M);
  const minStopDurationMs = (1000 * 2 * radiusM) / MIN_WALKING_SPEED_M_PER_S;
  const positions = [firstPosition];
  const mean = { x: firstPosition.x, y: firstPosition.y };

  const isStop = () => positions.at(-1).timestampMs - firstPosition.timestampMs >= minStopDurationMs;

  return {
    /** Adds `position` and returns true, unless it lies outside the cluster. */
    tryAddPosition(position) {
      if (computeDistance(position, mean) > radiusM * (isStop() ? STOP_RADIUS_FACTOR : 1)) {
        return false;
      }
      positions.push(position);
      mean.x += (position.x - mean.x) / positions.length;
      mean.y += (position.y - mean.y) / positions.length;
      return true;
    },

    /**
     * Returns the cluster's part of the track. A stop becomes its mean position, with the steps that arrive at it and
     * leave it; a track has no arrival at its first cluster and no departure from its last.
     */
    listPositions({ hasArrival, hasDeparture }) {
      const isCentral = (position) => computeDistance(position, mean) <= radiusM / 2;
      const startIndex = isStop() ? positions.findIndex(isCentral) : -1;
      if (startIndex === -1) {
        return positions;
      }
      const endIndex = positions.findLastIndex(isCentral) + 1;
      return [
        ...(hasArrival ? positions.slice(0, startIndex) : []),
        computeMeanPosition(positions.slice(startIndex, endIndex)),
        ...(hasDeparture ? positions.slice(endIndex) : []),
      ];
    },
  };
}
