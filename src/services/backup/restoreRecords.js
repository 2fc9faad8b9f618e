import { chunk } from "es-toolkit";
import { listFolderRecords, upsertFolders } from "../../db/folderRepository";
import { deleteAllMapLayers, listMapLayers, upsertMapLayer } from "../../db/mapLayerRepository";
import { listMeasurementVersions, upsertMeasurements } from "../../db/measurementRepository";
import { deleteRegionsExcept, insertRegionIfMissing, listRegionRecords } from "../../db/offlineRegionRepository";
import { setPendingSettings } from "../../db/pendingSettingsRepository";
import { upsertPhotos } from "../../db/photoRepository";
import { deleteAllProjects, listProjectRecords, upsertProjects } from "../../db/projectRepository";
import { findSplit, upsertSplit } from "../../db/splitRepository";
import { planMerge, shouldReplaceSplit } from "../../utils/backup/mergePlan";
import { measureShapeInSteps } from "../../utils/geometry/geodesic";

const BATCH_SIZE = 20;

async function listLocalRecords(transaction) {
  return {
    projects: await listProjectRecords(transaction),
    folders: await listFolderRecords(transaction),
    measurements: await listMeasurementVersions(transaction),
    mapLayers: await listMapLayers(transaction),
    offlineRegions: await listRegionRecords(transaction),
  };
}

/** The figures follow from the points, also in a file that was edited on a computer. */
async function deriveFigures(measurement, passCheckpoint) {
  return { ...measurement, ...(await measureShapeInSteps(measurement, passCheckpoint)) };
}

async function writeRecords(transaction, records, { passCheckpoint, onProgress }) {
  await upsertProjects(transaction, records.projects);
  await upsertFolders(transaction, records.folders);
  const batches = chunk(records.measurements, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    const measurements = [];
    for (const measurement of batch) {
      measurements.push(await deriveFigures(measurement, passCheckpoint));
    }
    await upsertMeasurements(transaction, measurements, passCheckpoint);
    onProgress((index + 1) / batches.length);
  }
  await upsertPhotos(transaction, records.photos);
  for (const layer of records.mapLayers) {
    await upsertMapLayer(transaction, layer);
  }
  for (const region of records.offlineRegions) {
    await insertRegionIfMissing(transaction, region);
  }
}

/** Resolves with the number of splits that it wrote. */
async function mergeSplits(transaction, splits, passCheckpoint) {
  const versions = splits.length > 0 ? await listMeasurementVersions(transaction) : [];
  const shapeHashes = new Map(versions.map(({ id, shapeHash }) => [id, shapeHash]));
  let writtenCount = 0;
  for (const split of splits) {
    const localSplit = await findSplit(transaction, split.measurementId);
    if (!localSplit || shouldReplaceSplit(split, localSplit, shapeHashes.get(split.measurementId))) {
      await upsertSplit(transaction, split);
      writtenCount += 1;
    }
    await passCheckpoint();
  }
  return writtenCount;
}

/**
 * Writes the backup's `data`, whose `photos` are the rows to write. A replace is a merge into an emptied library.
 * Resolves with `{ measurementCount, hasChanges }`, which describe what was written.
 */
export async function restoreRecords(transaction, data, mode, task) {
  if (mode === "replace") {
    await deleteAllProjects(transaction);
    await deleteAllMapLayers(transaction);
    await deleteRegionsExcept(
      transaction,
      data.offlineRegions.map(({ id }) => id),
    );
  }
  const local = await listLocalRecords(transaction);
  // An empty library is a new phone's. Without the settings, it would show areas in another local size of the unit.
  if (local.projects.length === 0) {
    await setPendingSettings(transaction, data.settings);
  }
  const records = { ...planMerge(data, local), photos: data.photos };
  await writeRecords(transaction, records, task);
  const splitCount = await mergeSplits(transaction, data.splits, task.passCheckpoint);
  await task.passCheckpoint();
  return {
    measurementCount: records.measurements.length,
    hasChanges: splitCount > 0 || Object.values(records).some((list) => list.length > 0),
  };
}
