// Lists of paths are bound as one JSON array, so that a batch is a single native call.
const IN_PATHS = "IN (SELECT value FROM json_each(?))";

const SIZE_SAMPLE_COUNT = 500;

/** Returns `{ path, derivedFromZoom }` of those `paths` that are stored. `derivedFromZoom` is null for a real tile. */
export function findTiles(database, paths) {
  return database.getAllAsync(`SELECT path, derived_from_zoom AS derivedFromZoom FROM tiles WHERE path ${IN_PATHS}`, [
    JSON.stringify(paths),
  ]);
}

export function updateLastUse(transaction, paths, timeMs) {
  return transaction.runAsync(`UPDATE tiles SET last_used_ms = ? WHERE path ${IN_PATHS}`, [
    timeMs,
    JSON.stringify(paths),
  ]);
}

export function upsertTiles(transaction, tiles, timeMs) {
  const rows = tiles.map(({ path, byteCount, derivedFromZoom }) => [path, byteCount, derivedFromZoom]);
  return transaction.runAsync(
    `INSERT INTO tiles (path, byte_count, derived_from_zoom, last_used_ms)
     SELECT value ->> 0, value ->> 1, value ->> 2, ? FROM json_each(?) WHERE true
     ON CONFLICT (path) DO UPDATE SET byte_count = excluded.byte_count,
       derived_from_zoom = excluded.derived_from_zoom, last_used_ms = excluded.last_used_ms`,
    [timeMs, JSON.stringify(rows)],
  );
}

/** Makes the region reference those `paths` that hold a real tile, which exempts them from eviction. */
export function addRegionTiles(transaction, regionId, paths) {
  return transaction.runAsync(
    `INSERT OR IGNORE INTO region_tiles (region_id, path)
     SELECT ?, path FROM tiles WHERE path ${IN_PATHS} AND derived_from_zoom IS NULL`,
    [regionId, JSON.stringify(paths)],
  );
}

export async function listRegionTilePaths(database, regionId) {
  const { pathsJson } = await database.getFirstAsync(
    "SELECT json_group_array(path) AS pathsJson FROM region_tiles WHERE region_id = ?",
    [regionId],
  );
  return JSON.parse(pathsJson);
}

export async function getCacheByteCount(database) {
  return (await database.getFirstAsync("SELECT byte_count AS byteCount FROM tile_cache", [])).byteCount;
}

/** Returns the paths of the least recently used cached tiles that add up to `byteCount`, but at most `limit`. */
export async function listEvictablePaths(database, byteCount, limit) {
  const rows = await database.getAllAsync(
    `SELECT path FROM (
       SELECT path, sum(byte_count) OVER (ORDER BY last_used_ms, path) - byte_count AS older_byte_count
       FROM (SELECT path, byte_count, last_used_ms FROM tiles WHERE region_count = 0 ORDER BY last_used_ms LIMIT ?)
     ) WHERE older_byte_count < ?`,
    [limit, byteCount],
  );
  return rows.map(({ path }) => path);
}

/** Deletes those `paths` that no region references, and returns them. The unary plus keeps SQLite on the primary key. */
export async function deleteUnreferencedTiles(transaction, paths) {
  const rows = await transaction.getAllAsync(
    `DELETE FROM tiles WHERE path ${IN_PATHS} AND +region_count = 0 RETURNING path`,
    [JSON.stringify(paths)],
  );
  return rows.map(({ path }) => path);
}

export async function hasSourceTiles(database, sourceId) {
  // "0" is the character after "/", so this range is the source's part of the primary key.
  const range = [`${sourceId}/`, `${sourceId}0`];
  return (await database.getFirstAsync("SELECT 1 FROM tiles WHERE path > ? AND path < ? LIMIT 1", range)) !== null;
}

/** Returns `{ sampleCount, averageBytes }` of some of the source's real tiles of zoom 10 to 19, the deepest first. */
export function sampleTileSizes(database, sourceId) {
  return database.getFirstAsync(
    `SELECT count(*) AS sampleCount, avg(byte_count) AS averageBytes FROM (
       SELECT byte_count FROM tiles WHERE path > ? AND path < ?
         AND derived_from_zoom IS NULL ORDER BY path DESC LIMIT ${SIZE_SAMPLE_COUNT})`,
    [`${sourceId}/10`, `${sourceId}/2`],
  );
}
