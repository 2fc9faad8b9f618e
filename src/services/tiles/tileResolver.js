import { memoize, range } from "es-toolkit";
import pLimit from "p-limit";
import { getErrorCode } from "../../utils/tiles/errorCodes";
import { computeCropRectangle, findAncestor, formatTilePath, TILE_SIZE_PX } from "../../utils/tiles/tileGrid";
import { detectImageFormat } from "../../utils/tiles/tileImage";
import { MAX_CONCURRENT_REQUESTS } from "./tileClient";
import { isImprovement } from "./tileStorage";

// Past this many levels a tile would be less than one pixel of its ancestor.
const MAX_TOTAL_SCALE_LEVELS = 8;
const MAX_REMEMBERED_ABSENT_TILES = 10_000;
const SLOW_NETWORK_MS = 1500;

/** Lists the tile and the ancestors that may stand in for it, nearest first, among those that the source can have. */
function listCandidates(tile, { source, maxScaleLevels }) {
  const deepestZoom = Math.min(tile.z, source.maxZoom);
  const coarsestZoom = Math.max(0, deepestZoom - maxScaleLevels, tile.z - MAX_TOTAL_SCALE_LEVELS);
  return range(deepestZoom, coarsestZoom - 1, -1).map((z) => findAncestor(tile, z));
}

/** Makes tiles exist as files: from storage, else from the network, else cropped from the nearest ancestor. */
export function createTileResolver({ platform: { fileSystem, imageManipulator }, storage, client }) {
  // One limit for each source, so that a server that hangs delays no other.
  const getRequestLimit = memoize(() => pLimit(MAX_CONCURRENT_REQUESTS));
  const limitCrops = pLimit(2);
  const runningFetches = new Map();
  const absentPaths = new Set();

  async function fetchAndSaveTile(source, tile, path) {
    if (!isImprovement(null, (await storage.findTiles([path])).get(path))) {
      return true;
    }
    const bytes = await client.fetchTile(source, tile);
    if (bytes) {
      await storage.saveTile(path, bytes);
      return true;
    }
    if (absentPaths.size >= MAX_REMEMBERED_ABSENT_TILES) {
      absentPaths.clear();
    }
    absentPaths.add(path);
    return false;
  }

  /** A request outlives the viewport that started it, because the next viewport usually needs the same tile. */
  function joinFetch(source, tile, path) {
    if (!runningFetches.has(path)) {
      const fetching = fetchAndSaveTile(source, tile, path).finally(() => runningFetches.delete(path));
      runningFetches.set(path, fetching);
    }
    return runningFetches.get(path);
  }

  async function deriveTile(path, tile, ancestor) {
    const { uri } = await imageManipulator.cropImage({
      uri: storage.getUri(ancestor.path),
      rectangle: computeCropRectangle(tile, ancestor.z),
      size: TILE_SIZE_PX,
      // Only a JPEG is sure to have no transparency.
      format: ancestor.format === "jpeg" ? "jpeg" : "png",
    });
    try {
      await storage.saveTile(path, await fileSystem.readBytes(uri), { derivedFromZoom: ancestor.z });
    } finally {
      await fileSystem.deleteEntry(uri);
    }
  }

  /**
   * Resolves `tiles`, in their order, for one entry of a tile stack, and calls `onTileSaved` for each new file.
   * It resolves with `{ isAvailable(tile), errorCode }`, and starts no more work once `signal` is aborted.
   */
  return async function resolveTiles(entry, tiles, { signal, onTileSaved }) {
    const { source, sourceId } = entry;
    const getPath = (tile) => formatTilePath(sourceId, tile);
    const candidateLists = tiles.map((tile) => listCandidates(tile, entry));
    const storedTiles = await storage.lookUpTiles([...new Set([...tiles, ...candidateLists.flat()].map(getPath))]);
    const readFormat = memoize(async (path) => detectImageFormat(await fileSystem.readBytes(storage.getUri(path))));
    const errorCodes = [];
    const recordError = (error) => void errorCodes.push(getErrorCode(error));

    function recordTile(path, derivedFromZoom) {
      if (isImprovement(derivedFromZoom, storedTiles.get(path))) {
        storedTiles.set(path, { derivedFromZoom });
      }
      onTileSaved(sourceId);
    }

    async function fetchCandidate(candidate) {
      const path = getPath(candidate);
      // A whole round of failed requests means that the rest would fail too.
      const isWorthSending = !signal.aborted && errorCodes.length < MAX_CONCURRENT_REQUESTS && !absentPaths.has(path);
      if (isWorthSending && (await joinFetch(source, candidate, path).catch(recordError))) {
        recordTile(path, null);
      }
    }
    const fetchOnce = memoize((candidate) => getRequestLimit(sourceId)(fetchCandidate, candidate), {
      getCacheKey: getPath,
    });

    async function scaleAncestor(tile, ancestor) {
      const [path, ancestorPath] = [getPath(tile), getPath(ancestor)];
      if (!signal.aborted && isImprovement(ancestor.z, storedTiles.get(path))) {
        await deriveTile(path, tile, { path: ancestorPath, z: ancestor.z, format: await readFormat(ancestorPath) });
        recordTile(path, ancestor.z);
      }
    }

    async function resolveTile(tile, candidates, canFetch) {
      const isReal = (candidate) => storedTiles.get(getPath(candidate))?.derivedFromZoom === null;
      for (const candidate of candidates) {
        if (canFetch && !isReal(candidate)) {
          await fetchOnce(candidate);
        }
        if (isReal(candidate)) {
          return limitCrops(scaleAncestor, tile, candidate).catch(recordError);
        }
      }
    }

    const resolveAll = (canFetch) =>
      Promise.all(tiles.map((tile, index) => resolveTile(tile, candidateLists[index], canFetch)));

    // With one bar of signal a request takes until its timeout to fail, so stored ancestors fill in meanwhile.
    const fallbackTimer = entry.canFetch ? setTimeout(() => resolveAll(false), SLOW_NETWORK_MS) : undefined;
    await resolveAll(entry.canFetch);
    clearTimeout(fallbackTimer);
    return { isAvailable: (tile) => storedTiles.has(getPath(tile)), errorCode: errorCodes[0] ?? null };
  };
}
