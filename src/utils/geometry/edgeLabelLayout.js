// Positions the length labels of edges. A box is `{ x, y, width, height }` around its center, in screen points.
import { measureEdge } from "./geodesic";

export const MAX_EDGE_LABEL_COUNT = 24;

const MAX_CANDIDATE_COUNT = 80;
const MIN_EDGE_LENGTH = 56;
const EDGE_GAP = 8;
const HANDLE_SIZE = 20;
const LABEL_HEIGHT = 24;
const LABEL_PADDING = 18;
const CHARACTER_WIDTH = 7.2;

export function areBoxesOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function isInsidePadding({ x, y, width, height }, { padding, ...viewport }) {
  return (
    x - width / 2 >= padding.left &&
    x + width / 2 <= viewport.width - padding.right &&
    y - height / 2 >= padding.top &&
    y + height / 2 <= viewport.height - padding.bottom
  );
}

/** Returns the boxes beside the middle of `edge`, the one outside its ring first. */
function listCandidateBoxes({ start, end, position, length, outwardSign }, width) {
  const normalX = (end.position.y - start.position.y) / length;
  const normalY = (start.position.x - end.position.x) / length;
  const offset = EDGE_GAP + (Math.abs(normalX) * width + Math.abs(normalY) * LABEL_HEIGHT) / 2;
  return [outwardSign, -outwardSign].map((sign) => ({
    x: position.x + sign * normalX * offset,
    y: position.y + sign * normalY * offset,
    width,
    height: LABEL_HEIGHT,
  }));
}

/**
 * Returns `{ text, box }` for each edge of a `layOutHandles` result whose label overlaps no handle, no other label and
 * none of the `obstacles` boxes. Longer edges take precedence.
 */
export function layOutEdgeLabels({ edges, vertexHandles, midpointHandles }, viewport, { formatLength, obstacles }) {
  const handleBoxes = vertexHandles.map(({ position }) => ({ ...position, width: HANDLE_SIZE, height: HANDLE_SIZE }));
  const midpointBoxes = midpointHandles.map(({ position }) => ({ ...position, width: EDGE_GAP, height: EDGE_GAP }));
  const occupiedBoxes = [...obstacles, ...handleBoxes, ...midpointBoxes];
  const isFree = (box) =>
    isInsidePadding(box, viewport) && !occupiedBoxes.some((other) => areBoxesOverlapping(box, other));
  const labels = [];
  for (const edge of edges.slice(0, MAX_CANDIDATE_COUNT)) {
    if (edge.length < MIN_EDGE_LENGTH || labels.length === MAX_EDGE_LABEL_COUNT) {
      break;
    }
    const text = formatLength(measureEdge(edge.start.point, edge.end.point).lengthM);
    const box = listCandidateBoxes(edge, LABEL_PADDING + CHARACTER_WIDTH * text.length).find(isFree);
    if (box) {
      labels.push({ text, box });
      occupiedBoxes.push(box);
    }
  }
  return labels;
}
