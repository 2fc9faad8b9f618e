import { minBy } from "es-toolkit";
import { isPointInRing, listRings } from "./ring";
import { createScreenProjection } from "./viewport";

const MAX_OUTLINE_DISTANCE_PT = 22;

function measureDistanceToSegment({ x, y }, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const fraction = ((x - start.x) * deltaX + (y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  return Math.hypot(start.x + clampedFraction * deltaX - x, start.y + clampedFraction * deltaY - y);
}

function measureDistanceToOutline(position, { kind, points }, project) {
  const path = (kind === "line" ? points : [...points, points[0]]).map(project);
  return path.reduce(
    (distance, end, index) => Math.min(distance, measureDistanceToSegment(position, path[index - 1] ?? end, end)),
    Infinity,
  );
}

/**
 * Returns the plot that a tap at `point` means, or undefined: a line under the finger, else the smallest area that
 * contains the point, else the nearest outline under the finger.
 */
export function findTappedPlot(plots, point, viewport) {
  const { project } = createScreenProjection(viewport);
  const nearbyPlots = plots
    .map((plot) => ({ plot, distance: measureDistanceToOutline(project(point), plot, project) }))
    .filter(({ distance }) => distance <= MAX_OUTLINE_DISTANCE_PT)
    .sort((first, second) => first.distance - second.distance)
    .map(({ plot }) => plot);
  const containsPoint = (plot) =>
    plot.kind === "area" && listRings(plot).every((ring, index) => isPointInRing(point, ring) === (index === 0));
  return (
    nearbyPlots.find(({ kind }) => kind === "line") ??
    minBy(plots.filter(containsPoint), ({ areaM2 }) => areaM2) ??
    nearbyPlots[0]
  );
}
