import { clamp, median } from "es-toolkit";
import simplify from "simplify-js";
import { createLocalProjection } from "../geometry/localProjection";
import { computeDistance, computeMeanPosition } from "./plane";
import { createPositionCluster } from "./positionCluster";
import { simplifyTrack } from "./simplifyTrack";

const TOLERANCE_PER_ACCURACY = 1.2;
const MIN_TOLERANCE_M = 0.5;
const MAX_TOLERANCE_M = 10;

/** Detail that is smaller than the accuracy cannot be told from drift. */
function chooseTolerance(accuracyM) {
  return clamp(TOLERANCE_PER_ACCURACY * accuracyM, MIN_TOLERANCE_M, MAX_TOLERANCE_M);
}

/** Returns the mean point of `fixes` and their median accuracy. GPS drifts too slowly for the mean to be much better. */
export function averageFixes(fixes) {
  const { project, unproject } = createLocalProjection(fixes[0]);
  return {
    point: unproject(computeMeanPosition(fixes.map(project))),
    accuracyM: median(fixes.map(({ accuracyM }) => accuracyM)),
  };
}

/** Starts a track at `firstFix`. It takes accepted fixes in order, each in constant amortized time. */
export function createGpsTrack(firstFix) {
  const { project, unproject } = createLocalProjection(firstFix);
  const locateFix = (fix) => ({ ...project(fix), timestampMs: fix.timestampMs });
  const accuraciesM = [firstFix.accuracyM];
  // The positions of every closed cluster, and a coarser copy of them for the map.
  const positions = [];
  const previewPoints = [{ lat: firstFix.lat, lng: firstFix.lng }];
  let cluster = createPositionCluster(locateFix(firstFix), firstFix.accuracyM);
  let previewEnd = { x: 0, y: 0 };
  let distanceM = 0;
  let signedAreaM2 = 0;

  function extendPreview(position) {
    distanceM += computeDistance(previewEnd, position);
    // The shoelace formula. The track starts at the origin, so its closing edge adds nothing.
    signedAreaM2 += (previewEnd.x * position.y - position.x * previewEnd.y) / 2;
    previewEnd = position;
    previewPoints.push(unproject(position));
  }

  function closeCluster(toleranceM) {
    const clusterPositions = cluster.listPositions({ hasArrival: positions.length > 0, hasDeparture: true });
    clusterPositions.forEach((position) => positions.push(position));
    simplify([previewEnd, ...clusterPositions], toleranceM / 2, true)
      .slice(1)
      .forEach(extendPreview);
  }

  return {
    addFix(fix) {
      const position = locateFix(fix);
      accuraciesM.push(fix.accuracyM);
      if (!cluster.tryAddPosition(position)) {
        closeCluster(chooseTolerance(fix.accuracyM));
        cluster = createPositionCluster(position, fix.accuracyM);
      }
    },

    /** Returns the track so far, less its last few steps, with rough figures. `points` is appended to in place. */
    getPreview: () => ({ points: previewPoints, distanceM, areaM2: Math.abs(signedAreaM2) }),

    /** Returns the corners and the median accuracy. `points` is empty while the user has not left the start. */
    buildOutline({ canClose }) {
      const accuracyM = median(accuraciesM);
      if (positions.length === 0) {
        return { points: [], accuracyM };
      }
      const allPositions = positions.concat(cluster.listPositions({ hasArrival: true, hasDeparture: false }));
      const corners = simplifyTrack(allPositions, { toleranceM: chooseTolerance(accuracyM), canClose });
      return { points: corners.map(unproject), accuracyM };
    },
  };
}
