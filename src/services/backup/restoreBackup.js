import { noop, sumBy } from "es-toolkit";
import { v4 as createUuid } from "uuid";
import { listPhotoRecords } from "../../db/photoRepository";
import { scaleProgress } from "../../utils/scaleProgress";
import { createCheckpoint } from "../../utils/scheduling";
import { PHOTO_DIRECTORY_PATH } from "../../utils/schemas/librarySchemas";
import { readArchive } from "./archiveReader";
import { requireFreeSpace } from "./requireFreeSpace";
import { restoreRecords } from "./restoreRecords";

// The rows are written twice, to the write-ahead log and then to the database.
const DATABASE_BYTES_PER_DATA_BYTE = 2;

/**
 * Sorts the backup's photos into `keptPhotos`, whose files the phone has, `extractions` and a count of missing ones.
 * A photo never changes after it is taken, so its ID and size identify its content.
 */
async function planPhotos({ fileSystem, photos }, backup, localPhotos, passCheckpoint) {
  const localPhotosById = new Map(localPhotos.map((photo) => [photo.id, photo]));
  const localUris = new Set(localPhotos.map(({ localUri }) => localUri));
  const plan = { keptPhotos: [], extractions: [], missingPhotoCount: 0 };
  for (const photo of backup.data.photos) {
    const entry = backup.photoEntries.get(photo.localUri);
    const localPhoto = localPhotosById.get(photo.id);
    const localSize = localPhoto ? await fileSystem.getFileSize(photos.resolvePhotoUri(localPhoto)) : null;
    if (localSize !== null && (!entry || entry.size === localSize)) {
      plan.keptPhotos.push({ ...photo, localUri: localPhoto.localUri });
    } else if (entry) {
      // A file that a row names stays as it is until the transaction has committed.
      const localUri = localUris.has(photo.localUri) ? `${PHOTO_DIRECTORY_PATH}${createUuid()}.jpg` : photo.localUri;
      plan.extractions.push({ entry, photo: { ...photo, localUri } });
    } else {
      plan.missingPhotoCount += 1;
    }
    await passCheckpoint();
  }
  return plan;
}

function extractPhotos({ fileSystem, photos }, backupUri, extractions, { passCheckpoint, onProgress }) {
  return readArchive(fileSystem, backupUri, async ({ extractEntry }) => {
    for (const [index, { entry, photo }] of extractions.entries()) {
      const bytes = await extractEntry(entry, { passCheckpoint, isVerified: true });
      await fileSystem.writeBytes(photos.resolvePhotoUri(photo), bytes);
      onProgress((index + 1) / extractions.length);
    }
  });
}

/** Asks the database which files it names, so that the answer is right whether or not the transaction committed. */
async function deleteUnnamedFiles({ database, photos }, candidatePhotos) {
  const namedUris = new Set((await listPhotoRecords(database)).map(({ localUri }) => localUri));
  await photos.deletePhotoFiles(candidatePhotos.filter(({ localUri }) => !namedUris.has(localUri)));
}

/**
 * Restores the result of `inspectBackupFile` in the `mode` "replace" or "merge": new photo files first, then one
 * transaction, then the files that no row names. Resolves with `{ measurementCount, hasChanges, missingPhotoCount }`.
 */
export async function restoreBackup(dependencies, backup, mode, { signal, onProgress }) {
  const { fileSystem, database } = dependencies;
  const passCheckpoint = createCheckpoint(signal);
  const localPhotos = await listPhotoRecords(database);
  const { keptPhotos, extractions, missingPhotoCount } = await planPhotos(
    dependencies,
    backup,
    localPhotos,
    passCheckpoint,
  );
  const photoBytes = sumBy(extractions, ({ entry }) => entry.size);
  await requireFreeSpace(fileSystem, photoBytes + backup.dataBytes * DATABASE_BYTES_PER_DATA_BYTE);

  const extractedPhotos = extractions.map(({ photo }) => photo);
  const data = { ...backup.data, photos: mode === "replace" ? [...keptPhotos, ...extractedPhotos] : extractedPhotos };
  const photoFraction = extractions.length > 0 ? 0.5 : 0;
  const createStep = (...fractions) => ({ passCheckpoint, onProgress: scaleProgress(onProgress, ...fractions) });
  try {
    await extractPhotos(dependencies, backup.uri, extractions, createStep(0, photoFraction));
    const result = await database.runTransaction((transaction) =>
      restoreRecords(transaction, data, mode, createStep(photoFraction, 1)),
    );
    return { ...result, missingPhotoCount };
  } finally {
    // What remains is deleted at the next start.
    await deleteUnnamedFiles(dependencies, [...localPhotos, ...extractedPhotos]).catch(noop);
  }
}
