import { countRegionTiles } from "../utils/tiles/regionTiles";
import { computeSourceId } from "../utils/tiles/tileSources";

const RECORD_COLUMNS = `id, name, source_json AS sourceJson, center_lat AS centerLat, center_lng AS centerLng,
  radius_km AS radiusKm, min_zoom AS minZoom, max_zoom AS maxZoom, created_at AS createdAt`;

function parseRecord({ sourceJson, ...columns }) {
  return { ...columns, source: JSON.parse(sourceJson) };
}

/** Returns what defines each region, without the state of its download, oldest first. */
export async function listRegionRecords(database) {
  const rows = await database.getAllAsync(`SELECT ${RECORD_COLUMNS} FROM offline_regions ORDER BY created_at, id`, []);
  return rows.map(parseRecord);
}

/** Returns each region with the state of its download, oldest first. */
export async function listRegions(database) {
  const rows = await database.getAllAsync(
    `SELECT ${RECORD_COLUMNS}, tile_count AS tileCount, stored_tile_count AS storedTileCount, byte_count AS bytes,
       status, error_code AS errorCode
     FROM offline_regions ORDER BY created_at, id`,
    [],
  );
  return rows.map(parseRecord).map((region) => ({
    ...region,
    sourceId: computeSourceId(region.source),
    progress: region.status === "done" ? 1 : region.storedTileCount / region.tileCount,
  }));
}

/** Inserts a region that has no tiles and waits for the user to download it. An existing region keeps its tiles. */
export function insertRegionIfMissing(transaction, record) {
  const { id, name, source, centerLat, centerLng, radiusKm, minZoom, maxZoom, createdAt } = record;
  const tileCount = countRegionTiles(record);
  return transaction.runAsync(
    `INSERT INTO offline_regions
       (id, name, source_json, center_lat, center_lng, radius_km, min_zoom, max_zoom, tile_count, created_at, status)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 'cancelled') ON CONFLICT (id) DO NOTHING`,
    [id, name, JSON.stringify(source), centerLat, centerLng, radiusKm, minZoom, maxZoom, tileCount, createdAt],
  );
}

export function updateRegionStatus(transaction, id, status, errorCode = null) {
  return transaction.runAsync("UPDATE offline_regions SET status = ?, error_code = ? WHERE id = ?", [
    status,
    errorCode,
    id,
  ]);
}

export function deleteRegion(transaction, id) {
  return transaction.runAsync("DELETE FROM offline_regions WHERE id = ?", [id]);
}

/** The tiles of the deleted regions become part of the viewed cache. */
export function deleteRegionsExcept(transaction, retainedIds) {
  return transaction.runAsync("DELETE FROM offline_regions WHERE id NOT IN (SELECT value FROM json_each(?))", [
    JSON.stringify(retainedIds),
  ]);
}
