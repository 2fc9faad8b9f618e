import { maxBy } from "es-toolkit";
import { runSteps, runStepsWithCheckpoints } from "../../scheduling";
import { computeBounds, wrapLongitude } from "../bounds";
import { isPointInRing } from "../ring";

// Off the middle, where a symmetric shape has vertices.
const SCAN_LINE_FRACTIONS = [0.501, 0.3, 0.7];

// A span off the middle must be this much wider to be preferred.
const OFF_CENTER_PENALTY = 1.5;

export function findCellAt(cells, point) {
  const containsPoint = ({ points, holes }) =>
    isPointInRing(point, points) && !holes.some((hole) => isPointInRing(point, hole));
  return cells.find(({ polygons }) => polygons.some(containsPoint));
}

/** Returns the stretches of the parallel `lat` that lie inside `rings`, in degrees east of `west`. */
function listInteriorSpans(rings, lat, west) {
  const crossings = [];
  for (const ring of rings) {
    let start = ring.at(-1);
    for (let index = 0; index < ring.length; index += 1) {
      const end = ring[index];
      if (start.lat > lat !== end.lat > lat) {
        const fraction = (lat - start.lat) / (end.lat - start.lat);
        crossings.push(wrapLongitude(start.lng - west) + fraction * wrapLongitude(end.lng - start.lng));
      }
      start = end;
    }
  }
  crossings.sort((first, second) => first - second);
  return crossings.flatMap((from, index) => (index % 2 === 0 ? [{ from, to: crossings[index + 1] }] : []));
}

function* searchInteriorPoint({ points, holes }) {
  const { south, west, north } = computeBounds(points);
  const candidates = [];
  for (const [index, fraction] of SCAN_LINE_FRACTIONS.entries()) {
    yield;
    const lat = south + (north - south) * fraction;
    for (const { from, to } of listInteriorSpans([points, ...holes], lat, west)) {
      const point = { lat, lng: wrapLongitude(west + (from + to) / 2) };
      candidates.push({ point, score: (to - from) / (index === 0 ? 1 : OFF_CENTER_PENALTY) });
    }
  }
  return maxBy(candidates, ({ score }) => score)?.point ?? points[0];
}

/** Returns a point well inside a polygon, also when it is concave or has holes. */
export function findInteriorPoint(polygon) {
  return runSteps(searchInteriorPoint(polygon));
}

/** `findInteriorPoint` for a polygon of any size. */
export function findInteriorPointInSteps(polygon, passCheckpoint) {
  return runStepsWithCheckpoints(searchInteriorPoint(polygon), passCheckpoint);
}
