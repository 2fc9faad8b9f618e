import { pressByKey } from "./preview";

/** Presses "Back up now", and resolves with the downloaded file in the form that a file chooser takes. */
export async function downloadBackup(page) {
  const downloadEvent = page.waitForEvent("download");
  await pressByKey(page, "backup.create");
  const download = await downloadEvent;
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
  return { name: download.suggestedFilename(), mimeType: "application/zip", buffer };
}

export async function chooseBackup(page, file) {
  const chooserEvent = page.waitForEvent("filechooser");
  await pressByKey(page, "backup.open");
  await (await chooserEvent).setFiles(file);
}
