import { createDisplayRings } from "./displayRings";
import { listRings } from "./ring";

/** Returns `shape` with about `maxVertexCount` vertices at most: those that `viewport` shows. Use it for drawing only. */
export function reduceShapeToViewport(shape, viewport, maxVertexCount = 2000) {
  const [points, ...holes] = createDisplayRings(listRings(shape), viewport, maxVertexCount).map((ring) => ring.points);
  return { ...shape, points, holes: holes.filter((hole) => hole.length >= 3) };
}
