import { wrapLongitude } from "./bounds";

/** Both bounds are in the convention of `computeBounds`, so either may cross the antimeridian. */
export function doBoundsIntersect(a, b) {
  const centerDistanceDeg = Math.abs(wrapLongitude((a.west + a.east - b.west - b.east) / 2));
  return a.south <= b.north && b.south <= a.north && centerDistanceDeg <= (a.east - a.west + b.east - b.west) / 2;
}
