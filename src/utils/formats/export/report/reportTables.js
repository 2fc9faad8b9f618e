import { chunk } from "es-toolkit";
import { listRings } from "../../../geometry/ring";
import { listCutEnds } from "../../../geometry/split/splitLabelLayout";
import { mapInSeries } from "../../../mapInSeries";
import { formatVertexNumber, measureOutgoingEdge } from "../features";
import { renderCaption, renderRow, renderTable } from "./reportBlocks";
import { computeSurfaceArea, hasRoofPitch } from "./reportFacts";

const COORDINATE_DECIMAL_PLACES = 9;
const BEARING_DECIMAL_PLACES = 2;
const CELLS_PER_ROW = 3;

/** Returns the functions that render each table. `mapPoints` is an export task's. */
export function createReportTables({ localizer, coordFormat, mapPoints }) {
  const { t, formatArea, formatBearing, formatCoordinate, formatLength, formatNumber, formatPreciseLength } = localizer;
  const hasSecondFormat = coordFormat !== "decimal";
  const coordinateColumns = [
    { title: t("report.latitude") },
    { title: t("report.longitude") },
    ...(hasSecondFormat ? [{ title: t(`report.coordinateFormats.${coordFormat}`) }] : []),
  ];
  const areaColumns = [{ title: t("common.area") }, { title: t("report.squareMeters") }];

  function listCoordinateCells(point) {
    const degrees = [point.lat, point.lng].map((value) => value.toFixed(COORDINATE_DECIMAL_PLACES));
    return hasSecondFormat ? [...degrees, formatCoordinate(point)] : degrees;
  }

  const listAreaCells = (areaM2) => [formatArea(areaM2), localizer.formatFixed(areaM2, 2)];

  function renderSummaryTable(measurements) {
    const hasSlopedColumn = measurements.some(hasRoofPitch);
    const columns = [
      { title: t("report.number"), className: "number" },
      { title: t("common.name"), className: "name" },
      ...areaColumns,
      ...(hasSlopedColumn ? [{ title: t("report.slopedArea") }] : []),
      { title: t("report.perimeterOrLength") },
      { title: t("common.points") },
    ];
    const rowsHtml = measurements.map((measurement, index) => {
      const { name, kind, points, areaM2, perimeterM } = measurement;
      const slopedCells = hasSlopedColumn ? [formatArea(computeSurfaceArea(measurement))] : [];
      const areaCells = [...listAreaCells(areaM2), ...slopedCells].map((text) => (kind === "line" ? "–" : text));
      const cells = [String(index + 1), name, ...areaCells, formatLength(perimeterM), formatNumber(points.length)];
      return renderRow(columns, cells);
    });
    return renderTable(renderCaption(t("report.summary")), columns, rowsHtml);
  }

  async function renderVertexTables(measurement) {
    const columns = [
      { title: t("report.point"), className: "number" },
      ...coordinateColumns,
      { title: t("report.nextPoint") },
      { title: t("common.length") },
      { title: t("report.bearing") },
    ];
    const tablesHtml = await mapInSeries(listRings(measurement), async (ring, ringIndex) => {
      const rowsHtml = await mapPoints(ring, (point, index) => {
        const edge = measureOutgoingEdge(ring, index, measurement.kind);
        const edgeCells = edge && [
          formatVertexNumber(ringIndex, (index + 1) % ring.length),
          formatPreciseLength(edge.lengthM),
          formatBearing(edge.bearingDeg, BEARING_DECIMAL_PLACES),
        ];
        const cells = [formatVertexNumber(ringIndex, index), ...listCoordinateCells(point), ...(edgeCells ?? [])];
        return renderRow(columns, cells);
      });
      const caption = ringIndex === 0 ? t("report.coordinates") : t("report.holeCoordinates", { number: ringIndex });
      return renderTable(renderCaption(caption, measurement.name), columns, rowsHtml);
    });
    return tablesHtml.join("");
  }

  async function renderGridTable({ name, split: { parameters, cells } }) {
    const cellColumns = [{ title: t("report.cell"), className: "number" }, ...areaColumns];
    const columns = cells.slice(0, CELLS_PER_ROW).flatMap(() => cellColumns);
    const listCellTexts = ({ index, areaM2 }) => [String(index + 1), ...listAreaCells(areaM2)];
    const rowsHtml = await mapPoints(chunk(cells, CELLS_PER_ROW), (row) =>
      renderRow(columns, row.flatMap(listCellTexts)),
    );
    const caption = t("report.grid", {
      size: `${formatNumber(parameters.cellSizeM, 2)} ${localizer.getLengthUnitSymbol("m")}`,
      angle: `${formatNumber(parameters.rotationDeg, 1)}°`,
    });
    return renderTable(renderCaption(caption, name), columns, rowsHtml);
  }

  function renderShareTable({ name, areaM2: totalAreaM2, split: { cells } }) {
    const columns = [{ title: t("report.share"), className: "number" }, ...areaColumns, { title: "%" }];
    const rowsHtml = cells.map(({ index, areaM2 }) =>
      renderRow(columns, [String(index + 1), ...listAreaCells(areaM2), formatNumber((100 * areaM2) / totalAreaM2, 2)]),
    );
    return renderTable(renderCaption(t("report.shares"), name), columns, rowsHtml);
  }

  function renderCutTable({ name, split: { cuts } }) {
    const columns = [
      { title: t("report.betweenShares"), className: "number" },
      { title: t("report.point"), className: "text" },
      ...coordinateColumns,
      { title: t("common.length") },
    ];
    const rowsHtml = cuts.flatMap((cut) => {
      const [startCells, endCells] = listCutEnds(cut).map((end) => [end.name, ...listCoordinateCells(end.point)]);
      const shareNumbers = `${cut.shareIndex + 1} | ${cut.shareIndex + 2}`;
      return [
        renderRow(columns, [shareNumbers, ...startCells, formatPreciseLength(cut.lengthM)]),
        renderRow(columns, ["", ...endCells]),
      ];
    });
    return renderTable(renderCaption(t("report.cuts"), name), columns, rowsHtml);
  }

  async function renderSplitTables(measurement) {
    if (!measurement.split) {
      return "";
    }
    return measurement.split.kind === "grid"
      ? renderGridTable(measurement)
      : renderShareTable(measurement) + renderCutTable(measurement);
  }

  return { renderSummaryTable, renderVertexTables, renderSplitTables };
}
