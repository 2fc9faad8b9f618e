// Edges are straight lines in the longitude-latitude plane, or in a polar plane near a pole.
import { orient2d } from "robust-predicates";
import { runSteps, runStepsWithCheckpoints } from "../scheduling";
import { createEdgeTree, findEdgePair, findPairBetween, listOverlappingPairs } from "./edgeTree";
import { createPlaneProjection, isPolar, isSamePoint } from "./ring";

const ALL_LATITUDES = { south: -90, north: 90 };
const CHUNK_EDGE_COUNT = 2048;

/** Returns 1 or -1 for the two sides of the line from `start` to `end`, and 0 for a `point` on it. */
function getSide(start, end, point) {
  return Math.sign(orient2d(start.lng, start.lat, end.lng, end.lat, point.lng, point.lat));
}

function areAdjacent(first, second) {
  const indexDistance = Math.abs(first.index - second.index);
  return first.ring === second.ring && (indexDistance === 1 || indexDistance === first.ring.length - 1);
}

/** Returns the vertices before and after `contact` along the ring of `edge`. */
function getNeighbors(edge, contact, project) {
  return [isSamePoint(edge.start, contact) ? project(edge.ring.at(edge.index - 2)) : edge.start, edge.end];
}

/** Tells whether two rings that meet at the vertex `contact` pass through each other there. */
function passesThrough(first, second, contact, project) {
  const [before, after] = getNeighbors(first, contact, project);
  const interiorSide = getSide(before, contact, after) || 1;
  const [isEntryInside, isExitInside] = getNeighbors(second, contact, project).map(
    (point) => getSide(before, contact, point) === interiorSide && getSide(contact, after, point) === interiorSide,
  );
  return isEntryInside !== isExitInside;
}

/** The bounding boxes of `first` and `second` must overlap. */
function areCrossing(first, second, project) {
  if (areAdjacent(first, second)) {
    return false;
  }
  const sides = [
    getSide(first.start, first.end, second.start),
    getSide(first.start, first.end, second.end),
    getSide(second.start, second.end, first.start),
    getSide(second.start, second.end, first.end),
  ];
  if (sides[0] * sides[1] > 0 || sides[2] * sides[3] > 0) {
    return false;
  }
  if (first.ring === second.ring || !sides.includes(0)) {
    return true;
  }
  if (sides.every((side) => side === 0)) {
    const sharedWidth = Math.min(first.east, second.east) - Math.max(first.west, second.west);
    const sharedHeight = Math.min(first.north, second.north) - Math.max(first.south, second.south);
    if (sharedWidth + sharedHeight > 0) {
      return true;
    }
    return isSamePoint(first.start, second.start) && passesThrough(first, second, first.start, project);
  }
  // A contact at the end of an edge is examined with the next edge, which starts there.
  const isAtEnd = sides[1] === 0 || sides[3] === 0;
  return !isAtEnd && passesThrough(first, second, sides[0] === 0 ? second.start : first.start, project);
}

/** Lists the edges of a chunk that reach into `latitudeRange`. Edge `index` ends at vertex `index` of `ring`. */
function listEdges({ ring, startIndex }, { south, north }, project) {
  const edges = [];
  const endIndex = Math.min(ring.length, startIndex + CHUNK_EDGE_COUNT);
  let previous = ring.at(startIndex - 1);
  for (let index = startIndex; index < endIndex; index += 1) {
    const current = ring[index];
    if ((previous.lat >= south || current.lat >= south) && (previous.lat <= north || current.lat <= north)) {
      const start = project(previous);
      const end = project(current);
      const isEastward = start.lng < end.lng;
      const isNorthward = start.lat < end.lat;
      edges.push({
        west: isEastward ? start.lng : end.lng,
        east: isEastward ? end.lng : start.lng,
        south: isNorthward ? start.lat : end.lat,
        north: isNorthward ? end.lat : start.lat,
        ring,
        index,
        start,
        end,
      });
    }
    previous = current;
  }
  return edges;
}

function intersectLatitudes(first, second) {
  return { south: Math.max(first.south, second.south), north: Math.min(first.north, second.north) };
}

/**
 * Searches within each chunk of edges, then between the chunks whose boxes overlap, and yields after each. Only the
 * boxes are kept in between, so that memory does not grow with a tree of the whole shape.
 */
function* searchCrossing(rings, { latitudeRange = ALL_LATITUDES, ignoresOwnEdges = false } = {}) {
  const closedRings = rings.filter((ring) => ring.length >= 3);
  if (closedRings.length === 0) {
    return null;
  }
  const origin = closedRings[0][0];
  const project = createPlaneProjection(origin);
  const createTree = (chunk, range) =>
    createEdgeTree(listEdges(chunk, isPolar(origin) ? ALL_LATITUDES : range, project));
  const isMatch = (first, second) =>
    !(ignoresOwnEdges && first.ring === second.ring) && areCrossing(first, second, project);

  const chunks = [];
  for (const points of closedRings) {
    const ring = points.filter((point, index) => !isSamePoint(point, points[index + 1] ?? points[0]));
    for (let startIndex = 0; startIndex < ring.length; startIndex += CHUNK_EDGE_COUNT) {
      const tree = createTree({ ring, startIndex }, latitudeRange);
      const pair = findEdgePair(tree, isMatch);
      if (pair) {
        return intersectLatitudes(...pair);
      }
      if (tree) {
        chunks.push({ west: tree.west, east: tree.east, south: tree.south, north: tree.north, ring, startIndex });
      }
      yield;
    }
  }

  for (const chunkPair of listOverlappingPairs(chunks)) {
    const sharedRange = intersectLatitudes(...chunkPair);
    const [firstTree, secondTree] = chunkPair.map((chunk) => createTree(chunk, sharedRange));
    const pair = firstTree && secondTree && findPairBetween(firstTree, secondTree, isMatch);
    if (pair) {
      return intersectLatitudes(...pair);
    }
    yield;
  }
  return null;
}

/**
 * Returns a latitude range `{ south, north }` that holds a crossing of `rings`, or null when there is none. With
 * `options.latitudeRange`, a crossing outside it may be missed. `options.ignoresOwnEdges` compares only different rings.
 */
export function findCrossing(rings, options) {
  return runSteps(searchCrossing(rings, options));
}

/** `findCrossing` for a shape of any size. `passCheckpoint` comes from `createCheckpoint`. */
export function findCrossingInSteps(rings, passCheckpoint) {
  return runStepsWithCheckpoints(searchCrossing(rings), passCheckpoint);
}

/**
 * Tells whether a ring of `shape` crosses or touches itself, or crosses or runs along another one. As in OGC Simple
 * Features, repeated vertices and two rings that touch at a point are valid. A line has no area to get wrong.
 */
export function hasSelfIntersection({ kind, points, holes = [] }) {
  return kind !== "line" && findCrossing([points, ...holes]) !== null;
}

/** `hasSelfIntersection` for a shape of any size. */
export async function hasSelfIntersectionInSteps({ kind, points, holes = [] }, passCheckpoint) {
  return kind !== "line" && (await findCrossingInSteps([points, ...holes], passCheckpoint)) !== null;
}
