import { maxBy, round } from "es-toolkit";
import simplify from "simplify-js";
import { computeDistance, listEdges } from "./planarRing";
import { getPlanarShape } from "./planarShape";
import { ROTATION_RANGE_DEG } from "./splitLimits";

// A walked or imported side has many vertices. Those within this fraction of the perimeter from a line form one side.
const SIDE_TOLERANCE_FRACTION = 0.002;

/** Angles have this many decimals: 0.005° is 9 cm over 1 km. */
export const ANGLE_FRACTION_DIGITS = 2;

/** Returns the bearing of the outer ring's longest side, in [0, 360). */
function computeLongestSideBearing(shape) {
  const { rings, perimeterM } = getPlanarShape(shape);
  const [ring] = rings;
  // The vertex farthest from the center is a corner, so starting there divides no side.
  const startIndex = ring.indexOf(maxBy(ring, ({ x, y }) => Math.hypot(x, y)));
  const path = [...ring.slice(startIndex), ...ring.slice(0, startIndex + 1)];
  const sides = listEdges(simplify(path, perimeterM * SIDE_TOLERANCE_FRACTION, true));
  const { start, end } = maxBy(sides, (side) => computeDistance(side.start, side.end));
  return round((Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI + 360, ANGLE_FRACTION_DIGITS) % 360;
}

/** Of the four rotations that align a grid with the longest side, returns the allowed one that is nearest to north. */
export function computeAlignedRotation(shape) {
  const rotationDeg = round(computeLongestSideBearing(shape) % 90, ANGLE_FRACTION_DIGITS);
  return rotationDeg > 45 && rotationDeg + 270 <= ROTATION_RANGE_DEG.max ? rotationDeg + 270 : rotationDeg;
}

/** Returns the bearing in [0, 180) of cuts that are `offsetDeg` from the longest side: 0 along it, 90 across it. */
export function computeAlignedBearing(shape, offsetDeg) {
  return round((computeLongestSideBearing(shape) + offsetDeg) % 180, ANGLE_FRACTION_DIGITS) % 180;
}

/** Returns the opposite bearing, which puts the first share on the other side. */
export function reverseBearing(bearingDeg) {
  return (bearingDeg + 180) % 360;
}
