import { computeBounds } from "../utils/geometry/bounds";
import { createThumbnailPath } from "../utils/geometry/thumbnailPath";
import { mapInSeries } from "../utils/mapInSeries";
import { createCheckpoint } from "../utils/scheduling";
import { createSortKey, normalizeSearchText } from "../utils/textKeys";
import { buildScopeCondition } from "./scopeCondition";
import { decodeShape, encodeShape } from "./shapeEncoding";
import { upsertRows } from "./upsertRows";

const SELECT_RECORDS = `
  SELECT id, folder_id AS folderId, name, note, kind, color, area_m2 AS areaM2, perimeter_m AS perimeterM,
    roof_pitch_deg AS roofPitchDeg, accuracy_m AS accuracyM, source, created_at AS createdAt, updated_at AS updatedAt, rings
  FROM measurements JOIN measurement_shapes ON measurement_id = id`;

async function selectRecords(database, clauses, parameters, passCheckpoint = createCheckpoint()) {
  const rows = await database.getAllAsync(`${SELECT_RECORDS} ${clauses}`, parameters);
  await passCheckpoint();
  return mapInSeries(rows, async ({ rings, ...fields }) => ({
    ...fields,
    ...(await decodeShape(rings, passCheckpoint)),
  }));
}

function createAttributeColumns({ name, note, color, roofPitchDeg, updatedAt }) {
  return {
    name,
    note,
    color,
    roof_pitch_deg: roofPitchDeg,
    updated_at: updatedAt,
    sort_key: createSortKey(name),
    search_text: normalizeSearchText(`${name} ${note}`),
  };
}

export async function getMeasurement(database, id) {
  const [measurement = null] = await selectRecords(database, "WHERE id = ?", [id]);
  return measurement;
}

/** Returns the fields that can change without the shape, or null. */
export function getMeasurementAttributes(database, id) {
  return database.getFirstAsync(
    "SELECT name, note, color, roof_pitch_deg AS roofPitchDeg FROM measurements WHERE id = ?",
    [id],
  );
}

export function listMeasurementsInScope(database, scope, passCheckpoint) {
  const { sql, parameters } = buildScopeCondition(scope);
  return selectRecords(database, `WHERE ${sql} ORDER BY sort_key, created_at, id`, parameters, passCheckpoint);
}

/** Returns a page of whole records in the order of their IDs. */
export function listMeasurementRecords(database, { afterId = "", limit }, passCheckpoint) {
  return selectRecords(database, "WHERE id > ? ORDER BY id LIMIT ?", [afterId, limit], passCheckpoint);
}

/** Returns `{ id, updatedAt, shapeHash }` of every measurement. */
export function listMeasurementVersions(database) {
  return database.getAllAsync("SELECT id, updated_at AS updatedAt, shape_hash AS shapeHash FROM measurements", []);
}

async function convertRecordToRows(measurement, passCheckpoint) {
  const { text, hash } = await encodeShape(measurement, passCheckpoint);
  const bounds = computeBounds(measurement.points);
  const measurementRow = {
    id: measurement.id,
    folder_id: measurement.folderId,
    kind: measurement.kind,
    area_m2: measurement.areaM2,
    perimeter_m: measurement.perimeterM,
    accuracy_m: measurement.accuracyM,
    source: measurement.source,
    created_at: measurement.createdAt,
    shape_hash: hash,
    thumbnail_path: createThumbnailPath(measurement, bounds),
    ...bounds,
    ...createAttributeColumns(measurement),
  };
  await passCheckpoint();
  return { measurementRow, shapeRow: { measurement_id: measurement.id, rings: text } };
}

/** Inserts or overwrites whole records, and derives the columns that lists need. */
export async function upsertMeasurements(transaction, measurements, passCheckpoint = createCheckpoint()) {
  const measurementRows = [];
  const shapeRows = [];
  for (const measurement of measurements) {
    const { measurementRow, shapeRow } = await convertRecordToRows(measurement, passCheckpoint);
    measurementRows.push(measurementRow);
    shapeRows.push(shapeRow);
  }
  await upsertRows(transaction, "measurements", measurementRows);
  await upsertRows(transaction, "measurement_shapes", shapeRows);
}

/** `attributes` holds every field of `getMeasurementAttributes`, and `updatedAt`. */
export function updateMeasurementAttributes(transaction, id, attributes) {
  const columns = createAttributeColumns(attributes);
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  return transaction.runAsync(`UPDATE measurements SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
}

export function moveMeasurements(transaction, measurementIds, { folderId, updatedAt }) {
  const { sql, parameters } = buildScopeCondition({ measurementIds });
  return transaction.runAsync(`UPDATE measurements SET folder_id = ?, updated_at = ? WHERE folder_id <> ? AND ${sql}`, [
    folderId,
    updatedAt,
    folderId,
    ...parameters,
  ]);
}

export function deleteMeasurements(transaction, measurementIds) {
  const { sql, parameters } = buildScopeCondition({ measurementIds });
  return transaction.runAsync(`DELETE FROM measurements WHERE ${sql}`, parameters);
}
