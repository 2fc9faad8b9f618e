import * as v from "valibot";
import { deleteExpiredSharedFiles, deleteLeftoverTemporaryFiles } from "../services/temporaryFiles";
import { timestampSchema } from "../utils/schemas/librarySchemas";
import { createPersistedStore } from "./createPersistedStore";

const backupStateSchema = v.object({ lastBackupAt: v.nullable(timestampSchema) });

export function createBackupStore({ services, storage, settings, queryClient, draft, tiles }) {
  const { device, fileSystem } = services.platform;

  return createPersistedStore({ name: "backup", storage, schema: backupStateSchema }, (set) => ({
    lastBackupAt: null,

    async initialize() {
      device.subscribeToAppState(() => deleteExpiredSharedFiles(fileSystem));
      await deleteLeftoverTemporaryFiles(fileSystem);
    },

    /** `title` heads the share sheet. Resolves with `{ missingPhotoCount }`. */
    async shareBackup(title, task) {
      const result = await services.backup.shareBackup({ settings: settings.getState(), title }, task);
      set({ lastBackupAt: result.createdAt });
      return result;
    },

    /** Restores a result of `services.backup.openBackup`, then refreshes everything that holds database content. */
    async restoreBackup(backup, mode, task) {
      await tiles.getState().stopDownloads();
      try {
        const result = await services.backup.restoreBackup(backup, mode, task);
        if (mode === "replace") {
          settings.getState().updateSettings(backup.data.settings);
        }
        await draft.getState().reload();
        queryClient.invalidateQueries();
        return result;
      } finally {
        await tiles.getState().reload();
      }
    },
  }));
}
