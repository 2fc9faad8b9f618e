import { pressByKey } from "./preview";

/** Presses the control of the locale key `key`, and resolves with the download in the form that `chooseFile` takes. */
export async function downloadFile(page, key) {
  const downloadEvent = page.waitForEvent("download", { timeout: 60_000 });
  await pressByKey(page, key);
  const download = await downloadEvent;
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
  return { name: download.suggestedFilename(), mimeType: "application/octet-stream", buffer };
}

export async function chooseFile(page, key, file) {
  const chooserEvent = page.waitForEvent("filechooser");
  await pressByKey(page, key);
  await (await chooserEvent).setFiles(file);
}
