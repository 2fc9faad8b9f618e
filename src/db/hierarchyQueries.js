// Projects and folders with their totals, which come from the columns that triggers maintain.

const ORDER_CLAUSES = { date: "changedAt DESC, sortKey", name: "sortKey", area: "areaM2 DESC, sortKey" };

const FOLDER_CHANGED_AT =
  "coalesce((SELECT max(updated_at) FROM measurements WHERE folder_id = folders.id), folders.created_at)";

const SELECT_FOLDERS = `
  SELECT folders.id, folders.name, folders.sort_key AS sortKey, project_id AS projectId, projects.name AS projectName,
    measurement_count AS measurementCount, total_area_mm2 / 1e6 AS areaM2, ${FOLDER_CHANGED_AT} AS changedAt
  FROM folders JOIN projects ON projects.id = project_id`;

const PROJECT_TOTAL_COLUMNS = `count(folders.id) AS folderCount, total(measurement_count) AS measurementCount,
  total(total_area_mm2) / 1e6 AS areaM2`;

const SELECT_PROJECTS = `
  SELECT projects.id, projects.name, projects.sort_key AS sortKey, ${PROJECT_TOTAL_COLUMNS},
    coalesce(max(${FOLDER_CHANGED_AT}), projects.created_at) AS changedAt
  FROM projects LEFT JOIN folders ON project_id = projects.id`;

export function getFolderSummary(database, id) {
  return database.getFirstAsync(`${SELECT_FOLDERS} WHERE folders.id = ?`, [id]);
}

export function listFolderSummaries(database, { projectId, sortOrder, limit, offset }) {
  return database.getAllAsync(
    `${SELECT_FOLDERS} WHERE project_id = ? ORDER BY ${ORDER_CLAUSES[sortOrder]}, folders.id LIMIT ? OFFSET ?`,
    [projectId, limit, offset],
  );
}

export function getProjectSummary(database, id) {
  return database.getFirstAsync(`${SELECT_PROJECTS} WHERE projects.id = ? GROUP BY projects.id`, [id]);
}

export function listProjectSummaries(database, { sortOrder, limit, offset }) {
  return database.getAllAsync(
    `${SELECT_PROJECTS} GROUP BY projects.id ORDER BY ${ORDER_CLAUSES[sortOrder]}, projects.id LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Returns `{ projectCount, folderCount, measurementCount, areaM2 }`. */
export function getLibrarySummary(database) {
  return database.getFirstAsync(
    `SELECT (SELECT count(*) FROM projects) AS projectCount, ${PROJECT_TOTAL_COLUMNS} FROM folders`,
    [],
  );
}

/** Returns one row for each folder, and one whose `folderId` is null for each project without folders, by name. */
export function listFolderPaths(database) {
  return database.getAllAsync(
    `SELECT projects.id AS projectId, projects.name AS projectName, folders.id AS folderId, folders.name AS folderName,
       measurement_count AS measurementCount
     FROM projects LEFT JOIN folders ON project_id = projects.id
     ORDER BY projects.sort_key, projects.id, folders.sort_key`,
    [],
  );
}
