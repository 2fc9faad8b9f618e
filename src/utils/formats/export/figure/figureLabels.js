// Chooses the labels that fit without overlapping. Positions are in the figure's units, with y pointing down.
import { computeDistance, computeSignedArea } from "../../../geometry/split/planarRing";
import { drawBadge, drawLabel, drawVertexDot, estimateTextWidth, getBadgeRadius } from "./svgParts";

const LABEL_GAP = 2;
const EDGE_LABEL_RADIUS = 8;
const EDGE_LABEL_MARGIN = 26;
const MIN_LABELLED_EDGE_LENGTH = 50;
const MIN_DOT_SPACING = 12;
// Vertices that lie closer together than this are numbered at intervals, so that the outline stays visible.
const DENSE_NUMBER_SPACING = 44;
// The positions that a badge tries in turn. They stay close, so that it cannot be taken for a neighbour's.
const BADGE_SHIFTS = [
  [0, 0],
  [0, 8],
  [0, -8],
  [8, 0],
  [-8, 0],
];

const interpolate = (start, end, fraction) => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

/** Returns the unit vector that bisects the outer angle at `vertex`, or points up where the path turns back. */
function computeOutwardDirection(previous, vertex, next, isOutsideOnLeft) {
  const [inLength, outLength] = [computeDistance(previous, vertex) || 1, computeDistance(vertex, next) || 1];
  const tangentX = (vertex.x - previous.x) / inLength + (next.x - vertex.x) / outLength;
  const tangentY = (vertex.y - previous.y) / inLength + (next.y - vertex.y) / outLength;
  const length = Math.hypot(tangentX, tangentY) * (isOutsideOnLeft ? 1 : -1);
  return length === 0 ? { x: 0, y: -1 } : { x: tangentY / length, y: -tangentX / length };
}

/** Returns functions that each draw one label, or return "" when it would overlap an earlier one. */
export function createLabelLayout() {
  const occupiedCircles = [];

  function reserveCircles(centers, radius) {
    const isFree = centers.every((center) =>
      occupiedCircles.every((circle) => computeDistance(center, circle) >= radius + circle.radius + LABEL_GAP),
    );
    if (isFree) {
      occupiedCircles.push(...centers.map((center) => ({ ...center, radius })));
    }
    return isFree;
  }

  function placeBadge({ x, y }, text) {
    const centers = BADGE_SHIFTS.map(([shiftX, shiftY]) => ({ x: x + shiftX, y: y + shiftY }));
    const freeCenter = centers.find((center) => reserveCircles([center], getBadgeRadius(text)));
    return freeCenter ? drawBadge(freeCenter, text) : "";
  }

  const placeLabel = (center, text) => (reserveCircles([center], getBadgeRadius(text)) ? drawLabel(center, text) : "");

  /** `getText` is called only for an edge that may be long enough, because measuring an edge is slow. */
  function placeEdgeLabel(start, end, getText) {
    const edgeLength = computeDistance(start, end);
    const text = edgeLength >= MIN_LABELLED_EDGE_LENGTH && getText();
    if (!text || estimateTextWidth(text) + EDGE_LABEL_MARGIN > edgeLength) {
      return "";
    }
    const halfFraction = estimateTextWidth(text) / 2 / edgeLength;
    const centers = [-1, -0.5, 0, 0.5, 1].map((step) => interpolate(start, end, 0.5 + step * halfFraction));
    const rotationDeg = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
    return reserveCircles(centers, EDGE_LABEL_RADIUS) ? drawLabel(centers[2], text, rotationDeg) : "";
  }

  /** Returns a function for mapping `positions` to their marks. Without `formatNumber`, vertices get only a dot. */
  function createVertexMarker(positions, { isClosed, formatNumber }) {
    const isClockwise = computeSignedArea(positions) > 0;
    let lastNumberedPosition = null;
    return (position, index) => {
      const previous = isClosed ? positions.at(index - 1) : (positions[index - 1] ?? position);
      const next = positions[index + 1] ?? (isClosed ? positions[0] : position);
      const isIsolated =
        Math.max(computeDistance(previous, position), computeDistance(position, next)) > MIN_DOT_SPACING;
      const isDue = !lastNumberedPosition || computeDistance(lastNumberedPosition, position) >= DENSE_NUMBER_SPACING;
      let badge = "";
      if (formatNumber && (isIsolated || isDue)) {
        const text = formatNumber(index);
        const direction = computeOutwardDirection(previous, position, next, isClockwise);
        const offset = getBadgeRadius(text) + 6;
        badge = placeBadge({ x: position.x + direction.x * offset, y: position.y + direction.y * offset }, text);
        lastNumberedPosition = badge ? position : lastNumberedPosition;
      }
      return badge || isIsolated ? drawVertexDot(position) + badge : "";
    };
  }

  return { placeBadge, placeLabel, placeEdgeLabel, createVertexMarker };
}
