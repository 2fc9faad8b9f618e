import { AppError } from "../../AppError";
import { computeBounds, computeBoundsCenter } from "../bounds";
import { computeDestination, measureEdge } from "../geodesic";
import { createLocalProjection } from "../localProjection";
import { hasSelfIntersection } from "../selfIntersection";
import { MAX_SHAPE_RADIUS_M, MIN_CELL_AREA_M2 } from "./splitLimits";

// Up to this length a straight line in the plane stands for a geodesic. It exceeds the largest cell's diagonal.
const MAX_EDGE_LENGTH_M = 15_000;

// A live preview splits one shape many times. Shapes are immutable.
const planarShapeCache = new WeakMap();

/** Returns the shoelace area of a ring of `{ x, y }`, positive when it turns from the x axis towards the y axis. */
export function computeSignedArea(ring) {
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 1) {
    const origin = ring[0];
    const start = ring[index - 1];
    const end = ring[index];
    doubleArea += (start.x - origin.x) * (end.y - origin.y) - (end.x - origin.x) * (start.y - origin.y);
  }
  return doubleArea / 2;
}

/** Holes must wind against their outer ring. */
export function sumSignedAreas(rings) {
  return rings.reduce((sum, ring) => sum + computeSignedArea(ring), 0);
}

/** Returns `{ start, end }` for each edge of an implicitly closed ring. */
export function listEdges(ring) {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
}

export function computeDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Converts a ring, and adds `interpolate(startIndex, endIndex, fraction)` along each overlong edge. */
function subdivideRing(planarRing, convertVertex, interpolate) {
  const vertices = [];
  planarRing.forEach((start, index) => {
    const endIndex = (index + 1) % planarRing.length;
    const stepCount = Math.ceil(computeDistance(start, planarRing[endIndex]) / MAX_EDGE_LENGTH_M);
    vertices.push(convertVertex(start));
    for (let step = 1; step < stepCount; step += 1) {
      vertices.push(convertVertex(interpolate(index, endIndex, step / stepCount)));
    }
  });
  return vertices;
}

function projectRing(points, { project }, isHole) {
  const vertices = points.map(project);
  if (!vertices.every(({ x, y }) => Math.hypot(x, y) <= MAX_SHAPE_RADIUS_M)) {
    throw new AppError("split_shape_too_large", `a vertex is over ${MAX_SHAPE_RADIUS_M} m from the shape's center`);
  }
  const ring = subdivideRing(
    vertices,
    (vertex) => vertex,
    (startIndex, endIndex, fraction) => {
      const { lengthM, bearingDeg } = measureEdge(points[startIndex], points[endIndex]);
      return project(computeDestination(points[startIndex], bearingDeg, lengthM * fraction));
    },
  );
  return computeSignedArea(ring) > 0 === isHole ? ring : ring.reverse();
}

function projectShape({ points, holes = [] }) {
  if (points.length < 3) {
    throw new AppError("split_shape_too_small", `points must have at least 3 items, received ${points.length}`);
  }
  if (hasSelfIntersection({ points, holes })) {
    throw new AppError("self_intersection", "shape has crossing edges");
  }
  const projection = createLocalProjection(computeBoundsCenter(computeBounds(points)));
  const rings = [points, ...holes].map((ring, index) => projectRing(ring, projection, index > 0));
  const areaM2 = -sumSignedAreas(rings);
  if (areaM2 < MIN_CELL_AREA_M2) {
    throw new AppError("split_shape_too_small", `shape area must be at least ${MIN_CELL_AREA_M2} m², received ${areaM2}`);
  }
  const perimeterM = rings.flatMap(listEdges).reduce((sum, { start, end }) => sum + computeDistance(start, end), 0);
  return { projection, rings, areaM2, perimeterM };
}

/**
 * Returns `{ projection, rings, areaM2, perimeterM }` with x east and y north. The outer ring is first and clockwise,
 * holes are counter-clockwise, and `perimeterM` includes them. Throws when the shape cannot be split.
 */
export function getPlanarShape(shape) {
  if (!planarShapeCache.has(shape)) {
    planarShapeCache.set(shape, projectShape(shape));
  }
  return planarShapeCache.get(shape);
}

/**
 * Lays a shape out like a page whose top faces `rotationDeg`: x runs right and y down, in metres from the top left
 * corner of its bounding box. The outer ring's signed area is positive and each hole's negative.
 */
export function createFrame(shape, rotationDeg) {
  const { projection, rings, areaM2, perimeterM } = getPlanarShape(shape);
  const sin = Math.sin((rotationDeg * Math.PI) / 180);
  const cos = Math.cos((rotationDeg * Math.PI) / 180);
  // A rotation combined with a reflection, so it is its own inverse.
  const transform = (x, y) => ({ x: x * cos - y * sin, y: -x * sin - y * cos });

  const frameRings = rings.map((ring) => ring.map(({ x, y }) => transform(x, y)));
  const left = frameRings[0].reduce((minimum, { x }) => Math.min(minimum, x), Infinity);
  const top = frameRings[0].reduce((minimum, { y }) => Math.min(minimum, y), Infinity);
  for (const vertex of frameRings.flat()) {
    vertex.x -= left;
    vertex.y -= top;
  }

  const unproject = ({ x, y }) => projection.unproject(transform(x + left, y + top));

  function unprojectRing(ring) {
    return subdivideRing(ring, unproject, (startIndex, endIndex, fraction) => ({
      x: ring[startIndex].x + (ring[endIndex].x - ring[startIndex].x) * fraction,
      y: ring[startIndex].y + (ring[endIndex].y - ring[startIndex].y) * fraction,
    }));
  }

  return {
    rings: frameRings,
    widthM: frameRings[0].reduce((maximum, { x }) => Math.max(maximum, x), 0),
    heightM: frameRings[0].reduce((maximum, { y }) => Math.max(maximum, y), 0),
    areaM2,
    perimeterM,
    unproject,
    unprojectRing,
  };
}
