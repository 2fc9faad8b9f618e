import { createSortKey } from "../utils/textKeys";
import { upsertRows } from "./upsertRows";

const RECORD_COLUMNS = "id, project_id AS projectId, name, created_at AS createdAt, updated_at AS updatedAt";

export function getFolder(database, id) {
  return database.getFirstAsync(`SELECT ${RECORD_COLUMNS} FROM folders WHERE id = ?`, [id]);
}

export function listFolderRecords(database) {
  return database.getAllAsync(`SELECT ${RECORD_COLUMNS} FROM folders ORDER BY id`, []);
}

export function upsertFolders(transaction, folders) {
  const rows = folders.map(({ id, projectId, name, createdAt, updatedAt }) => ({
    id,
    project_id: projectId,
    name,
    sort_key: createSortKey(name),
    created_at: createdAt,
    updated_at: updatedAt,
  }));
  return upsertRows(transaction, "folders", rows);
}

export function deleteFolder(transaction, id) {
  return transaction.runAsync("DELETE FROM folders WHERE id = ?", [id]);
}
