/**
 * Returns `{ sql, parameters }`, the WHERE condition on the measurements table for a scope: `{ measurementIds }`,
 * `{ folderId }`, `{ projectId }`, or `{}` for the whole library.
 */
export function buildScopeCondition({ measurementIds, folderId, projectId }) {
  if (measurementIds) {
    return { sql: "measurements.id IN (SELECT value FROM json_each(?))", parameters: [JSON.stringify(measurementIds)] };
  }
  if (folderId) {
    return { sql: "measurements.folder_id = ?", parameters: [folderId] };
  }
  if (projectId) {
    return { sql: "measurements.folder_id IN (SELECT id FROM folders WHERE project_id = ?)", parameters: [projectId] };
  }
  return { sql: "TRUE", parameters: [] };
}
