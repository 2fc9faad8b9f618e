import { countLibraryContents } from "../../db/backupQueries";
import { LIBRARY_DATABASE_NAME } from "../../db/libraryDatabase";
import { deletePendingSettings, getPendingSettings } from "../../db/pendingSettingsRepository";
import { AppError } from "../../utils/AppError";
import { DATA_FILE_NAME, FORMAT_NAME, FORMAT_VERSION, pickValidSettings } from "../../utils/backup/backupFormat";
import { scaleProgress } from "../../utils/scaleProgress";
import { createCheckpoint, throwIfCancelled } from "../../utils/scheduling";
import { PHOTO_DIRECTORY_PATH } from "../../utils/schemas/librarySchemas";
import { createTemporaryFileUri, deleteTemporaryFile, pickTemporaryFile, shareTemporaryFile } from "../temporaryFiles";
import { writeArchive } from "./archiveWriter";
import { inspectBackupFile } from "./inspectBackupFile";
import { restoreBackup } from "./restoreBackup";
import { serializeLibrary } from "./serializeLibrary";

// expo-sqlite's default directory. The write-ahead log holds the latest changes.
const DATABASE_PATHS = [`SQLite/${LIBRARY_DATABASE_NAME}`, `SQLite/${LIBRARY_DATABASE_NAME}-wal`];

const SERIALIZING_SHARE = 0.2;

/** Formats the local time as YYYY-MM-DD-HHMM, which sorts by date and is valid on every file system. */
function formatFileTimestamp(date) {
  const localTimestamp = new Date(date - date.getTimezoneOffset() * 60_000).toISOString();
  return localTimestamp.slice(0, 16).replace("T", "-").replace(":", "");
}

export function createBackupService({ platform, database, photos }) {
  const { fileSystem } = platform;

  /** Resolves with `{ path, uri, size }` for each of `paths` that exists in the document directory. */
  async function listExistingFiles(paths, signal) {
    const passCheckpoint = createCheckpoint(signal);
    const files = [];
    for (const path of paths) {
      const uri = fileSystem.documentDirectoryUri + path;
      files.push({ path, uri, size: await fileSystem.getFileSize(uri) });
      await passCheckpoint();
    }
    return files.filter(({ size }) => size !== null);
  }

  async function shareArchive(baseName, contents, title, task) {
    const uri = createTemporaryFileUri(fileSystem, `${baseName}-${formatFileTimestamp(new Date())}.zip`);
    try {
      await writeArchive(fileSystem, uri, contents, task);
      throwIfCancelled(task.signal);
    } catch (error) {
      await deleteTemporaryFile(fileSystem, uri);
      throw error;
    }
    await shareTemporaryFile(platform, { uri, mimeType: "application/zip", title });
  }

  return {
    countLibraryContents: () => countLibraryContents(database),

    /** Writes the backup and opens the share sheet under `title`. Resolves with `{ createdAt, missingPhotoCount }`. */
    async shareBackup({ settings, title }, { signal, onProgress } = {}) {
      const createdAt = new Date().toISOString();
      const header = {
        format: FORMAT_NAME,
        version: FORMAT_VERSION,
        appVersion: platform.config.appVersion,
        createdAt,
        settings: pickValidSettings(settings),
      };
      const { bytes, photos: photoRecords } = await database.runTransaction((transaction) =>
        serializeLibrary(transaction, header, { signal, onProgress: scaleProgress(onProgress, 0, SERIALIZING_SHARE) }),
      );
      const photoPaths = photoRecords.map(({ localUri }) => localUri);
      const files = await listExistingFiles(photoPaths, signal);
      const task = { signal, onProgress: scaleProgress(onProgress, SERIALIZING_SHARE, 1) };
      await shareArchive("Hektami-backup", { document: { path: DATA_FILE_NAME, bytes }, files }, title, task);
      return { createdAt, missingPhotoCount: photoPaths.length - files.length };
    },

    /** Shares the database and photo files as they are. It needs no open database, and changes none of them. */
    async shareRawFiles({ title }, { signal, onProgress } = {}) {
      const photoNames = await fileSystem.listDirectory(fileSystem.documentDirectoryUri + PHOTO_DIRECTORY_PATH);
      const paths = [...DATABASE_PATHS, ...photoNames.map((name) => PHOTO_DIRECTORY_PATH + name)];
      const files = await listExistingFiles(paths, signal);
      if (files.length === 0) {
        throw new AppError("no_files_to_save", `${fileSystem.documentDirectoryUri} holds no database or photo`);
      }
      await shareArchive("Hektami-files", { files }, title, { signal, onProgress: scaleProgress(onProgress, 0, 1) });
    },

    /** Lets the user pick a backup and checks it. Resolves with null, or with a backup that needs `closeBackup`. */
    async openBackup({ signal, onProgress } = {}) {
      const file = await pickTemporaryFile(platform);
      if (!file) {
        return null;
      }
      try {
        const backup = await inspectBackupFile(fileSystem, file.uri, { signal, onProgress });
        throwIfCancelled(signal);
        return { ...backup, fileName: file.name };
      } catch (error) {
        await deleteTemporaryFile(fileSystem, file.uri);
        throw error;
      }
    },

    restoreBackup: (backup, mode, task = {}) => restoreBackup({ fileSystem, database, photos }, backup, mode, task),

    /** Hands a committed restore's settings to `storeSettings`, and deletes them once that resolves with true. */
    async applyPendingSettings(storeSettings) {
      const settings = await getPendingSettings(database);
      if (settings && (await storeSettings(pickValidSettings(settings)))) {
        await database.runTransaction(deletePendingSettings);
      }
    },

    closeBackup: (backup) => deleteTemporaryFile(fileSystem, backup.uri),
  };
}
