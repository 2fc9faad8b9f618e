import { loadSampleData, navigateTo, pressByKey, setSimulation, translate, updateSettings } from "../e2e/preview";
import { captureScreen, test } from "./capture";

const LONG_NAME =
  "Lower terrace between the old irrigation channel and the boundary with the Đắk Lắk coffee estate, surveyed after rains";

async function openSample(page, name, changes) {
  const { id, folderId } = (await loadSampleData(page)).find((measurement) => measurement.name === name);
  if (changes) {
    await page.evaluate((args) => window.preview.services.library.updateMeasurement(...args), [id, changes]);
  }
  await navigateTo(page, "Detail", { measurementId: id });
  return { folderId };
}

const scrollDetail = (page, top) =>
  page.getByTestId("vertex-table").evaluate((list, y) => void (list.scrollTop = y), top);

test("detail", async ({ page }) => {
  await openSample(page, "North field");
  await captureScreen(page, "detail");

  await scrollDetail(page, 10_000);
  await captureScreen(page, "detail-points");

  await pressByKey(page, "common.more");
  await captureScreen(page, "detail-menu");
  await pressByKey(page, "common.close");

  await pressByKey(page, "detail.photos.position", { values: { number: 1, total: 2 } });
  await captureScreen(page, "detail-photo");
  await pressByKey(page, "common.close");

  await pressByKey(page, "detail.enlargeMap");
  await captureScreen(page, "detail-enlarged-map");
});

test("exclusion, compound unit and long name", async ({ page }) => {
  await updateSettings(page, { areaUnit: "rai" });
  const { folderId } = await openSample(page, "Soybeans east", { name: LONG_NAME });
  await captureScreen(page, "detail-exclusion");
  await navigateTo(page, "Folder", { folderId });
  await captureScreen(page, "library-long-name");
});

test("line", async ({ page }) => {
  await openSample(page, "Lake fence");
  await captureScreen(page, "detail-line");
});

test("roof", async ({ page }) => {
  await updateSettings(page, { areaUnit: "m2" });
  await openSample(page, "Machine shed");
  await captureScreen(page, "detail-roof");
  await pressByKey(page, "detail.roof.title");
  await pressByKey(page, "detail.roof.notations.rise", { role: "radio" });
  await captureScreen(page, "detail-roof-pitch");
});

test("walked plot, denied camera and overlong note", async ({ page }) => {
  await setSimulation(page, { cameraPermission: "denied" });
  await openSample(page, "Creek pasture");
  await captureScreen(page, "detail-gps");
  await page
    .getByRole("textbox", { name: await translate(page, "detail.note.label") })
    .fill("Grazed in June. ".repeat(320));
  await scrollDetail(page, 500);
  await captureScreen(page, "detail-errors");
});
