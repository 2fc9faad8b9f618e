import { buildScopeCondition } from "./scopeCondition";

/** Returns `{ id, hasSplit }` of every measurement in `scope`, by name. The split may be stale. */
export function listExportEntries(database, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return database.getAllAsync(
    `SELECT id, EXISTS (SELECT 1 FROM splits WHERE measurement_id = measurements.id) AS hasSplit
     FROM measurements WHERE ${sql} ORDER BY sort_key, created_at, id`,
    parameters,
  );
}
