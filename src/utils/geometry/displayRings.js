// The native map redraws a whole polygon for every change, so a large shape is drawn from a subset of its vertices.
import { range, sumBy } from "es-toolkit";
import { createPlaneProjection } from "./ring";
import { createScreenProjection, getScreenCenter } from "./viewport";

const MIN_RING_BUDGET = 64;
const INITIAL_TOLERANCE = 1.5;
// Outside the view, the tolerance grows by this fraction of itself for each point of distance.
const TOLERANCE_GROWTH = 0.02;

/** Returns a linear approximation of the projection, which is exact enough to compare distances with a tolerance. */
function createScale(viewport) {
  const { center, width, height } = viewport;
  const { project } = createScreenProjection(viewport);
  const pointsPerLng = project({ lat: center.lat, lng: center.lng + 1 }).x - getScreenCenter(viewport).x;
  const pointsPerLat = pointsPerLng / Math.cos((center.lat * Math.PI) / 180);
  return { center, pointsPerLng, pointsPerLat, viewRadius: Math.max(width, height) };
}

/**
 * Returns the first position from `startPosition` on whose vertex is not within the ranges of `point`, or else the last
 * position. Most vertices of a dense ring end here, at a third of the cost of measuring their distance.
 */
function skipNearVertices(ring, indexes, startPosition, point, latRangeDeg, lngRangeDeg) {
  const [south, north] = [point.lat - latRangeDeg, point.lat + latRangeDeg];
  const [west, east] = [point.lng - lngRangeDeg, point.lng + lngRangeDeg];
  const lastPosition = indexes.length - 1;
  for (let position = startPosition; position < lastPosition; position += 1) {
    const { lat, lng } = ring[indexes[position]];
    if (lat <= south || lat >= north || lng <= west || lng >= east) {
      return position;
    }
  }
  return lastPosition;
}

/** Keeps the ends, and each vertex that is at least `tolerance` screen points from the last one kept. */
function thinIndexes(ring, indexes, { center, pointsPerLng, pointsPerLat, viewRadius }, tolerance) {
  const unwrapPoint = createPlaneProjection({ lat: 0, lng: center.lng });
  const measureDistance = (first, second) =>
    Math.max(Math.abs(first.lng - second.lng) * pointsPerLng, Math.abs(first.lat - second.lat) * pointsPerLat);
  const keptIndexes = [];
  let keptPoint = null;
  let localTolerance = tolerance;
  for (let position = 0; position < indexes.length; position += 1) {
    if (keptPoint) {
      position = skipNearVertices(
        ring,
        indexes,
        position,
        keptPoint,
        localTolerance / pointsPerLat,
        localTolerance / pointsPerLng,
      );
    }
    const point = unwrapPoint(ring[indexes[position]]);
    const distance = keptPoint && position < indexes.length - 1 ? measureDistance(point, keptPoint) : Infinity;
    if (distance >= localTolerance) {
      // A long edge keeps its start too, or it would be drawn at a wrong angle.
      if (position > 0 && distance >= 3 * localTolerance && keptIndexes.at(-1) !== indexes[position - 1]) {
        keptIndexes.push(indexes[position - 1]);
      }
      keptIndexes.push(indexes[position]);
      keptPoint = point;
      localTolerance = tolerance * (1 + TOLERANCE_GROWTH * Math.max(0, measureDistance(point, center) - viewRadius));
    }
  }
  return keptIndexes;
}

/**
 * Returns `{ points, indexes, vertexCount }` for each of `rings`, where `indexes` locates `points` in the ring. Up to
 * `maxVertexCount` vertices in all are kept as they are. Beyond that, detail is kept only where `viewport` shows it.
 */
export function createDisplayRings(rings, viewport, maxVertexCount) {
  const totalCount = sumBy(rings, (ring) => ring.length);
  const scale = createScale(viewport);
  return rings.map((ring) => {
    const budget = Math.max(MIN_RING_BUDGET, (maxVertexCount * ring.length) / totalCount);
    let indexes = range(ring.length);
    for (let tolerance = INITIAL_TOLERANCE; indexes.length > budget; tolerance *= 2) {
      indexes = thinIndexes(ring, indexes, scale, tolerance);
    }
    const points = indexes.length === ring.length ? ring : indexes.map((index) => ring[index]);
    return { points, indexes, vertexCount: ring.length };
  });
}
