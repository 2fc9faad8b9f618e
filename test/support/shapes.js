import { computeDestination } from "../../src/utils/geometry/geodesic";

export const DEFAULT_ORIGIN = { lat: 21, lng: 105.8 };

/** Returns the point `eastM` east and `northM` north of `origin`, in the azimuthal equidistant plane at `origin`. */
export function offsetPoint(eastM, northM, origin = DEFAULT_ORIGIN) {
  return computeDestination(origin, (Math.atan2(eastM, northM) * 180) / Math.PI, Math.hypot(eastM, northM));
}

/** Converts `[eastM, northM]` pairs to points. */
export function createRing(offsetsM, origin = DEFAULT_ORIGIN) {
  return offsetsM.map(([eastM, northM]) => offsetPoint(eastM, northM, origin));
}

/** Returns a north-aligned square, counter-clockwise from its south-west corner. */
export function createSquare(sideM, center = DEFAULT_ORIGIN) {
  const halfSideM = sideM / 2;
  return createRing(
    [
      [-halfSideM, -halfSideM],
      [halfSideM, -halfSideM],
      [halfSideM, halfSideM],
      [-halfSideM, halfSideM],
    ],
    center,
  );
}

export const SQUARE_100_M = createSquare(100);

/** Returns a counter-clockwise regular polygon that starts due east of `center`. */
export function createCircle(radiusM, vertexCount, center = DEFAULT_ORIGIN) {
  return Array.from({ length: vertexCount }, (_, index) =>
    computeDestination(center, 90 - (360 * index) / vertexCount, radiusM),
  );
}
