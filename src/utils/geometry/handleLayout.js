// Chooses which vertices and edges of a shape get a handle. Positions and sizes are in screen points.
import { sumBy } from "es-toolkit";
import { MIN_TOUCH_TARGET_SIZE } from "../theme";
import { createScreenProjection } from "./viewport";

export const MAX_VERTEX_HANDLE_COUNT = 48;
export const MAX_MIDPOINT_HANDLE_COUNT = 24;

const MIN_HANDLE_SPACING = 20;
// A handle on a shorter edge would leave no room for a tap or a pinch.
const MIN_MIDPOINT_EDGE_LENGTH = 90;

/** Two square touch targets of this side just touch. */
function measureSpacing(first, second) {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));
}

function isInView({ x, y }, { width, height }) {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

export function isSameVertex(first, second) {
  return first?.ringIndex === second?.ringIndex && first?.vertexIndex === second?.vertexIndex;
}

/** Keeps the earlier of two `candidates` that are too close, and widens the spacing until few enough remain. */
function thinHandles(candidates, spacing) {
  const handles = [];
  for (const candidate of candidates) {
    if (handles.every(({ position }) => measureSpacing(position, candidate.position) >= spacing)) {
      handles.push(candidate);
    }
    if (handles.length > MAX_VERTEX_HANDLE_COUNT) {
      return thinHandles(candidates, spacing * 1.5);
    }
  }
  return handles;
}

/** Shrinks touch targets where they would overlap, so that a touch takes the nearest vertex. */
function addTouchSize(handle, handles) {
  const spacings = handles
    .filter((other) => other !== handle)
    .map((other) => measureSpacing(other.position, handle.position));
  return { ...handle, touchSize: Math.min(MIN_TOUCH_TARGET_SIZE, ...spacings) };
}

/** Lists the ring's edges that are drawn whole. `outwardSign` turns an edge's normal towards the ring's outside. */
function listRingEdges(vertices, vertexCount, isClosed) {
  const pairs = vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length]]);
  const doubleArea = sumBy(pairs, ([{ position: from }, { position: to }]) => from.x * to.y - to.x * from.y);
  return pairs
    .slice(0, isClosed && vertexCount >= 3 ? pairs.length : -1)
    .filter(([start, end]) => (start.vertex.vertexIndex + 1) % vertexCount === end.vertex.vertexIndex)
    .map(([start, end]) => ({
      start,
      end,
      position: { x: (start.position.x + end.position.x) / 2, y: (start.position.y + end.position.y) / 2 },
      length: Math.hypot(end.position.x - start.position.x, end.position.y - start.position.y),
      outwardSign: doubleArea >= 0 ? 1 : -1,
    }));
}

/**
 * Returns `{ vertexHandles, midpointHandles, edges }` for the result of `createDisplayRings`. A handle has a `vertex`,
 * a `point` and a `position`; a midpoint's `vertex` is the one that it would insert. `edges` are those in view, longest
 * first. `selection` keeps its handle wherever vertices crowd.
 */
export function layOutHandles(displayRings, viewport, { isClosed, isDrawingHole, selection }) {
  const { project, unproject } = createScreenProjection(viewport);
  const ringVertices = displayRings.map(({ points, indexes }, ringIndex) =>
    points.map((point, index) => ({
      vertex: { ringIndex, vertexIndex: indexes[index] },
      point,
      position: project(point),
    })),
  );

  // The newest vertex comes first, because it is the one that the user is working on.
  const visibleVertices = ringVertices
    .flat()
    .filter(({ position }) => isInView(position, viewport))
    .reverse();
  const selectedVertices = visibleVertices.filter(({ vertex }) => isSameVertex(vertex, selection));
  // Tightly packed handles would hide a detailed outline.
  const spacing = visibleVertices.length > MAX_VERTEX_HANDLE_COUNT ? MIN_TOUCH_TARGET_SIZE : MIN_HANDLE_SPACING;
  const spacedVertices = thinHandles([...selectedVertices, ...visibleVertices], spacing);

  const edges = ringVertices
    .flatMap((vertices, ringIndex) => listRingEdges(vertices, displayRings[ringIndex].vertexCount, isClosed))
    .filter(({ position }) => isInView(position, viewport))
    .sort((first, second) => second.length - first.length);

  const midpointHandles = [];
  for (const { start, position, length } of edges) {
    if (length < MIN_MIDPOINT_EDGE_LENGTH || midpointHandles.length === MAX_MIDPOINT_HANDLE_COUNT) {
      break;
    }
    const isClear = (handle) => measureSpacing(handle.position, position) >= MIN_TOUCH_TARGET_SIZE / 2;
    // The midpoints of other rings would swallow the taps that place a new hole beside them.
    const isOtherRing = isDrawingHole && start.vertex.ringIndex < displayRings.length - 1;
    if (!isOtherRing && spacedVertices.every(isClear) && midpointHandles.every(isClear)) {
      const vertex = { ...start.vertex, vertexIndex: start.vertex.vertexIndex + 1 };
      midpointHandles.push({ vertex, point: unproject(position), position, touchSize: MIN_TOUCH_TARGET_SIZE });
    }
  }

  const vertexHandles = spacedVertices.map((handle) => addTouchSize(handle, spacedVertices));
  return { vertexHandles, midpointHandles, edges };
}
