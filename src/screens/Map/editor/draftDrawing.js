import { createPlotDrawing, DRAWING_Z_INDEX, mergeDrawings } from "../../../utils/geometry/mapDrawing";
import { spliceRing } from "../../../utils/geometry/ring";
import { computeMetersPerPoint } from "../../../utils/geometry/viewport";
import { applyOpacity, COLORS, PLOT_COLORS } from "../../../utils/theme";

const VERTEX_CIRCLE_RADIUS = 6;

export function getVertexColor(color, ringIndex) {
  return ringIndex === 0 ? PLOT_COLORS[color].onCard : COLORS.ink;
}

function applyDrag({ points, indexes }, { vertex, isInsertion, point }) {
  const index = indexes.findLastIndex((vertexIndex) => vertexIndex < vertex.vertexIndex) + 1;
  return spliceRing(points, { index, deleteCount: isInsertion ? 0 : 1, points: [point] });
}

/** Returns the drawing of the draft's `displayRings`, with the vertex of `drag` at its current point. */
export function createShapeDrawing(displayRings, { kind, color, isDrawingHole, drag }) {
  const [points, ...holes] = displayRings.map((ring, ringIndex) =>
    drag?.point && drag.vertex.ringIndex === ringIndex ? applyDrag(ring, drag) : ring.points,
  );
  const openHole = isDrawingHole && holes.at(-1).length < 3 ? holes.at(-1) : [];
  return mergeDrawings([
    createPlotDrawing("draft", { kind, color, points, holes: holes.filter((hole) => hole.length >= 3) }),
    createPlotDrawing("draft-hole", { kind: "line", color, points: openHole }),
  ]);
}

/** The handles are hidden while the camera moves, and these native circles mark the vertices meanwhile. */
export function createVertexCircles(vertexHandles, viewport, color) {
  const radiusM = VERTEX_CIRCLE_RADIUS * computeMetersPerPoint(viewport);
  return vertexHandles.map(({ vertex: { ringIndex, vertexIndex }, point }) => ({
    key: `vertex-${ringIndex}-${vertexIndex}`,
    center: point,
    radiusM,
    fillColor: getVertexColor(color, ringIndex),
    strokeColor: COLORS.white,
    strokeWidth: 2,
    zIndex: DRAWING_Z_INDEX.marker,
  }));
}

/** Returns the edge that Add point would create. */
export function createAimLine(lastPoint, center) {
  const strokeColor = applyOpacity(COLORS.white, 0.9);
  return { key: "aim", points: [lastPoint, center], strokeColor, strokeWidth: 2, zIndex: DRAWING_Z_INDEX.detail };
}
