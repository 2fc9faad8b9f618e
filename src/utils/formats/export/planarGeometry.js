// The geometry of a feature as KML, GeoJSON and Shapefile store it: in the plane of longitude and latitude.
import { sum } from "es-toolkit";
import { cutLineAtAntimeridian, cutPolygonAtAntimeridian } from "../../geometry/antimeridian";
import { listRings, mapRingPaths } from "../../geometry/ring";
import { mapInSeries } from "../../mapInSeries";

// 0.1 µm, so that rounding does not change the area of even a square metre in its sixth digit.
const COORDINATE_DECIMAL_PLACES = 12;

/** Never uses an exponent, which GPX forbids. */
export function formatDegrees(degrees) {
  return degrees.toFixed(COORDINATE_DECIMAL_PLACES);
}

/** Returns twice the signed area of the triangles between `origin` and the edges of `path`. */
function computeDoubledArea(path, origin) {
  let doubledArea = 0;
  for (let index = 1; index < path.length; index++) {
    const start = path[index - 1];
    const end = path[index];
    doubledArea +=
      (start.lng - origin.lng) * (end.lat - origin.lat) - (end.lng - origin.lng) * (start.lat - origin.lat);
  }
  return doubledArea;
}

/** Keeps the first vertex first in either direction. */
async function closeAndOrientRing(ring, mustBeCounterClockwise, passCheckpoint) {
  const doubledAreas = await mapRingPaths(ring, passCheckpoint, (path) => computeDoubledArea(path, ring[0]));
  const isCounterClockwise = sum(doubledAreas) > 0;
  const closedRing = [...ring, ring[0]];
  return isCounterClockwise === mustBeCounterClockwise ? closedRing : closedRing.reverse();
}

/** Resolves with each polygon of `feature` as closed rings: the outer one counter-clockwise, then its holes clockwise. */
export async function listPlanarPolygons(feature, passCheckpoint) {
  return mapInSeries(feature.shapes.flatMap(cutPolygonAtAntimeridian), (polygon) =>
    mapInSeries(listRings(polygon), (ring, ringIndex) => closeAndOrientRing(ring, ringIndex === 0, passCheckpoint)),
  );
}

export function listPlanarLines(feature) {
  return cutLineAtAntimeridian(feature.shapes[0].points);
}
