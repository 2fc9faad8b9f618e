import { AppError } from "../../AppError";
import { computeBounds, computeBoundsCenter } from "../bounds";
import { computeDestination, measureEdge } from "../geodesic";
import { createLocalProjection } from "../localProjection";
import { countVertices, isSamePoint } from "../ring";
import { hasSelfIntersection } from "../selfIntersection";
import {
  computeDistance,
  computeSignedArea,
  listEdges,
  MAX_EDGE_LENGTH_M,
  subdivideRing,
  sumSignedAreas,
} from "./planarRing";
import { MAX_SHAPE_RADIUS_M, MAX_SNAP_DISTANCE_M, MAX_VERTEX_COUNT, MIN_CELL_AREA_M2 } from "./splitLimits";

// Snapping to a grid line cannot close this gap.
const HOLE_CLEARANCE_M = 3 * MAX_SNAP_DISTANCE_M;

// A live preview splits one shape many times. Shapes are immutable.
const planarShapeCache = new WeakMap();

function projectRing(points, { project, unproject }, isHole) {
  const vertices = points.filter((point, index) => !isSamePoint(point, points.at(index - 1))).map(project);
  if (!vertices.every(({ x, y }) => Math.hypot(x, y) <= MAX_SHAPE_RADIUS_M)) {
    throw new AppError("split_shape_too_large", `a vertex is over ${MAX_SHAPE_RADIUS_M} m from the shape's center`);
  }
  const ring = subdivideRing(vertices, MAX_EDGE_LENGTH_M, (start, end, fraction) => {
    const { lengthM, bearingDeg } = measureEdge(unproject(start), unproject(end));
    return project(computeDestination(unproject(start), bearingDeg, lengthM * fraction));
  });
  return computeSignedArea(ring) > 0 === isHole ? ring : ring.reverse();
}

/** Returns a vertex of a counter-clockwise ring, moved inwards along the bisector of its angle. */
function insetVertex(previous, vertex, next) {
  const incomingM = computeDistance(previous, vertex);
  const outgoingM = computeDistance(vertex, next);
  const tangentX = (vertex.x - previous.x) / incomingM + (next.x - vertex.x) / outgoingM;
  const tangentY = (vertex.y - previous.y) / incomingM + (next.y - vertex.y) / outgoingM;
  const normalRad = Math.atan2(tangentX, -tangentY);
  return {
    x: vertex.x + HOLE_CLEARANCE_M * Math.cos(normalRad),
    y: vertex.y + HOLE_CLEARANCE_M * Math.sin(normalRad),
  };
}

/** A hole may share a vertex with another ring, but clipping would join the two into a ring that touches itself. */
function separateTouchingRings(rings) {
  if (rings.length === 1) {
    return rings;
  }
  const visitedKeys = new Set();
  return rings.map((ring) =>
    ring.map((vertex, index) => {
      const key = `${vertex.x},${vertex.y}`;
      const isShared = visitedKeys.has(key);
      visitedKeys.add(key);
      return isShared ? insetVertex(ring.at(index - 1), vertex, ring[(index + 1) % ring.length]) : vertex;
    }),
  );
}

function projectShape({ points, holes = [] }) {
  if (points.length < 3) {
    throw new AppError("split_shape_too_small", `points must have at least 3 items, received ${points.length}`);
  }
  const vertexCount = countVertices({ points, holes });
  if (vertexCount > MAX_VERTEX_COUNT) {
    const message = `vertexCount must be at most ${MAX_VERTEX_COUNT}, received ${vertexCount}`;
    throw new AppError("split_too_many_points", message, { details: { limit: MAX_VERTEX_COUNT } });
  }
  if (hasSelfIntersection({ points, holes })) {
    throw new AppError("self_intersection", "shape has crossing edges");
  }
  const projection = createLocalProjection(computeBoundsCenter(computeBounds(points)));
  const rings = separateTouchingRings(
    [points, ...holes].map((ring, index) => projectRing(ring, projection, index > 0)),
  );
  const areaM2 = -sumSignedAreas(rings);
  if (areaM2 < MIN_CELL_AREA_M2) {
    throw new AppError(
      "split_shape_too_small",
      `shape area must be at least ${MIN_CELL_AREA_M2} m², received ${areaM2}`,
    );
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
