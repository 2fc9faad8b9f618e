import JSZip from "jszip";
import { chooseFile, downloadFile } from "../e2e/files";
import { loadSampleData, navigateTo, pressByKey, setSimulation, translate } from "../e2e/preview";
import { captureScreen, test } from "./capture";

async function removeOnePhoto(file) {
  const zip = await JSZip.loadAsync(file.buffer);
  zip.remove(zip.file(/^photos/)[0].name);
  return { ...file, buffer: await zip.generateAsync({ type: "nodebuffer" }) };
}

const hideToast = (page) => page.evaluate(() => window.preview.stores.overlays.getState().hideToast());

test("backup and restore", async ({ page }) => {
  await loadSampleData(page);
  await navigateTo(page, "Backup");
  await captureScreen(page, "backup-none-yet");
  const file = await downloadFile(page, "backup.create");
  await captureScreen(page, "backup-made");
  await hideToast(page);

  await chooseFile(page, "backup.open", { ...file, buffer: file.buffer.subarray(0, 1000) });
  await captureScreen(page, "backup-refused");

  await chooseFile(page, "backup.open", file);
  await captureScreen(page, "restore");
  await pressByKey(page, "common.back");

  await chooseFile(page, "backup.open", await removeOnePhoto(file));
  await pressByKey(page, "restore.replace.title", { role: "radio" });
  await captureScreen(page, "restore-missing-photo");
  await pressByKey(page, "restore.replace.action");
  await captureScreen(page, "restore-confirm");
  await setSimulation(page, { isDiskFull: true });
  await pressByKey(page, "restore.confirm.action");
  await captureScreen(page, "restore-no-space");
});

test("backup in progress", async ({ page }) => {
  await loadSampleData(page);
  await page.evaluate(() => (window.preview.platform.fileSystem.openWriter = () => new Promise(() => {})));
  await navigateTo(page, "Backup");
  await pressByKey(page, "backup.create");
  await captureScreen(page, "backup-progress");
});

for (const [name, version] of Object.entries({ "recovery-newer-app": 999, "recovery-unreadable": 0 })) {
  test(name, async ({ page }) => {
    const retryLabel = await translate(page, "common.retry");
    await page.evaluate(
      (sql) => window.preview.services.database.runTransaction((transaction) => transaction.execAsync(sql)),
      `PRAGMA user_version = ${version}`,
    );
    await page.reload();
    await page.getByRole("button", { name: retryLabel }).waitFor();
    await captureScreen(page, name);
  });
}
