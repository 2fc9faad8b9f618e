// The geometry of a feature as KML, GeoJSON and Shapefile store it: in the plane of longitude and latitude.
import { cutLineAtAntimeridian, cutPolygonAtAntimeridian } from "../../geometry/antimeridian";

// 0.1 µm, so that rounding does not change the area of even a square metre in its sixth digit.
const COORDINATE_DECIMAL_PLACES = 12;

/** Never uses an exponent, which GPX forbids. */
export function formatDegrees(degrees) {
  return degrees.toFixed(COORDINATE_DECIMAL_PLACES);
}

function isCounterClockwise(ring) {
  const [origin] = ring;
  let doubledArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    doubledArea +=
      (start.lng - origin.lng) * (end.lat - origin.lat) - (end.lng - origin.lng) * (start.lat - origin.lat);
  }
  return doubledArea > 0;
}

/** Keeps the first vertex first in either direction. */
function closeAndOrientRing(ring, mustBeCounterClockwise) {
  const closedRing = [...ring, ring[0]];
  return isCounterClockwise(ring) === mustBeCounterClockwise ? closedRing : closedRing.reverse();
}

/** Returns each polygon of `feature` as closed rings: the outer one counter-clockwise, then its holes clockwise. */
export function listPlanarPolygons(feature) {
  return feature.shapes
    .flatMap(cutPolygonAtAntimeridian)
    .map(({ points, holes }) => [
      closeAndOrientRing(points, true),
      ...holes.map((hole) => closeAndOrientRing(hole, false)),
    ]);
}

export function listPlanarLines(feature) {
  return cutLineAtAntimeridian(feature.shapes[0].points);
}
