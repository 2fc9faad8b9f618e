import { maxBy, meanBy, sumBy } from "es-toolkit";
import { computeBounds, computeBoundsCenter, wrapLongitude } from "../../geometry/bounds";
import { listRings, mapRingPaths } from "../../geometry/ring";
import { findInteriorPointInSteps } from "../../geometry/split/cellLookup";

/** Returns the signed area and first moments of the triangles between `origin` and the edges of `path`, in degrees. */
function computePathMoments(path, origin) {
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  let previousX = wrapLongitude(path[0].lng - origin.lng);
  let previousY = path[0].lat - origin.lat;
  for (const { lat, lng } of path.slice(1)) {
    const x = wrapLongitude(lng - origin.lng);
    const y = lat - origin.lat;
    const triangleArea = (previousX * y - x * previousY) / 2;
    area += triangleArea;
    momentX += (triangleArea * (previousX + x)) / 3;
    momentY += (triangleArea * (previousY + y)) / 3;
    previousX = x;
    previousY = y;
  }
  return { area, momentX, momentY };
}

/** Resolves with the centroid of the area that `features` enclose, or the mean of their vertices when they enclose none. */
export async function computeCentroid(features, passCheckpoint) {
  const [origin] = features[0].shapes[0].points;
  const total = { area: 0, momentX: 0, momentY: 0 };
  for (const shape of features.flatMap(({ kind, shapes }) => (kind === "line" ? [] : shapes))) {
    for (const [ringIndex, ring] of listRings(shape).entries()) {
      const pathMoments = await mapRingPaths(ring, passCheckpoint, (path) => computePathMoments(path, origin));
      // An outline adds and a hole subtracts, whatever its winding.
      const sign = (ringIndex === 0 ? 1 : -1) * Math.sign(sumBy(pathMoments, ({ area }) => area));
      for (const { area, momentX, momentY } of pathMoments) {
        total.area += sign * area;
        total.momentX += sign * momentX;
        total.momentY += sign * momentY;
      }
    }
  }
  if (total.area > 0) {
    const lng = wrapLongitude(origin.lng + total.momentX / total.area);
    return { lat: origin.lat + total.momentY / total.area, lng };
  }
  const vertices = features.flatMap(({ shapes }) => shapes[0].points);
  const lngOffsetDeg = meanBy(vertices, ({ lng }) => wrapLongitude(lng - origin.lng));
  return { lat: meanBy(vertices, ({ lat }) => lat), lng: wrapLongitude(origin.lng + lngOffsetDeg) };
}

function computeBoundsSize({ points }) {
  const { south, west, north, east } = computeBounds(points);
  return (north - south) * (east - west);
}

/** Resolves with the middle of a line's middle edge, or a point inside an area's largest polygon. */
export async function findLabelPoint({ kind, shapes }, passCheckpoint) {
  if (kind === "line") {
    const middleIndex = Math.floor(shapes[0].points.length / 2);
    return computeBoundsCenter(computeBounds(shapes[0].points.slice(middleIndex - 1, middleIndex + 1)));
  }
  const largestShape = shapes.length === 1 ? shapes[0] : maxBy(shapes, computeBoundsSize);
  return findInteriorPointInSteps(largestShape, passCheckpoint);
}
