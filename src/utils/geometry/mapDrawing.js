// A drawing is what the native map draws: `{ polygons, polylines, circles }`. Each item has a `key` and a `zIndex`.
import { applyOpacity, MAP_OUTLINE, PLOT_COLORS } from "../theme";

/** Tile overlays use z-indexes below these. An outline uses its layer's z-index for the casing and the next for the line. */
export const DRAWING_Z_INDEX = { background: 1000, plot: 1010, detail: 1020, marker: 1030 };

export const EMPTY_DRAWING = { polygons: [], polylines: [], circles: [] };

export function mergeDrawings(drawings) {
  return {
    polygons: drawings.flatMap(({ polygons = [] }) => polygons),
    polylines: drawings.flatMap(({ polylines = [] }) => polylines),
    circles: drawings.flatMap(({ circles = [] }) => circles),
  };
}

/** Returns the drawing of one measurement or draft: its colour over a dark casing, filled when it encloses an area. */
export function createPlotDrawing(key, { kind, color, points, holes = [] }, zIndex = DRAWING_Z_INDEX.plot) {
  if (points.length < 2) {
    return EMPTY_DRAWING;
  }
  const { strokeWidth, casingWidth, casingColor, fillOpacity } = MAP_OUTLINE;
  const strokeColor = PLOT_COLORS[color].onImagery;
  const casing = { key: `${key}-casing`, points, strokeColor: casingColor, strokeWidth: casingWidth, zIndex };
  const outline = { key: `${key}-outline`, points, strokeColor, strokeWidth, zIndex: zIndex + 1 };
  if (kind === "line" || points.length < 3) {
    return { ...EMPTY_DRAWING, polylines: [casing, outline] };
  }
  const polygons = [
    { ...casing, holes, fillColor: applyOpacity(strokeColor, 0) },
    { ...outline, holes, fillColor: applyOpacity(strokeColor, fillOpacity) },
  ];
  return { ...EMPTY_DRAWING, polygons };
}
