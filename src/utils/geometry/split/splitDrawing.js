import { clamp, round } from "es-toolkit";
import { applyOpacity, COLORS, MAP_OUTLINE } from "../../theme";
import { createDisplayRings } from "../displayRings";
import { DRAWING_Z_INDEX, EMPTY_DRAWING } from "../mapDrawing";
import { reduceShapeToViewport } from "../reduceShape";
import { computeMetersPerPoint } from "../viewport";

// Vertices within about a centimetre are one node.
const NODES_PER_DEGREE = 1e7;

// Below the plot, so that its outline covers the cell edges that run along it.
const CASING_Z_INDEX = DRAWING_Z_INDEX.plot - 2;

const CUT_WIDTH = 2.5;
const MIN_GRID_LINE_WIDTH = 0.4;
const MAX_GRID_LINE_WIDTH = 1.5;
const GRID_LINE_WIDTH_PER_CELL_SIZE = 0.08;
const CASING_WIDTH_RATIO = 1.6;

// The paths of a full grid stay below this. Those of a large imported outline are thinned to it.
const MAX_DRAWN_VERTEX_COUNT = 20_000;

const pathCache = new WeakMap();

function buildEdgeGraph(rings) {
  const nodes = new Map();
  function getNode(point) {
    const key = `${Math.round(point.lat * NODES_PER_DEGREE)},${Math.round(point.lng * NODES_PER_DEGREE)}`;
    if (!nodes.has(key)) {
      nodes.set(key, { point, neighbors: new Set() });
    }
    return nodes.get(key);
  }
  for (const ring of rings) {
    let previous = getNode(ring.at(-1));
    for (const node of ring.map(getNode)) {
      node.neighbors.add(previous);
      previous.neighbors.add(node);
      previous = node;
    }
  }
  return [...nodes.values()];
}

/** Walks every edge that is connected to `startNode` depth first, and back, removing each from the graph. */
function traceComponent(startNode) {
  const path = [];
  const stack = [startNode];
  while (stack.length > 0) {
    const node = stack.at(-1);
    path.push(node.point);
    const [neighbor] = node.neighbors;
    if (neighbor) {
      node.neighbors.delete(neighbor);
      neighbor.neighbors.delete(node);
      stack.push(neighbor);
    } else {
      stack.pop();
    }
  }
  return path;
}

/** Returns one path for each connected group of cell edges. Each polyline is a native view, so 2,000 cells share one. */
function traceCellEdges(cells) {
  const rings = cells.flatMap(({ polygons }) => polygons.flatMap(({ points, holes }) => [points, ...holes]));
  return buildEdgeGraph(rings).flatMap((node) => (node.neighbors.size > 0 ? [traceComponent(node)] : []));
}

/** The lines of a fine grid get thinner, so that the land stays visible between them. */
function computeLineWidth({ kind, parameters }, viewport) {
  if (kind === "shares") {
    return CUT_WIDTH;
  }
  const cellSize = parameters.cellSizeM / computeMetersPerPoint(viewport);
  return round(clamp(cellSize * GRID_LINE_WIDTH_PER_CELL_SIZE, MIN_GRID_LINE_WIDTH, MAX_GRID_LINE_WIDTH), 1);
}

/** Returns the lines between the cells of `split`, which may be null. Merge it with the plot's drawing. */
export function createSplitDrawing(split, viewport) {
  if (!split) {
    return EMPTY_DRAWING;
  }
  if (!pathCache.has(split)) {
    pathCache.set(split, traceCellEdges(split.cells));
  }
  const paths = createDisplayRings(pathCache.get(split), viewport, MAX_DRAWN_VERTEX_COUNT);
  const strokeWidth = computeLineWidth(split, viewport);
  const casing = {
    strokeColor: MAP_OUTLINE.casingColor,
    strokeWidth: strokeWidth * CASING_WIDTH_RATIO,
    zIndex: CASING_Z_INDEX,
  };
  const line = { strokeColor: COLORS.white, strokeWidth, zIndex: CASING_Z_INDEX + 1 };
  const polylines = paths.flatMap(({ points }, index) => [
    { key: `split-casing-${index}`, points, ...casing },
    { key: `split-line-${index}`, points, ...line },
  ]);
  return { ...EMPTY_DRAWING, polylines };
}

/** Returns the highlight of a selected cell or share. */
export function createSelectedCellDrawing({ index: cellIndex, polygons }, viewport) {
  return {
    ...EMPTY_DRAWING,
    polygons: polygons.map((polygon, index) => ({
      ...reduceShapeToViewport(polygon, viewport),
      key: `split-selection-${cellIndex}-${index}`,
      strokeColor: COLORS.white,
      strokeWidth: 2.5,
      fillColor: applyOpacity(COLORS.accent, 0.6),
      zIndex: DRAWING_Z_INDEX.detail,
    })),
  };
}
