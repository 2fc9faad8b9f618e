import { loadSampleData, navigateTo, pressByKey, setSimulation, updateSettings } from "../e2e/preview";
import { captureScreen, OUTPUT_DIRECTORY, test } from "./capture";
import { createMeasurement, createWalkedRing, saveSplit, unlockPremium } from "./exportScenes";

async function savePicture(page, name, whileRunning) {
  const download = page.waitForEvent("download");
  await pressByKey(page, "export.formats.png.title");
  await whileRunning?.();
  await (await download).saveAs(`${OUTPUT_DIRECTORY}/${name}.png`);
}

test("export formats", async ({ page }) => {
  const [northField, , plotWithHole] = await loadSampleData(page);
  await navigateTo(page, "Export", { scope: { measurementIds: [northField.id] } });
  await captureScreen(page, "export-free");
  await savePicture(page, "export-picture", () => captureScreen(page, "export-progress"));
  await captureScreen(page, "export-done");
  await pressByKey(page, "common.back");

  await unlockPremium(page);
  await saveSplit(page, plotWithHole, "shares", { method: "equal", fractions: [0.5, 0.5], bearingDeg: 0 });
  await navigateTo(page, "Export", { scope: { folderId: northField.folderId } });
  await page.getByRole("switch").click();
  await captureScreen(page, "export-folder");
  await updateSettings(page, { areaUnit: "sao" });
  await savePicture(page, "export-picture-folder");
  await setSimulation(page, { isOnline: false });
  await savePicture(page, "export-picture-offline");
});

test("export refusals", async ({ page }) => {
  const [{ folderId, points }] = await loadSampleData(page);
  await createMeasurement(page, { name: "Far away", folderId, points: createWalkedRing({ lat: 40, lng: -90 }, 4) });
  await navigateTo(page, "Export", { scope: { folderId } });
  await pressByKey(page, "export.formats.dxf.title");
  await captureScreen(page, "export-dxf-scale");
  await pressByKey(page, "common.cancel");
  await pressByKey(page, "common.back");

  const { id } = await createMeasurement(page, { name: "Lake", folderId, points: createWalkedRing(points[0], 10_001) });
  await navigateTo(page, "Export", { scope: { measurementIds: [id] } });
  await pressByKey(page, "export.formats.pdf.title");
  await captureScreen(page, "export-too-many-points");
});

test("export of nothing", async ({ page }) => {
  await navigateTo(page, "Export", { scope: { measurementIds: [] } });
  await captureScreen(page, "export-empty");
});
