import { mapSlices } from "../mapSlices";
import { RADIANS_PER_DEGREE } from "./angles";

const MIN_POLAR_LATITUDE = 75;

export function isSamePoint(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

export function isPolar({ lat }) {
  return Math.abs(lat) >= MIN_POLAR_LATITUDE;
}

/**
 * Returns a function that maps points into a plane with no seam near `origin`, keeping the `{ lat, lng }` form.
 * Away from the poles and the antimeridian it is the identity, so that collinear points stay exactly collinear.
 */
export function createPlaneProjection(origin) {
  if (isPolar(origin)) {
    return ({ lat, lng }) => {
      const radius = 90 - lat * Math.sign(origin.lat);
      return { lat: radius * Math.sin(lng * RADIANS_PER_DEGREE), lng: radius * Math.cos(lng * RADIANS_PER_DEGREE) };
    };
  }
  return (point) => {
    const offsetDeg = point.lng - origin.lng;
    return offsetDeg > 180 || offsetDeg < -180
      ? { lat: point.lat, lng: point.lng - 360 * Math.sign(offsetDeg) }
      : point;
  };
}

/** Applies the even-odd rule to an implicitly closed `ring`. A point exactly on an edge may give either result. */
export function isPointInRing(point, ring) {
  if (ring.length < 3) {
    return false;
  }
  const project = createPlaneProjection(ring[0]);
  const { lat, lng } = project(point);
  let isInside = false;
  let start = project(ring.at(-1));
  for (const vertex of ring) {
    const end = project(vertex);
    const spansLatitude = start.lat > lat !== end.lat > lat;
    if (spansLatitude && lng < start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng)) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/**
 * Returns the splice `{ index, deleteCount, points }` that turns `previousRing` into `ring`. Vertices are compared by
 * identity, which an edit preserves for those that it leaves alone.
 */
export function diffRings(previousRing, ring) {
  const maxSharedCount = Math.min(previousRing.length, ring.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedCount && previousRing[prefixLength] === ring[prefixLength]) {
    prefixLength += 1;
  }
  let previousEnd = previousRing.length;
  let end = ring.length;
  while (previousEnd > prefixLength && end > prefixLength && previousRing[previousEnd - 1] === ring[end - 1]) {
    previousEnd -= 1;
    end -= 1;
  }
  return { index: prefixLength, deleteCount: previousEnd - prefixLength, points: ring.slice(prefixLength, end) };
}

export function spliceRing(ring, { index, deleteCount = 0, points = [] }) {
  return ring.slice(0, index).concat(points, ring.slice(index + deleteCount));
}

/** Resolves with `mapPath(path)` for consecutive open paths that together hold each edge of the closed `ring` once. */
export function mapRingPaths(ring, passCheckpoint, mapPath) {
  return mapSlices(ring, passCheckpoint, (slice, startIndex) => mapPath([ring.at(startIndex - 1), ...slice]));
}

/** Ring 0 is the outline, or the path of a line, and ring N is hole N - 1. */
export function listRings({ points, holes }) {
  return [points, ...holes];
}

export function countVertices({ points, holes }) {
  return holes.reduce((count, hole) => count + hole.length, points.length);
}
