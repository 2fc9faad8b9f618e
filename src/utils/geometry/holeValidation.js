import { computeBounds } from "./bounds";
import { diffRings, isPointInRing } from "./ring";
import { findCrossing } from "./selfIntersection";

function hasVertexInside(ring, container) {
  return ring.some((point) => isPointInRing(point, container));
}

function overlapsLatitudes(ring, { south, north }) {
  const bounds = computeBounds(ring);
  return bounds.south <= north && bounds.north >= south;
}

/** Returns "hole_outside" or "holes_overlap" when `point` cannot be a vertex of a new hole, and otherwise null. */
export function findHoleVertexError(point, outline, otherHoles) {
  if (!isPointInRing(point, outline)) {
    return "hole_outside";
  }
  return otherHoles.some((hole) => isPointInRing(point, hole)) ? "holes_overlap" : null;
}

/** Returns "hole_outside" or "holes_overlap" for an invalid `holes[holeIndex]`, and otherwise null. */
export function findHoleError({ points, holes }, holeIndex) {
  const hole = holes[holeIndex];
  const latitudeRange = computeBounds(hole);
  const crossesRing = (ring) => findCrossing([hole, ring], { latitudeRange, ignoresOwnEdges: true }) !== null;
  if (crossesRing(points) || !hasVertexInside(hole, points)) {
    return "hole_outside";
  }
  const overlapsHole = (other) =>
    other !== hole &&
    other.length > 0 &&
    overlapsLatitudes(other, latitudeRange) &&
    (crossesRing(other) || isPointInRing(hole[0], other) || isPointInRing(other[0], hole));
  return holes.some(overlapsHole) ? "holes_overlap" : null;
}

/** Tells whether changing `previousOutline` to `points` leaves a hole wholly outside, which no crossing would reveal. */
export function excludesHole(previousOutline, { points, holes }) {
  if (holes.length === 0) {
    return false;
  }
  const { index, deleteCount, points: insertedPoints } = diffRings(previousOutline, points);
  const changedRange = computeBounds([
    previousOutline.at(index - 1),
    previousOutline[(index + deleteCount) % previousOutline.length],
    ...previousOutline.slice(index, index + deleteCount),
    ...insertedPoints,
  ]);
  return holes.some(
    (hole) =>
      hole.length > 0 &&
      overlapsLatitudes(hole, changedRange) &&
      !hasVertexInside(hole, points) &&
      hasVertexInside(hole, previousOutline),
  );
}
