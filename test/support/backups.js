import JSZip from "jszip";

/** Makes a backup, and resolves with the bytes that the share sheet received. */
export async function createBackupBytes({ platform, stores }, task) {
  await stores.backup.getState().shareBackup("Backup", task);
  return platform.shareSheet.sharedFiles.at(-1).bytes;
}

export function openBackupBytes({ platform, services }, bytes, task) {
  platform.documentPicker.queueFile("backup.zip", bytes);
  return services.backup.openBackup(task);
}

/** Picks, checks and restores `bytes` as the Backup screen does. */
export async function restoreBackupBytes(app, bytes, mode, task) {
  const backup = await openBackupBytes(app, bytes);
  try {
    return await app.stores.backup.getState().restoreBackup(backup, mode, task);
  } finally {
    await app.services.backup.closeBackup(backup);
  }
}

export async function readBackupData(bytes) {
  return JSON.parse(await (await JSZip.loadAsync(bytes)).file("data.json").async("string"));
}

/** Resolves with a copy of the backup after `editContents(data, zip)` has changed either in place. */
export async function editBackupBytes(bytes, editContents) {
  const zip = await JSZip.loadAsync(bytes);
  const data = await readBackupData(bytes);
  editContents(data, zip);
  return zip.file("data.json", JSON.stringify(data)).generateAsync({ type: "uint8array" });
}
