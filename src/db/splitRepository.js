function parseSplitRow(row) {
  return {
    id: row.id,
    measurementId: row.measurement_id,
    kind: row.kind,
    shapeHash: row.shape_hash,
    updatedAt: row.updated_at,
    parameters: JSON.parse(row.parameters),
    cells: JSON.parse(row.cells),
    cuts: JSON.parse(row.cuts),
  };
}

/** Resolves with the stored split, which can belong to an earlier shape of the measurement, or with null. */
export async function findSplit(database, measurementId) {
  const row = await database.getFirstAsync("SELECT * FROM splits WHERE measurement_id = ?", [measurementId]);
  return row && parseSplitRow(row);
}

/** Resolves with the split of the measurement's current shape, or with null. */
export async function findCurrentSplit(database, measurementId) {
  const row = await database.getFirstAsync(
    `SELECT splits.* FROM splits JOIN measurements ON measurements.id = splits.measurement_id
     WHERE measurement_id = ? AND measurements.shape_hash = splits.shape_hash AND measurements.kind = 'area'`,
    [measurementId],
  );
  return row && parseSplitRow(row);
}

/** Lists whole records in the order of `measurementId`. The next page starts after the last record's. */
export async function listSplitRecords(database, { afterMeasurementId = "", limit }) {
  const rows = await database.getAllAsync(
    "SELECT * FROM splits WHERE measurement_id > ? ORDER BY measurement_id LIMIT ?",
    [afterMeasurementId, limit],
  );
  return rows.map(parseSplitRow);
}

/** Inserts a whole record, in place of any split that its measurement has. */
export async function upsertSplit(transaction, split) {
  await transaction.runAsync(
    `INSERT OR REPLACE INTO splits (measurement_id, id, kind, shape_hash, updated_at, parameters, cuts, cells)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      split.measurementId,
      split.id,
      split.kind,
      split.shapeHash,
      split.updatedAt,
      JSON.stringify(split.parameters),
      JSON.stringify(split.cuts),
      JSON.stringify(split.cells),
    ],
  );
}

export async function deleteSplit(transaction, measurementId) {
  await transaction.runAsync("DELETE FROM splits WHERE measurement_id = ?", [measurementId]);
}
