import { createSortKey } from "../utils/textKeys";
import { upsertRows } from "./upsertRows";

const RECORD_COLUMNS = "id, name, created_at AS createdAt, updated_at AS updatedAt";

export function getProject(database, id) {
  return database.getFirstAsync(`SELECT ${RECORD_COLUMNS} FROM projects WHERE id = ?`, [id]);
}

export function listProjectRecords(database) {
  return database.getAllAsync(`SELECT ${RECORD_COLUMNS} FROM projects ORDER BY id`, []);
}

export function upsertProjects(transaction, projects) {
  const rows = projects.map(({ id, name, createdAt, updatedAt }) => ({
    id,
    name,
    sort_key: createSortKey(name),
    created_at: createdAt,
    updated_at: updatedAt,
  }));
  return upsertRows(transaction, "projects", rows);
}

export function deleteProject(transaction, id) {
  return transaction.runAsync("DELETE FROM projects WHERE id = ?", [id]);
}

/** Empties the library: every other library table cascades from this one. */
export function deleteAllProjects(transaction) {
  return transaction.runAsync("DELETE FROM projects", []);
}
