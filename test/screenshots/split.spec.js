import { loadSampleData, navigateTo, pressByKey, translate } from "../e2e/preview";
import { captureScreen, test } from "./capture";

async function openSplit(page, name) {
  const measurements = await loadSampleData(page);
  const params = { measurementId: measurements.find((measurement) => measurement.name === name).id };
  await navigateTo(page, "Detail", params);
  await navigateTo(page, "Split", params);
  return params;
}

async function fillByKey(page, key, text, values) {
  await page.getByRole("textbox", { name: await translate(page, key, values), exact: true }).fill(text);
  await page.waitForTimeout(400);
}

async function scrollToSummary(page) {
  const name = await translate(page, "split.removal.label");
  await page.getByRole("button", { name }).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("grid", async ({ page }) => {
  const { measurementId } = await openSplit(page, "North field");
  await fillByKey(page, "split.grid.cellSize", "150");
  await captureScreen(page, "split-grid");

  const { width, height } = page.viewportSize();
  await page.mouse.click(width / 2, height / 4.5);
  await captureScreen(page, "split-grid-selected");
  if (height < 700) {
    await pressByKey(page, "split.showSettings");
  }

  await fillByKey(page, "split.grid.cellSize", "1");
  await captureScreen(page, "split-too-many-cells");
  await fillByKey(page, "split.grid.cellSize", "0");
  await captureScreen(page, "split-invalid-size");
  await fillByKey(page, "split.grid.cellSize", "13");
  await fillByKey(page, "split.grid.rotation", "20");
  await captureScreen(page, "split-fine-grid");

  // The browser has no keyboard, so the window shrinks by a keyboard's height instead.
  await page.setViewportSize({ width, height: Math.round(height * 0.58) });
  await captureScreen(page, "split-above-keyboard");
  await fillByKey(page, "split.grid.cellSize", "1");
  await captureScreen(page, "split-error-above-keyboard");
  await page.setViewportSize({ width, height });

  await fillByKey(page, "split.grid.cellSize", "100");
  await pressByKey(page, "split.save.grid");
  await scrollToSummary(page);
  await captureScreen(page, "split-summary-grid");

  await page.evaluate(async (id) => {
    const { services, queryClient } = window.preview;
    const { points } = await services.library.getMeasurement(id);
    await services.library.updateMeasurementShape(id, { points: points.slice(1), holes: [] });
    await queryClient.invalidateQueries();
  }, measurementId);
  await captureScreen(page, "split-summary-stale");
});

test("shares", async ({ page }) => {
  await openSplit(page, "Soybeans east");
  await pressByKey(page, "split.kinds.shares", { role: "radio" });
  await fillByKey(page, "split.shares.shareCount", "3");
  await captureScreen(page, "split-shares");

  await pressByKey(page, "split.shares.align");
  await captureScreen(page, "split-directions");
  await pressByKey(page, "split.shares.directions.across");

  await pressByKey(page, "split.shares.methodTitle");
  await captureScreen(page, "split-methods");
  await pressByKey(page, "split.shares.methods.percentages", { role: "radio" });
  await pressByKey(page, "split.percentages.add");
  await captureScreen(page, "split-percentages");
  await pressByKey(page, "common.done");
  await page.waitForTimeout(400);
  await captureScreen(page, "split-by-percentage");

  await pressByKey(page, "split.shares.methodTitle");
  await pressByKey(page, "split.shares.methods.area", { role: "radio" });
  await captureScreen(page, "split-cut-off");
  await pressByKey(page, "split.showList");
  await pressByKey(page, "split.shareName", { values: { number: "1" } });
  await captureScreen(page, "split-share-list");

  const name = await translate(page, "split.shareName", { number: "1" });
  await pressByKey(page, "split.newMeasurement.action", { values: { name } });
  await captureScreen(page, "split-new-measurement");
  await pressByKey(page, "common.save");
  await page.getByRole("dialog").waitFor({ state: "hidden" });

  await pressByKey(page, "split.save.shares");
  await scrollToSummary(page);
  await captureScreen(page, "split-summary-shares");
});

test("crossing edges", async ({ page }) => {
  const [{ folderId, points }] = await loadSampleData(page);
  const input = { folderId, name: "Crossed", points: [points[0], points[2], points[1], points[4]] };
  const { id } = await page.evaluate((record) => window.preview.services.library.createMeasurement(record), input);
  await navigateTo(page, "Split", { measurementId: id });
  await page.waitForTimeout(400);
  await captureScreen(page, "split-crossing-edges");
});
