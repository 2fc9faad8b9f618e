import { hasSelfIntersection } from "../selfIntersection";
import { computeDistance, listEdges, MAX_EDGE_LENGTH_M, subdivideRing } from "./planarRing";
import { getPlanarShape } from "./planarShape";

const EDGE_REFINEMENT_DIVISORS = [4, 16, 64];

function interpolateLinearly(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function unprojectRings(rings, unproject, maxEdgeLengthM) {
  const [points, ...holes] = rings.map((ring) =>
    subdivideRing(ring, maxEdgeLengthM, interpolateLinearly).map(unproject),
  );
  return { points, holes };
}

/**
 * Converts `[outerRing, ...holes]` to a shape. Maps and GIS draw an edge straight in latitude and longitude, where a
 * long one can bend past a vertex close to it, so a shape that would cross itself there gets shorter edges.
 */
function unprojectPart(rings, unproject) {
  let shape = unprojectRings(rings, unproject, MAX_EDGE_LENGTH_M);
  // Most parts are whole cells, which need no check.
  if (rings.length === 1 && rings[0].length <= 4) {
    return shape;
  }
  for (const divisor of EDGE_REFINEMENT_DIVISORS) {
    if (!hasSelfIntersection(shape)) {
      break;
    }
    const longestEdgeM = rings
      .flatMap(listEdges)
      .reduce((maximum, { start, end }) => Math.max(maximum, computeDistance(start, end)), 0);
    shape = unprojectRings(rings, unproject, Math.min(longestEdgeM, MAX_EDGE_LENGTH_M) / divisor);
  }
  return shape;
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

  return {
    rings: frameRings,
    widthM: frameRings[0].reduce((maximum, { x }) => Math.max(maximum, x), 0),
    heightM: frameRings[0].reduce((maximum, { y }) => Math.max(maximum, y), 0),
    areaM2,
    perimeterM,
    unproject,
    unprojectPart: (partRings) => unprojectPart(partRings, unproject),
  };
}
