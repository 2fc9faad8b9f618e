/** Wraps a longitude, or a difference of longitudes, into [-180, 180]. */
export function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}

/**
 * Returns `{ south, west, north, east }` of a non-empty path. `west` is in [-180, 180] and `east >= west`, so `east`
 * exceeds 180 when the path crosses the antimeridian.
 */
export function computeBounds(points) {
  let south = Infinity;
  let north = -Infinity;
  let west = Infinity;
  let east = -Infinity;
  let unwrappedLng = points[0].lng;
  // Without a JIT, a call to Math or to an iterator costs several comparisons.
  for (let index = 0; index < points.length; index += 1) {
    const { lat, lng } = points[index];
    const stepDeg = unwrappedLng - lng;
    unwrappedLng = stepDeg > -180 && stepDeg < 180 ? lng : lng + 360 * Math.round(stepDeg / 360);
    south = lat < south ? lat : south;
    north = lat > north ? lat : north;
    west = unwrappedLng < west ? unwrappedLng : west;
    east = unwrappedLng > east ? unwrappedLng : east;
  }
  const offsetDeg = wrapLongitude(west) - west;
  return { south, west: west + offsetDeg, north, east: east + offsetDeg };
}

/** Returns the bounds that enclose every item of the non-empty `boundsList`. */
export function mergeBounds(boundsList) {
  return computeBounds(
    boundsList.flatMap(({ south, west, north, east }) => [
      { lat: south, lng: west },
      { lat: south, lng: (west + east) / 2 },
      { lat: north, lng: east },
    ]),
  );
}

export function computeBoundsCenter({ south, west, north, east }) {
  return { lat: (south + north) / 2, lng: wrapLongitude((west + east) / 2) };
}
