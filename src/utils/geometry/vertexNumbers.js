import { createScreenProjection } from "./viewport";

const MIN_SPACING = 28;
const MAX_NUMBER_COUNT = 30;
const MAX_CANDIDATE_COUNT = 2000;

/** Returns `{ number, position }` for the visible vertices whose numbers fit without overlapping, the first one first. */
export function layOutVertexNumbers(points, viewport) {
  const { project } = createScreenProjection(viewport);
  const stride = Math.ceil(points.length / MAX_CANDIDATE_COUNT);
  // A dense outline gets numbers further apart, so that they reach all the way round it and leave it visible.
  const spacing = points.length > MAX_NUMBER_COUNT ? 2.5 * MIN_SPACING : MIN_SPACING;
  const labels = [];
  for (let index = 0; index < points.length && labels.length < MAX_NUMBER_COUNT; index += stride) {
    const { x, y } = project(points[index]);
    const isVisible = x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
    if (isVisible && labels.every(({ position }) => Math.hypot(position.x - x, position.y - y) >= spacing)) {
      labels.push({ number: index + 1, position: { x, y } });
    }
  }
  return labels;
}
