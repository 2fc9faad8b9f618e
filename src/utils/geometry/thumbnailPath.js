import simplify from "simplify-js";
import { computeBounds, computeBoundsCenter, wrapLongitude } from "./bounds";

/** The path's coordinates lie between 0 and this size. */
export const THUMBNAIL_PATH_SIZE = 100;

const MAX_SAMPLED_VERTEX_COUNT = 1000;
const MAX_HOLE_COUNT = 8;
const SIMPLIFICATION_TOLERANCE = 1;

function sampleVertices(ring) {
  const stride = Math.ceil(ring.length / MAX_SAMPLED_VERTEX_COUNT);
  return stride === 1 ? ring : ring.filter((_point, index) => index % stride === 0);
}

/** Returns a short SVG path of the shape, north up and centered, in its true proportions. */
export function createThumbnailPath({ kind, points, holes = [] }, bounds = computeBounds(points)) {
  const center = computeBoundsCenter(bounds);
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  const spanDeg = Math.max((bounds.east - bounds.west) * longitudeScale, bounds.north - bounds.south);
  const scale = spanDeg > 0 ? THUMBNAIL_PATH_SIZE / spanDeg : 0;
  const projectPoint = ({ lat, lng }) => ({
    x: Math.round(THUMBNAIL_PATH_SIZE / 2 + wrapLongitude(lng - center.lng) * longitudeScale * scale),
    y: Math.round(THUMBNAIL_PATH_SIZE / 2 - (lat - center.lat) * scale),
  });

  function formatRing(ring) {
    const positions = simplify(sampleVertices(ring).map(projectPoint), SIMPLIFICATION_TOLERANCE);
    return `M${positions.map(({ x, y }) => `${x} ${y}`).join("L")}${kind === "line" ? "" : "Z"}`;
  }

  return [points, ...holes.slice(0, MAX_HOLE_COUNT)].map(formatRing).join("");
}
