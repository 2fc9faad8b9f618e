import { chunk, delay, groupBy, noop } from "es-toolkit";
import pLimit from "p-limit";
import * as tileRepository from "../../db/tileRepository";
import { createCheckpoint } from "../../utils/scheduling";
import { createPlaceholderTileBytes } from "../../utils/tiles/placeholderTile";

const DELETION_BATCH_SIZE = 100;
const DOWNLOAD_BATCH_MS = 100;
const PLACEHOLDER_FILE_NAME = "placeholder.png";
const STAGING_DIRECTORY_NAME = "staging";

/** A real tile replaces a derived one, and a derived tile one from a coarser ancestor. Nothing replaces a real tile. */
export function isImprovement(derivedFromZoom, storedTile) {
  return !storedTile || (derivedFromZoom ?? Infinity) > (storedTile.derivedFromZoom ?? Infinity);
}

/**
 * Keeps the tile files and their rows in step. A file is complete and in place before its row exists, and is deleted
 * after its row. One queue orders these steps, so that an eviction cannot delete a tile that has just been saved again.
 */
export function createTileStorage({ fileSystem, database, cacheLimitBytes }) {
  const getUri = (path) => `${fileSystem.documentDirectoryUri}tiles/${path}`;
  const enqueue = pLimit(1);
  let openBatch = null;
  let stagedFileCount = 0;

  async function findTiles(paths) {
    return new Map((await tileRepository.findTiles(database, paths)).map((tile) => [tile.path, tile]));
  }

  async function deleteUnreferencedTiles(paths) {
    const deletedPaths = await database.runTransaction((transaction) =>
      tileRepository.deleteUnreferencedTiles(transaction, paths),
    );
    await Promise.all(deletedPaths.map((path) => fileSystem.deleteEntry(getUri(path))));
  }

  /** Evicts one batch, and resolves with whether the cache may still exceed `limitBytes`. */
  async function evictLeastRecentlyUsedTiles(limitBytes) {
    const excessBytes = (await tileRepository.getCacheByteCount(database)) - limitBytes;
    if (excessBytes <= 0) {
      return false;
    }
    const paths = await tileRepository.listEvictablePaths(database, excessBytes, DELETION_BATCH_SIZE);
    await deleteUnreferencedTiles(paths);
    return paths.length === DELETION_BATCH_SIZE;
  }

  async function trimCache(limitBytes = cacheLimitBytes) {
    const passCheckpoint = createCheckpoint();
    while (await enqueue(() => evictLeastRecentlyUsedTiles(limitBytes))) {
      await passCheckpoint();
    }
  }

  async function recordTiles(transaction, movedTiles, stagedTiles) {
    await tileRepository.upsertTiles(transaction, movedTiles, Date.now());
    const regionTiles = stagedTiles.filter(({ regionId }) => regionId);
    for (const [regionId, tiles] of Object.entries(groupBy(regionTiles, (tile) => tile.regionId))) {
      const paths = tiles.map(({ path }) => path);
      await tileRepository.addRegionTiles(transaction, regionId, paths);
    }
  }

  async function commitTiles(stagedTiles) {
    const storedTiles = await findTiles(stagedTiles.map(({ path }) => path));
    const acceptedTiles = new Map();
    for (const tile of stagedTiles) {
      if (isImprovement(tile.derivedFromZoom, acceptedTiles.get(tile.path) ?? storedTiles.get(tile.path))) {
        acceptedTiles.set(tile.path, tile);
      }
    }
    const placeTile = (tile) =>
      acceptedTiles.get(tile.path) === tile
        ? fileSystem.moveFile(tile.stagedUri, getUri(tile.path))
        : fileSystem.deleteEntry(tile.stagedUri);
    const placements = stagedTiles.map(placeTile);
    try {
      await Promise.all(placements);
      await database.runTransaction((transaction) =>
        recordTiles(transaction, [...acceptedTiles.values()], stagedTiles),
      );
    } catch (error) {
      await Promise.allSettled(placements);
      const unrecordedPaths = [...acceptedTiles.keys()].filter((path) => !storedTiles.has(path));
      await Promise.all(unrecordedPaths.map((path) => fileSystem.deleteEntry(getUri(path))));
      throw error;
    }
  }

  /** Tiles that arrive before a commit starts share it. A download can wait for a larger batch; the map cannot. */
  function joinBatch(stagedTile) {
    if (!openBatch) {
      const stagedTiles = [];
      const commitBatch = () => {
        openBatch = null;
        return commitTiles(stagedTiles);
      };
      const batching = stagedTile.regionId ? delay(DOWNLOAD_BATCH_MS) : Promise.resolve();
      openBatch = { stagedTiles, commit: batching.then(() => enqueue(commitBatch)) };
    }
    openBatch.stagedTiles.push(stagedTile);
    return openBatch.commit;
  }

  async function saveTile(path, bytes, { regionId = null, derivedFromZoom = null } = {}) {
    const stagedUri = getUri(`${STAGING_DIRECTORY_NAME}/${(stagedFileCount += 1)}`);
    try {
      await fileSystem.writeBytes(stagedUri, bytes);
      await joinBatch({ path, stagedUri, byteCount: bytes.length, regionId, derivedFromZoom });
    } catch (error) {
      await fileSystem.deleteEntry(stagedUri);
      throw error;
    }
    if (!regionId) {
      await trimCache();
    }
  }

  /** Removes the directories of sources without tiles, and with them any file whose row a killed app never wrote. */
  async function deleteUnusedDirectories() {
    for (const name of await fileSystem.listDirectory(getUri(""))) {
      const isSourceDirectory = name !== PLACEHOLDER_FILE_NAME && name !== STAGING_DIRECTORY_NAME;
      if (isSourceDirectory && !(await tileRepository.hasSourceTiles(database, name))) {
        await fileSystem.deleteEntry(getUri(name));
      }
    }
  }

  return {
    getUri,
    getPlaceholderUri: () => getUri(PLACEHOLDER_FILE_NAME),
    findTiles,
    saveTile,
    trimCache,

    /** Removes the writes that a killed app left unfinished, and creates the placeholder. */
    async prepareDirectory() {
      await fileSystem.deleteEntry(getUri(STAGING_DIRECTORY_NAME));
      const bytes = createPlaceholderTileBytes();
      if ((await fileSystem.getFileSize(getUri(PLACEHOLDER_FILE_NAME))) !== bytes.length) {
        await fileSystem.writeBytes(getUri(PLACEHOLDER_FILE_NAME), bytes);
      }
    },

    /** Like `findTiles`, and marks the tiles as used now. A full disk prevents only the marking. */
    async lookUpTiles(paths) {
      const storedTiles = await findTiles(paths);
      if (storedTiles.size > 0) {
        await database
          .runTransaction((transaction) =>
            tileRepository.updateLastUse(transaction, [...storedTiles.keys()], Date.now()),
          )
          .catch(noop);
      }
      return storedTiles;
    },

    /** Deletes those `paths` that no region references. */
    async releaseTiles(paths) {
      const passCheckpoint = createCheckpoint();
      for (const batch of chunk(paths, DELETION_BATCH_SIZE)) {
        await enqueue(() => deleteUnreferencedTiles(batch));
        await passCheckpoint();
      }
      await enqueue(deleteUnusedDirectories);
    },

    getCacheByteCount: () => tileRepository.getCacheByteCount(database),

    async clearCache() {
      await trimCache(0);
      await enqueue(deleteUnusedDirectories);
    },
  };
}
