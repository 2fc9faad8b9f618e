import { chunk, delay, range, shuffle } from "es-toolkit";
import { listRegions } from "../../db/offlineRegionRepository";
import { addRegionTiles, listRegionTilePaths } from "../../db/tileRepository";
import { AppError } from "../../utils/AppError";
import { createCheckpoint } from "../../utils/scheduling";
import { RESERVED_FREE_BYTES } from "../../utils/tiles/regionEstimate";
import { listRegionTiles } from "../../utils/tiles/regionTiles";
import { formatTilePath } from "../../utils/tiles/tileGrid";
import { MAX_CONCURRENT_REQUESTS } from "./tileClient";

const MAX_ATTEMPT_COUNT = 4;
const MAX_RETRY_AFTER_MS = 10 * 60_000;
const MAX_CONSECUTIVE_FAILURES = 8;
const TRANSIENT_ERROR_CODES = ["tile_unreachable", "tile_server_error", "tile_server_busy"];
const MAX_PENDING_SAVES = 200;
const ADOPTION_BATCH_SIZE = 1000;
const FREE_SPACE_CHECK_TILE_COUNT = 200;

/** Adds to the region the tiles that the cache or another region already holds, and lists the others. */
async function listMissingTiles(database, region, passCheckpoint) {
  const tiles = [];
  for (const batch of chunk(listRegionTiles(region), ADOPTION_BATCH_SIZE)) {
    const batchTiles = batch.map((tile) => ({ tile, path: formatTilePath(region.sourceId, tile) }));
    const paths = batchTiles.map(({ path }) => path);
    await database.runTransaction((transaction) => addRegionTiles(transaction, region.id, paths));
    tiles.push(...batchTiles);
    await passCheckpoint();
  }
  const storedPaths = new Set(await listRegionTilePaths(database, region.id));
  const missingTiles = tiles.filter(({ path }) => !storedPaths.has(path));
  // The first attempt goes from coarse to fine. A later one must not stop at the same run of broken tiles every time.
  return region.storedTileCount > 0 ? shuffle(missingTiles) : missingTiles;
}

/**
 * Stores every tile of `region` that its source has, and otherwise rejects with the first error. It settles only once
 * no request or write is running. `onProgress` receives `{ progress, bytes, isWaiting }`.
 */
export async function downloadRegion({ fileSystem, database, tiles, backoffMs }, region, { signal, onProgress }) {
  const passCheckpoint = createCheckpoint(signal);
  const pendingTiles = (await listMissingTiles(database, region, passCheckpoint)).reverse();
  const controller = new AbortController();
  const pendingSaves = new Set();
  let storedCount = region.tileCount - pendingTiles.length;
  let storedBytes = (await listRegions(database)).find(({ id }) => id === region.id).bytes;
  let absentCount = 0;
  let waitingCount = 0;
  let consecutiveFailureCount = 0;
  let tileError = null;
  let fatalError = null;

  function failDownload(error) {
    fatalError ??= error;
    controller.abort();
  }

  function reportProgress() {
    const progress = (storedCount + absentCount) / region.tileCount;
    onProgress({ progress, bytes: storedBytes, isWaiting: waitingCount > 0 });
  }

  async function waitBeforeRetry(delayMs) {
    waitingCount += 1;
    reportProgress();
    await delay(delayMs, { signal: controller.signal });
    waitingCount -= 1;
  }

  async function fetchWithRetries(tile) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await tiles.client.fetchTile(region.source, tile, controller.signal);
      } catch (error) {
        const retryAfterMs = error.details?.retryAfterMs ?? 0;
        const isTransient = TRANSIENT_ERROR_CODES.includes(error.code) && retryAfterMs <= MAX_RETRY_AFTER_MS;
        if (!isTransient || attempt === MAX_ATTEMPT_COUNT) {
          throw error;
        }
        await waitBeforeRetry(retryAfterMs + backoffMs * 2 ** (attempt - 1));
      }
    }
  }

  async function saveTile(path, bytes) {
    await tiles.storage.saveTile(path, bytes, { regionId: region.id });
    storedCount += 1;
    storedBytes += bytes.length;
    reportProgress();
  }

  /** One failed tile fails the region in the end, but only a run of them stops the others. */
  async function downloadTile({ tile, path }) {
    let bytes;
    try {
      bytes = await fetchWithRetries(tile);
    } catch (error) {
      tileError ??= error;
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
        throw error;
      }
      return;
    }
    consecutiveFailureCount = 0;
    if (bytes) {
      // The next request does not wait for the disk, unless the disk falls far behind.
      const saving = saveTile(path, bytes)
        .catch(failDownload)
        .finally(() => pendingSaves.delete(saving));
      pendingSaves.add(saving);
      if (pendingSaves.size >= MAX_PENDING_SAVES) {
        await saving;
      }
    } else {
      absentCount += 1;
      reportProgress();
    }
  }

  async function checkFreeSpace() {
    const freeBytes = await fileSystem.getFreeBytes();
    if (freeBytes < RESERVED_FREE_BYTES) {
      throw new AppError("disk_full", `freeBytes ${freeBytes} is below the reserve of ${RESERVED_FREE_BYTES}`);
    }
  }

  async function runWorker() {
    while (pendingTiles.length > 0 && !controller.signal.aborted) {
      const pendingTile = pendingTiles.pop();
      if (pendingTiles.length % FREE_SPACE_CHECK_TILE_COUNT === FREE_SPACE_CHECK_TILE_COUNT - 1) {
        await checkFreeSpace();
      }
      await passCheckpoint();
      await downloadTile(pendingTile);
    }
  }

  reportProgress();
  signal.addEventListener("abort", () => controller.abort());
  await Promise.all(range(MAX_CONCURRENT_REQUESTS).map(() => runWorker().catch(failDownload)));
  await Promise.all(pendingSaves);
  await passCheckpoint();
  if (fatalError || tileError) {
    throw fatalError ?? tileError;
  }
  if (storedCount === 0) {
    throw new AppError("region_no_imagery", `source has none of the region's ${region.tileCount} tiles`);
  }
}
