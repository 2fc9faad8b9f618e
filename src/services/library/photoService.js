import { noop } from "es-toolkit";
import { v4 as createUuid } from "uuid";
import { getMeasurementAttributes } from "../../db/measurementRepository";
import * as photoRepository from "../../db/photoRepository";
import { AppError } from "../../utils/AppError";
import { createCheckpoint } from "../../utils/scheduling";
import { PHOTO_DIRECTORY_PATH } from "../../utils/schemas/librarySchemas";
import { convertStorageError } from "../../utils/storageErrors";
import { requireRecord } from "./requireRecord";

const MAX_PHOTO_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;
const PICKER_CACHE_PATH = "ImagePicker/";

function createPhotoIdentity() {
  const id = createUuid();
  return { id, localUri: `${PHOTO_DIRECTORY_PATH}${id}.jpg` };
}

/** A file is written before the row that names it and deleted after it, so an interruption leaves only unnamed files. */
export function createPhotoService({ platform, database }) {
  const { fileSystem, imageManipulator } = platform;

  const resolvePhotoUri = ({ localUri }) => fileSystem.documentDirectoryUri + localUri;

  // A file that cannot be deleted now is removed by `deleteOrphanedFiles` at the next start.
  async function deletePhotoFiles(photos) {
    for (const photo of photos) {
      await fileSystem.deleteEntry(resolvePhotoUri(photo)).catch(noop);
    }
  }

  async function listPhotos(measurementId) {
    const photos = await photoRepository.listPhotosInScope(database, { measurementIds: [measurementId] });
    return photos.map((photo) => ({ ...photo, uri: resolvePhotoUri(photo) }));
  }

  async function encodePhoto(uri) {
    try {
      return await imageManipulator.encodeJpeg({ uri, maxSidePx: MAX_PHOTO_SIDE_PX, quality: JPEG_QUALITY });
    } catch (cause) {
      const error = convertStorageError(cause);
      throw error instanceof AppError ? error : new AppError("photo_unreadable", `cannot encode ${uri}`, { cause });
    }
  }

  /** Stores a re-encoded copy of the image at `sourceUri`. */
  async function addPhoto(measurementId, sourceUri) {
    const { uri, width, height } = await encodePhoto(sourceUri);
    const photo = { ...createPhotoIdentity(), measurementId, width, height, takenAt: new Date().toISOString() };
    try {
      await fileSystem.moveFile(uri, resolvePhotoUri(photo));
      await database.runTransaction(async (transaction) => {
        requireRecord(await getMeasurementAttributes(transaction, measurementId), "measurement", measurementId);
        await photoRepository.upsertPhotos(transaction, [photo]);
      });
    } catch (error) {
      await fileSystem.deleteEntry(uri).catch(noop);
      await deletePhotoFiles([photo]);
      throw error;
    }
    return { ...photo, uri: resolvePhotoUri(photo) };
  }

  return {
    resolvePhotoUri,
    deletePhotoFiles,
    listPhotos,
    addPhoto,

    /** Adds the picker's files in order, then deletes them: they are copies in the cache that still hold their EXIF. */
    async addPickedPhotos(measurementId, pickedUris, { signal, onProgress } = {}) {
      const passCheckpoint = createCheckpoint(signal);
      const photos = [];
      try {
        for (const uri of pickedUris) {
          await passCheckpoint();
          photos.push(await addPhoto(measurementId, uri));
          onProgress?.(photos.length / pickedUris.length);
        }
        return photos;
      } finally {
        const cachedUris = pickedUris.filter((uri) => uri.startsWith(fileSystem.cacheDirectoryUri));
        await Promise.allSettled(cachedUris.map((uri) => fileSystem.deleteEntry(uri)));
      }
    },

    /** Copies a measurement's photo files, then awaits `insertRecords(copies)`. A failure removes the copied files. */
    async copyPhotos(sourceMeasurementId, measurementId, insertRecords) {
      const copies = [];
      try {
        for (const { uri, ...photo } of await listPhotos(sourceMeasurementId)) {
          copies.push({ ...photo, ...createPhotoIdentity(), measurementId });
          await fileSystem.copyFile(uri, resolvePhotoUri(copies.at(-1)));
        }
        await insertRecords(copies);
      } catch (error) {
        await deletePhotoFiles(copies);
        throw error;
      }
    },

    async deletePhoto(id) {
      const photo = await photoRepository.getPhoto(database, id);
      if (photo) {
        await database.runTransaction((transaction) => photoRepository.deletePhoto(transaction, id));
        await deletePhotoFiles([photo]);
      }
    },

    /** Deletes the copies that an interrupted `addPickedPhotos` left in the picker's cache. Never rejects. */
    deletePickerLeftovers: () => fileSystem.deleteEntry(fileSystem.cacheDirectoryUri + PICKER_CACHE_PATH).catch(noop),

    /** Deletes the photo files that no row names. It must not run while a photo is being added or restored. */
    async deleteOrphanedFiles() {
      const fileNames = await fileSystem.listDirectory(fileSystem.documentDirectoryUri + PHOTO_DIRECTORY_PATH);
      const namedUris = new Set((await photoRepository.listPhotoRecords(database)).map(({ localUri }) => localUri));
      const files = fileNames.map((fileName) => ({ localUri: PHOTO_DIRECTORY_PATH + fileName }));
      await deletePhotoFiles(files.filter(({ localUri }) => !namedUris.has(localUri)));
    },
  };
}
