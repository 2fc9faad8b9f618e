import Papa from "papaparse";
import { formatCoordinate } from "../../coordinates/formatCoordinate";
import { convertToUtm } from "../../coordinates/utm";
import { listRings } from "../../geometry/ring";
import { mapInSeries } from "../../mapInSeries";
import { createAttributes } from "./attributes";
import { startExportTask } from "./exportTask";
import { measureOutgoingEdge } from "./features";
import { formatDegrees } from "./planarGeometry";

// Without a byte order mark, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";
const UNPARSE_OPTIONS = {
  // A spreadsheet would run text that starts with one of these as a formula.
  escapeFormulae: /^\s*[=+\-@\t\r＝＋－＠]/,
  // A quoted name stays one cell in a spreadsheet that splits lines at semicolons.
  quotes: [true],
};

const VERTEX_COLUMNS = ["name", "kind", "polygon", "hole", "point", "latitude", "longitude"];
const EDGE_COLUMNS = ["edge_length_m", "edge_bearing_deg"];
const ATTRIBUTE_COLUMNS = [
  "area_m2",
  "area_text",
  "area_compound",
  "gross_area_m2",
  "excluded_area_m2",
  "perim_m",
  "length_m",
  "roof_pitch_deg",
  "sloped_area_m2",
  "gps_accuracy_m",
];
const EMPTY_ATTRIBUTE_CELLS = ",".repeat(ATTRIBUTE_COLUMNS.length - 1);

function listUtmValues(point) {
  const utm = convertToUtm(point);
  return utm ? [`${utm.zone}${utm.hemisphere}`, utm.eastingM.toFixed(3), utm.northingM.toFixed(3)] : [null, null, null];
}

/** The columns that each coordinate format adds to latitude and longitude. */
const COORDINATE_COLUMNS = {
  decimal: { names: [], listValues: () => [] },
  dms: { names: ["coordinate_dms"], listValues: (point) => [formatCoordinate(point, "dms")] },
  utm: { names: ["utm_zone", "utm_easting_m", "utm_northing_m"], listValues: listUtmValues },
};

const formatCells = (values) => Papa.unparse([values], UNPARSE_OPTIONS);

/**
 * Resolves with a table of one row for each vertex. A feature's figures are in its first row only, so that a column's
 * sum is the total. `options` is `{ coordFormat, localizer, signal, onProgress }`.
 */
export async function serializeCsv(measurements, options = {}) {
  const { features, joinPoints, passCheckpoint } = await startExportTask(measurements, options);
  const coordinateColumns = COORDINATE_COLUMNS[options.coordFormat ?? "decimal"];

  // Only the cells that can hold text go through the CSV library, once for each feature.
  async function serializeFeature(feature) {
    const attributes = await createAttributes(feature, options.localizer, passCheckpoint);
    const identityCells = formatCells([feature.name, feature.kind]);
    const attributeCells = formatCells(ATTRIBUTE_COLUMNS.map((column) => attributes[column]));

    function formatRow(ring, polygonIndex, ringIndex, pointIndex) {
      const point = ring[pointIndex];
      const edge = measureOutgoingEdge(ring, pointIndex, feature.kind);
      const isFirstRow = polygonIndex === 0 && ringIndex === 0 && pointIndex === 0;
      return [
        identityCells,
        polygonIndex + 1,
        ringIndex || null,
        pointIndex + 1,
        formatDegrees(point.lat),
        formatDegrees(point.lng),
        ...coordinateColumns.listValues(point),
        edge?.lengthM.toFixed(3),
        edge && (Number(edge.bearingDeg.toFixed(4)) % 360).toFixed(4),
        isFirstRow ? attributeCells : EMPTY_ATTRIBUTE_CELLS,
      ].join(",");
    }

    return mapInSeries(feature.shapes, (shape, polygonIndex) =>
      mapInSeries(listRings(shape), (ring, ringIndex) =>
        joinPoints(ring, (_point, pointIndex) => formatRow(ring, polygonIndex, ringIndex, pointIndex), LINE_BREAK),
      ),
    );
  }

  const ringTexts = (await mapInSeries(features, serializeFeature)).flat(2);
  const header = [...VERTEX_COLUMNS, ...coordinateColumns.names, ...EDGE_COLUMNS, ...ATTRIBUTE_COLUMNS].join(",");
  return [BYTE_ORDER_MARK + header, ...ringTexts, ""].join(LINE_BREAK);
}
