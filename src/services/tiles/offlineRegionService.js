import { noop } from "es-toolkit";
import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";
import * as regionRepository from "../../db/offlineRegionRepository";
import { listRegionTilePaths, sampleTileSizes } from "../../db/tileRepository";
import { parseInput } from "../../utils/schemas/parseInput";
import { offlineRegionSchema } from "../../utils/schemas/tileSchemas";
import { getErrorCode } from "../../utils/tiles/errorCodes";
import { downloadRegion } from "./regionDownload";

const KEEP_AWAKE_TAG = "regionDownload";
const TYPICAL_TILE_BYTES = 25_000;
const MIN_SIZE_SAMPLE_COUNT = 10;

/**
 * Downloads queued regions one at a time. The database says "queued" until a download ends, so a killed app resumes it.
 * The listener of `setListener` has `onRegionsChange(regions)`, `onProgress(download)` and `onFinish(region, error)`.
 */
export function createOfflineRegionService({ platform, database, tiles, backoffMs = 1000 }) {
  const { fileSystem, keepAwake } = platform;
  const enqueue = pLimit(1);
  // A full disk can also prevent recording that a download failed.
  const unsavedErrorCodes = new Map();
  let listener = { onRegionsChange: noop, onProgress: noop, onFinish: noop };
  let activeDownload = null;
  let isPaused = true;

  function applyLiveStatus(region) {
    if (region.id === activeDownload?.regionId) {
      return { ...region, status: "downloading" };
    }
    const errorCode = unsavedErrorCodes.get(region.id);
    return errorCode ? { ...region, status: "failed", errorCode } : region;
  }

  async function listRegions() {
    return (await regionRepository.listRegions(database)).map(applyLiveStatus);
  }

  async function saveStatus(id, status, errorCode) {
    await database.runTransaction((transaction) =>
      regionRepository.updateRegionStatus(transaction, id, status, errorCode),
    );
    unsavedErrorCodes.delete(id);
  }

  async function runDownload(region, signal) {
    const onProgress = (progress) => listener.onProgress({ regionId: region.id, ...progress });
    await keepAwake.activate(KEEP_AWAKE_TAG);
    try {
      await downloadRegion({ fileSystem, database, tiles, backoffMs }, region, { signal, onProgress });
      await saveStatus(region.id, "done");
      listener.onFinish(region, null);
    } catch (error) {
      if (!signal.aborted) {
        const errorCode = getErrorCode(error);
        await saveStatus(region.id, "failed", errorCode).catch(() => unsavedErrorCodes.set(region.id, errorCode));
        listener.onFinish(region, error);
      }
    }
    await keepAwake.deactivate(KEEP_AWAKE_TAG);
    activeDownload = null;
    if (!signal.aborted) {
      runCommand(noop).catch((error) => listener.onFinish(region, error));
    }
  }

  async function advanceQueue() {
    const regions = await listRegions();
    const nextRegion = regions.find(({ status }) => status === "queued");
    if (nextRegion && !activeDownload && !isPaused) {
      const controller = new AbortController();
      activeDownload = { regionId: nextRegion.id, controller, completion: runDownload(nextRegion, controller.signal) };
    }
    listener.onRegionsChange(regions.map(applyLiveStatus));
  }

  /** Commands run one at a time, and the next download starts only between them. */
  function runCommand(command) {
    return enqueue(async () => {
      try {
        return await command();
      } finally {
        await advanceQueue();
      }
    });
  }

  async function interruptDownload(regionId) {
    if (activeDownload && activeDownload.regionId === regionId) {
      activeDownload.controller.abort();
      await activeDownload.completion;
    }
  }

  async function changeStatus(isAffected, status) {
    for (const { id } of (await listRegions()).filter(isAffected)) {
      await saveStatus(id, status);
    }
  }

  return {
    listRegions,
    setListener: (newListener) => void (listener = newListener),

    /** Returns the `{ averageTileBytes, freeBytes }` that `estimateRegion` needs. */
    async getEstimateBasis(sourceId) {
      const { sampleCount, averageBytes } = await sampleTileSizes(database, sourceId);
      return {
        averageTileBytes: sampleCount >= MIN_SIZE_SAMPLE_COUNT ? averageBytes : TYPICAL_TILE_BYTES,
        freeBytes: await fileSystem.getFreeBytes(),
      };
    },

    /** Queues `{ name, source, centerLat, centerLng, radiusKm, minZoom, maxZoom }`, and resolves with its ID. */
    createRegion: (input) =>
      runCommand(async () => {
        const record = parseInput(offlineRegionSchema, {
          ...input,
          id: createUuid(),
          createdAt: new Date().toISOString(),
        });
        await database.runTransaction(async (transaction) => {
          await regionRepository.insertRegionIfMissing(transaction, record);
          await regionRepository.updateRegionStatus(transaction, record.id, "queued");
        });
        return record.id;
      }),

    retryDownload: (regionId) =>
      runCommand(() => changeStatus(({ id, status }) => id === regionId && status !== "downloading", "queued")),

    /** The tiles stored so far stay with the region. */
    cancelDownload: (regionId) =>
      runCommand(async () => {
        await interruptDownload(regionId);
        await changeStatus(({ id, status }) => id === regionId && status === "queued", "cancelled");
      }),

    /** Frees the tiles that no other region shares. If the app is killed meanwhile, they remain as cache. */
    async deleteRegion(regionId) {
      const paths = await runCommand(async () => {
        await interruptDownload(regionId);
        const regionPaths = await listRegionTilePaths(database, regionId);
        await database.runTransaction((transaction) => regionRepository.deleteRegion(transaction, regionId));
        return regionPaths;
      });
      await tiles.storage.releaseTiles(paths);
    },

    /** Resolves once nothing is being written. The interrupted region stays queued. */
    pauseDownloads: () =>
      runCommand(() => {
        isPaused = true;
        return interruptDownload(activeDownload?.regionId);
      }),

    /** Also queues again the regions that failed for lack of signal. */
    resumeDownloads: () =>
      runCommand(() => {
        isPaused = false;
        return changeStatus(
          ({ status, errorCode }) => status === "failed" && errorCode === "tile_unreachable",
          "queued",
        );
      }),
  };
}
