// Arithmetic on positions `{ x, y }`, in metres in a local projection.
import { meanBy } from "es-toolkit";

export function computeDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function computeMeanPosition(positions) {
  return { x: meanBy(positions, ({ x }) => x), y: meanBy(positions, ({ y }) => y) };
}
