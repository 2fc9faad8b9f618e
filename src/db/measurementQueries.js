// Queries for lists and totals. None of them reads coordinates.
import { computeBoundsCenter } from "../utils/geometry/bounds";
import { splitSearchTerms } from "../utils/textKeys";
import { buildScopeCondition } from "./scopeCondition";

// Each order matches an index of the measurements table.
const ORDER_CLAUSES = {
  date: "measurements.updated_at DESC, measurements.sort_key",
  name: "measurements.sort_key",
  area: "area_m2 DESC, perimeter_m DESC",
};

function buildFilterCondition({ scope, searchText = "" }) {
  const { sql, parameters } = buildScopeCondition(scope);
  const terms = splitSearchTerms(searchText);
  // instr has no wildcard characters, unlike LIKE.
  const conditions = [sql, ...terms.map(() => "instr(search_text, ?)")];
  return { sql: conditions.join(" AND "), parameters: [...parameters, ...terms] };
}

/** Returns a page of the measurements in `scope` whose name or note contains every word of `searchText`. */
export function listMeasurementSummaries(database, { scope, searchText, sortOrder, limit, offset }) {
  const { sql, parameters } = buildFilterCondition({ scope, searchText });
  // CROSS JOIN keeps measurements as the outer loop, so that the scan follows the order's index and stops at the limit.
  return database.getAllAsync(
    `SELECT measurements.id, measurements.name, kind, color, area_m2 AS areaM2, perimeter_m AS perimeterM,
       thumbnail_path AS thumbnailPath, measurements.updated_at AS updatedAt,
       folder_id AS folderId, folders.name AS folderName, projects.name AS projectName,
       (SELECT count(*) FROM photos WHERE measurement_id = measurements.id) AS photoCount
     FROM measurements
       CROSS JOIN folders ON folders.id = folder_id
       CROSS JOIN projects ON projects.id = project_id
     WHERE ${sql} ORDER BY ${ORDER_CLAUSES[sortOrder]} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** Returns the IDs of every measurement that `listMeasurementSummaries` pages through. */
export async function listMeasurementIds(database, { scope, searchText }) {
  const { sql, parameters } = buildFilterCondition({ scope, searchText });
  const rows = await database.getAllAsync(`SELECT id FROM measurements WHERE ${sql}`, parameters);
  return rows.map(({ id }) => id);
}

/** Returns the IDs of at most `limit` measurements whose bounding box overlaps `bounds`, nearest to its center first. */
export async function listMeasurementIdsInBounds(database, { scope, bounds, limit }) {
  const { sql, parameters } = buildScopeCondition(scope);
  const { south, west, north, east } = bounds;
  const center = computeBoundsCenter(bounds);
  // Either box may extend past the antimeridian, so the longitudes are also compared one turn to each side.
  const rows = await database.getAllAsync(
    `WITH turns (offset_deg) AS (VALUES (-360), (0), (360))
     SELECT id FROM measurements
     WHERE ${sql} AND south <= ? AND north >= ?
       AND EXISTS (SELECT 1 FROM turns WHERE west + offset_deg <= ? AND east + offset_deg >= ?)
     ORDER BY abs((south + north) / 2 - ?) + 180 - abs(abs((west + east) / 2 - ?) - 180), id LIMIT ?`,
    [...parameters, north, south, east, west, center.lat, center.lng, limit],
  );
  return rows.map(({ id }) => id);
}

export function listMeasurementBounds(database, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return database.getAllAsync(`SELECT south, west, north, east FROM measurements WHERE ${sql}`, parameters);
}

/** Returns `{ measurementCount, areaM2, photoCount }` by scanning the scope. */
export function computeScopeTotals(database, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return database.getFirstAsync(
    `SELECT count(*) AS measurementCount, total(area_m2) AS areaM2,
       total((SELECT count(*) FROM photos WHERE measurement_id = measurements.id)) AS photoCount
     FROM measurements WHERE ${sql}`,
    parameters,
  );
}
