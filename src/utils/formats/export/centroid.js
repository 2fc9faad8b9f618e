import { chunk, maxBy, meanBy } from "es-toolkit";
import { wrapLongitude } from "../../geometry/bounds";
import { listRings } from "../../geometry/ring";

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

/** Returns the `{ west, east }` stretches of the parallel through `point` that lie inside `rings`, relative to it. */
function listInsideStretches(rings, point) {
  const crossingsDeg = [];
  for (const ring of rings) {
    let start = ring.at(-1);
    for (const end of ring) {
      if (start.lat > point.lat !== end.lat > point.lat) {
        const fraction = (point.lat - start.lat) / (end.lat - start.lat);
        crossingsDeg.push(wrapLongitude(start.lng - point.lng) + fraction * wrapLongitude(end.lng - start.lng));
      }
      start = end;
    }
  }
  crossingsDeg.sort((first, second) => first - second);
  return chunk(crossingsDeg, 2).map(([west, east]) => ({ west, east }));
}

/** Returns a point on a line, or inside an area. The centroid itself can lie in a hole or outside a concave outline. */
export function findLabelPoint(feature) {
  const { points } = feature.shapes[0];
  if (feature.kind === "line") {
    const middleIndex = Math.floor(points.length / 2);
    return computeCentroid([{ kind: "line", shapes: [{ points: points.slice(middleIndex - 1, middleIndex + 1) }] }]);
  }
  const centroid = computeCentroid([feature]);
  const stretches = listInsideStretches(feature.shapes.flatMap(listRings), centroid);
  const widest = maxBy(stretches, ({ west, east }) => east - west);
  if (!widest) {
    return computeCentroid([{ ...feature, shapes: feature.shapes.slice(0, 1) }]);
  }
  return { lat: centroid.lat, lng: wrapLongitude(centroid.lng + (widest.west + widest.east) / 2) };
}
