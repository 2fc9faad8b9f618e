import pLimit from "p-limit";
import * as v from "valibot";
import { deleteExpiredSharedFiles, deleteLeftoverTemporaryFiles } from "../services/temporaryFiles";
import { timestampSchema } from "../utils/schemas/librarySchemas";
import { createPersistedStore } from "./createPersistedStore";

const backupStateSchema = v.object({ lastBackupAt: v.nullable(timestampSchema) });

export function createBackupStore({ services, storage, settings, queryClient, showError, draft, tiles }) {
  const { device, fileSystem } = services.platform;
  // A restore that is still cleaning up after a cancel would delete the photo files of the next one.
  const enqueueRestore = pLimit(1);

  const applyPendingSettings = () =>
    services.backup.applyPendingSettings(settings.getState().updateSettings).catch(showError);

  async function runRestore(backup, mode, task) {
    try {
      await tiles.getState().stopDownloads();
      const editedVersion = await draft.getState().readEditedVersion();
      const result = await services.backup.restoreBackup(backup, mode, task);
      queryClient.invalidateQueries();
      await applyPendingSettings();
      await draft.getState().reload(editedVersion);
      return result;
    } finally {
      await tiles.getState().reload();
    }
  }

  return createPersistedStore({ name: "backup", storage, schema: backupStateSchema }, (set) => ({
    lastBackupAt: null,

    async initialize() {
      device.subscribeToAppState(() => deleteExpiredSharedFiles(fileSystem));
      await Promise.all([applyPendingSettings(), deleteLeftoverTemporaryFiles(fileSystem)]);
    },

    /** `title` heads the share sheet. Resolves with `{ missingPhotoCount }`. */
    async shareBackup(title, task) {
      const result = await services.backup.shareBackup({ settings: settings.getState(), title }, task);
      set({ lastBackupAt: result.createdAt });
      return result;
    },

    /** Restores a result of `services.backup.openBackup`, then refreshes everything that holds database content. */
    restoreBackup: (backup, mode, task) => enqueueRestore(runRestore, backup, mode, task),
  }));
}
