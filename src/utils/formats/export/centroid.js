import { maxBy, meanBy } from "es-toolkit";
import { computeBounds, computeBoundsCenter, wrapLongitude } from "../../geometry/bounds";
import { findInteriorPoint } from "../../geometry/split/cellLookup";

/** Returns a ring's area and first moments in the plane of degrees from `origin`, all positive for either winding. */
function computeRingMoments(ring, origin) {
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  let previousX = wrapLongitude(ring.at(-1).lng - origin.lng);
  let previousY = ring.at(-1).lat - origin.lat;
  for (const { lat, lng } of ring) {
    const x = wrapLongitude(lng - origin.lng);
    const y = lat - origin.lat;
    const triangleArea = (previousX * y - x * previousY) / 2;
    area += triangleArea;
    momentX += (triangleArea * (previousX + x)) / 3;
    momentY += (triangleArea * (previousY + y)) / 3;
    previousX = x;
    previousY = y;
  }
  const sign = Math.sign(area);
  return { area: sign * area, momentX: sign * momentX, momentY: sign * momentY };
}

/** Returns the centroid of the area that `features` enclose, or the mean of their vertices when they enclose none. */
export function computeCentroid(features) {
  const [origin] = features[0].shapes[0].points;
  const total = { area: 0, momentX: 0, momentY: 0 };
  for (const { points, holes } of features.flatMap(({ kind, shapes }) => (kind === "line" ? [] : shapes))) {
    [points, ...holes].forEach((ring, ringIndex) => {
      const sign = ringIndex === 0 ? 1 : -1;
      const { area, momentX, momentY } = computeRingMoments(ring, origin);
      total.area += sign * area;
      total.momentX += sign * momentX;
      total.momentY += sign * momentY;
    });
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

/** Returns the middle of a line's middle edge, or a point inside an area's largest polygon. */
export function findLabelPoint({ kind, shapes }) {
  if (kind === "line") {
    const middleIndex = Math.floor(shapes[0].points.length / 2);
    return computeBoundsCenter(computeBounds(shapes[0].points.slice(middleIndex - 1, middleIndex + 1)));
  }
  return findInteriorPoint(maxBy(shapes, computeBoundsSize));
}
