import { partition } from "es-toolkit";
import { listRings } from "../../../geometry/ring";
import { listCutEnds } from "../../../geometry/split/splitLabelLayout";
import {
  computeMetersPerPoint,
  createScreenProjection,
  fitCameraToBounds,
  NO_PADDING,
} from "../../../geometry/viewport";
import { mapInSeries } from "../../../mapInSeries";
import { COLORS, MAP_OUTLINE, PLOT_COLORS } from "../../../theme";
import { chooseScaleBarLength } from "../../../units/lengthUnits";
import { findLabelPoint } from "../centroid";
import { startExportTask } from "../exportTask";
import { formatVertexNumber, isSplitFeature, measureOutgoingEdge } from "../features";
import { createLabelLayout } from "./figureLabels";
import { FIGURE_ASPECT_RATIO } from "./figureSize";
import { drawNorthArrow, drawPath, drawScaleBar, formatPathData } from "./svgParts";

const OUTLINE_MARGIN = 48;
const MAX_SCALE_BAR_FRACTION = 0.2;
const MIN_VERTEX_SPACING = 0.5;
const MIN_NUMBERED_CELL_SIZE = 26;
const MAX_PLOT_NUMBER_COUNT = 100;

/** Returns the viewport of a drawing without imagery, which zooms in further than a map can. */
function fitOutlineViewport(bounds, frame) {
  const camera = fitCameraToBounds(bounds, frame, OUTLINE_MARGIN);
  const { project } = createScreenProjection({ ...camera, ...frame });
  const northEast = project({ lat: bounds.north, lng: bounds.east });
  const southWest = project({ lat: bounds.south, lng: bounds.west });
  const scale = Math.min(
    (frame.width - 2 * OUTLINE_MARGIN) / Math.max(Math.abs(northEast.x - southWest.x), 1),
    (frame.height - 2 * OUTLINE_MARGIN) / Math.max(southWest.y - northEast.y, 1),
  );
  return { ...frame, center: camera.center, zoom: camera.zoom + Math.log2(Math.max(1, scale)) };
}

function scaleViewport({ center, zoom, width }, frame) {
  return { ...frame, center, zoom: zoom + Math.log2(frame.width / width) };
}

function dropInvisibleVertices(positions) {
  let lastKept = { x: Infinity, y: Infinity };
  return positions.filter((position) => {
    const isKept = Math.abs(position.x - lastKept.x) + Math.abs(position.y - lastKept.y) >= MIN_VERTEX_SPACING;
    lastKept = isKept ? position : lastKept;
    return isKept;
  });
}

function drawPlot({ kind, color, pathData }, hasImagery) {
  const plotColor = PLOT_COLORS[color][hasImagery ? "onImagery" : "onCard"];
  const fill = kind === "line" ? {} : { fill: plotColor, fillOpacity: MAP_OUTLINE.fillOpacity };
  return hasImagery
    ? drawPath(pathData, { stroke: COLORS.ink, strokeWidth: 5, strokeOpacity: 0.7 }) +
        drawPath(pathData, { stroke: plotColor, strokeWidth: 2.5, ...fill })
    : drawPath(pathData, { stroke: COLORS.ink, strokeWidth: 1.8, ...fill });
}

function drawCells(cells, hasImagery) {
  const pathData = cells.map((cell) => cell.pathData).join("");
  return pathData && drawPath(pathData, { stroke: hasImagery ? COLORS.white : COLORS.secondary, strokeWidth: 0.9 });
}

/**
 * Resolves with an SVG of `measurements`, a scale bar and a north arrow, `width` units wide. It is transparent, to lie
 * over a snapshot of `mapViewport`; without one it is an outline drawing of `bounds`. One measurement gets its edge
 * lengths, and its vertex numbers and cut ends if `numbersVertices`. Several get their numbers in the list.
 */
export async function renderMapFigure(measurements, options) {
  const { bounds, mapViewport, width, numbersVertices = false, localizer, lengthUnit, signal } = options;
  const { features, mapPoints, joinPoints, passCheckpoint } = await startExportTask(measurements, { signal });
  const frame = { width, height: width / FIGURE_ASPECT_RATIO, padding: NO_PADDING };
  const hasImagery = Boolean(mapViewport);
  const viewport = hasImagery ? scaleViewport(mapViewport, frame) : fitOutlineViewport(bounds, frame);
  const { project } = createScreenProjection(viewport);
  const metersPerUnit = computeMetersPerPoint(viewport);
  const layout = createLabelLayout();

  async function projectFeature(feature) {
    const rings = feature.shapes.flatMap(listRings);
    const paths = await mapInSeries(rings, (ring) => mapPoints(ring, project));
    const pathData = paths.map((path) => formatPathData(dropInvisibleVertices(path), feature.kind !== "line")).join("");
    await passCheckpoint();
    return { ...feature, rings, paths, pathData };
  }

  async function markVerticesAndEdges({ kind, rings, paths }) {
    const vertexMarks = await mapInSeries(paths, (path, ringIndex) => {
      const markVertex = layout.createVertexMarker(path, {
        isClosed: kind !== "line",
        formatNumber: numbersVertices && ((index) => formatVertexNumber(ringIndex, index)),
      });
      return joinPoints(path, markVertex);
    });
    const cutEnds = numbersVertices ? (measurements[0].split?.cuts ?? []).flatMap(listCutEnds) : [];
    const cutLabels = cutEnds.map(({ name, point }) => layout.placeLabel(project(point), name));
    const edgeLabels = await mapInSeries(paths, (path, ringIndex) =>
      joinPoints(kind === "line" ? path.slice(0, -1) : path, (start, index) =>
        layout.placeEdgeLabel(start, path[(index + 1) % path.length], () =>
          localizer.formatEdgeLength(measureOutgoingEdge(rings[ringIndex], index, kind).lengthM),
        ),
      ),
    );
    return [...edgeLabels, ...cutLabels, ...vertexMarks].join("");
  }

  async function numberFeatures(numberedFeatures, placeNumber) {
    const numbers = await mapInSeries(numberedFeatures, async (feature, index) => {
      await passCheckpoint();
      return placeNumber(project(await findLabelPoint(feature, passCheckpoint)), String(feature.number ?? index + 1));
    });
    return numbers.join("");
  }

  const [cells, plots] = partition(await mapInSeries(features, projectFeature), isSplitFeature);
  const isSingle = plots.length === 1;
  const largeCells = cells.filter(({ areaM2 }) => Math.sqrt(areaM2) / metersPerUnit >= MIN_NUMBERED_CELL_SIZE);
  const cellNumbers = isSingle ? await numberFeatures(largeCells, layout.placeLabel) : "";
  const plotLabels = isSingle
    ? await markVerticesAndEdges(plots[0])
    : await numberFeatures(plots.slice(0, MAX_PLOT_NUMBER_COUNT), layout.placeBadge);
  const { value, unit, lengthM } = chooseScaleBarLength(MAX_SCALE_BAR_FRACTION * width * metersPerUnit, lengthUnit);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${frame.height.toFixed(2)}">`,
    drawCells(cells, hasImagery),
    ...plots.map((plot) => drawPlot(plot, hasImagery)),
    cellNumbers,
    plotLabels,
    drawScaleBar(lengthM / metersPerUnit, `${localizer.formatNumber(value, 2)} ${localizer.getLengthUnitSymbol(unit)}`),
    drawNorthArrow(width, localizer.t("report.north")),
    "</svg>",
  ].join("");
}
