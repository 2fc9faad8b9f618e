import { buildScopeCondition } from "./scopeCondition";
import { upsertRows } from "./upsertRows";

const RECORD_COLUMNS =
  "photos.id, measurement_id AS measurementId, local_uri AS localUri, width, height, taken_at AS takenAt";

export function getPhoto(database, id) {
  return database.getFirstAsync(`SELECT ${RECORD_COLUMNS} FROM photos WHERE id = ?`, [id]);
}

export function listPhotoRecords(database) {
  return database.getAllAsync(`SELECT ${RECORD_COLUMNS} FROM photos ORDER BY id`, []);
}

/** Returns the photos of the measurements in `scope`, oldest first. */
export function listPhotosInScope(database, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return database.getAllAsync(
    `SELECT ${RECORD_COLUMNS} FROM photos JOIN measurements ON measurements.id = measurement_id
     WHERE ${sql} ORDER BY taken_at, photos.id`,
    parameters,
  );
}

export function upsertPhotos(transaction, photos) {
  const rows = photos.map(({ id, measurementId, localUri, width, height, takenAt }) => ({
    id,
    measurement_id: measurementId,
    local_uri: localUri,
    width,
    height,
    taken_at: takenAt,
  }));
  return upsertRows(transaction, "photos", rows);
}

export function deletePhoto(transaction, id) {
  return transaction.runAsync("DELETE FROM photos WHERE id = ?", [id]);
}
