import { AppError } from "../../AppError";
import { joinPolygonsAtAntimeridian } from "../../geometry/antimeridian";
import { wrapLongitude } from "../../geometry/bounds";
import { measureShapeInSteps } from "../../geometry/geodesic";
import { isSamePoint } from "../../geometry/ring";

const POINTS_PER_CHECKPOINT = 4096;
const MIN_REMAINING_AREA_M2 = 0.01;
// Longitudes past 180° describe a plot on the antimeridian or count from 0° to 360°. In a wider ring they are metres.
const MAX_UNWRAPPED_SPAN_DEG = 10;

/** `points` has no consecutive duplicates, so its first two differ. */
function isRing(points) {
  return points.length >= 3 && points.some((point) => !isSamePoint(point, points[0]) && !isSamePoint(point, points[1]));
}

/** Resolves with `{ points }` without repeated and closing points, or with the `{ reason }` for which it is invalid. */
async function normalizeRing(filePoints, passCheckpoint) {
  const points = [];
  let west = Infinity;
  let east = -Infinity;
  for (let index = 0; index < filePoints.length; index++) {
    const point = filePoints[index];
    if (Number.isNaN(point.lat + point.lng)) {
      return { reason: "invalid_coordinates" };
    }
    if (Math.abs(point.lat) > 90 || Math.abs(point.lng) > 360) {
      return { reason: "out_of_range" };
    }
    west = Math.min(west, point.lng);
    east = Math.max(east, point.lng);
    if (index === 0 || !isSamePoint(point, filePoints[index - 1])) {
      points.push(point);
    }
    if (index % POINTS_PER_CHECKPOINT === POINTS_PER_CHECKPOINT - 1) {
      await passCheckpoint();
    }
  }
  if (points.length > 1 && isSamePoint(points[0], points.at(-1))) {
    points.pop();
  }
  if (west >= -180 && east <= 180) {
    return { points };
  }
  return east - west > MAX_UNWRAPPED_SPAN_DEG
    ? { reason: "out_of_range" }
    : { points: points.map(({ lat, lng }) => ({ lat, lng: Math.abs(lng) > 180 ? wrapLongitude(lng) : lng })) };
}

async function readPolygon(fileRings, passCheckpoint) {
  const rings = [];
  for (const filePoints of fileRings) {
    const { points, reason } = await normalizeRing(filePoints, passCheckpoint);
    if (reason) {
      return { reason };
    }
    rings.push(points);
    await passCheckpoint();
  }
  if (!isRing(rings[0] ?? [])) {
    return { reason: "too_few_points" };
  }
  const shape = { points: rings[0], holes: rings.slice(1).filter(isRing) };
  if (shape.holes.length === 0) {
    return { shape };
  }
  // Holes can cover the whole outline. The figures go with the shape, because measuring is most of an import's time.
  const figures = await measureShapeInSteps(shape, passCheckpoint);
  return figures.areaM2 < MIN_REMAINING_AREA_M2 ? { reason: "no_area" } : { shape: { ...shape, figures } };
}

async function readGeometry({ type, rings, points, reason }, passCheckpoint) {
  if (type === "skipped") {
    return { reason };
  }
  if (type === "line" && points.length > 0 && !isSamePoint(points[0], points.at(-1))) {
    return { reason: "open_line" };
  }
  return readPolygon(rings ?? [points], passCheckpoint);
}

/**
 * Resolves with `plots`, each `{ feature, shapes }` with at least one valid shape, and `skipped`, each `{ name, reason }`.
 * Rejects with "unsupported_crs" when half or more of the polygons are not in degrees: the others then fit by chance.
 */
export async function collectPolygons(features, { passCheckpoint, onProgress }) {
  const plots = [];
  const skipped = [];
  let shapeCount = 0;
  for (const [index, feature] of features.entries()) {
    const shapes = [];
    if (feature.geometries.length === 0) {
      skipped.push({ name: feature.name, reason: "no_geometry" });
    }
    for (const geometry of feature.geometries) {
      const { shape, reason } = await readGeometry(geometry, passCheckpoint);
      if (shape) {
        shapes.push(shape);
      } else {
        skipped.push({ name: feature.name, reason });
      }
      await passCheckpoint();
    }
    if (shapes.length > 0) {
      plots.push({ feature, shapes: shapes.length > 1 ? joinPolygonsAtAntimeridian(shapes) : shapes });
      shapeCount += shapes.length;
    }
    onProgress((index + 1) / features.length);
  }
  const outOfRangeCount = skipped.filter(({ reason }) => reason === "out_of_range").length;
  if (outOfRangeCount > 0 && outOfRangeCount >= shapeCount) {
    throw new AppError("unsupported_crs", `${outOfRangeCount} polygons have coordinates outside the range of degrees`);
  }
  return { plots, skipped };
}
