// A planar ring is an implicitly closed list of `{ x, y }` in metres.

/** Up to this length a straight line in the plane stands for a geodesic. It exceeds the largest cell's diagonal. */
export const MAX_EDGE_LENGTH_M = 15_000;

/** Returns the shoelace area of a ring, positive when it turns from the x axis towards the y axis. */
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

/** Returns `{ start, end }` for each edge of a ring. */
export function listEdges(ring) {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
}

export function computeDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the corners in the order that gives a positive signed area. */
export function listCorners({ left, top, right, bottom }) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Divides each edge over `maxLengthM` evenly, with the vertices that `interpolate(start, end, fraction)` returns. */
export function subdivideRing(ring, maxLengthM, interpolate) {
  const vertices = [];
  ring.forEach((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const stepCount = Math.ceil(computeDistance(start, end) / maxLengthM);
    vertices.push(start);
    for (let step = 1; step < stepCount; step += 1) {
      vertices.push(interpolate(start, end, step / stepCount));
    }
  });
  return vertices;
}
