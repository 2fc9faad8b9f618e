// Positions the length labels of edges.
import { measureEdge } from "./geodesic";
import { areBoxesOverlapping, estimateLabelSize, isBoxInsidePadding } from "./labelBox";

export const MAX_EDGE_LABEL_COUNT = 24;

const MAX_CANDIDATE_COUNT = 80;
const MIN_EDGE_LENGTH = 56;
const EDGE_GAP = 8;
const HANDLE_SIZE = 20;

/** Returns the boxes beside the middle of `edge`, the one outside its ring first. */
function listCandidateBoxes({ start, end, position, length, outwardSign }, { width, height }) {
  const normalX = (end.position.y - start.position.y) / length;
  const normalY = (start.position.x - end.position.x) / length;
  const offset = EDGE_GAP + (Math.abs(normalX) * width + Math.abs(normalY) * height) / 2;
  return [outwardSign, -outwardSign].map((sign) => ({
    x: position.x + sign * normalX * offset,
    y: position.y + sign * normalY * offset,
    width,
    height,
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
    isBoxInsidePadding(box, viewport) && !occupiedBoxes.some((other) => areBoxesOverlapping(box, other));
  const labels = [];
  for (const edge of edges.slice(0, MAX_CANDIDATE_COUNT)) {
    if (edge.length < MIN_EDGE_LENGTH || labels.length === MAX_EDGE_LABEL_COUNT) {
      break;
    }
    const text = formatLength(measureEdge(edge.start.point, edge.end.point).lengthM);
    const box = listCandidateBoxes(edge, estimateLabelSize(text)).find(isFree);
    if (box) {
      labels.push({ text, box });
      occupiedBoxes.push(box);
    }
  }
  return labels;
}
