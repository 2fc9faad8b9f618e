// Prints the app's report HTML with Chromium, the engine that Android prints with, beside the screenshots.
import { loadSampleData, navigateTo, pressByKey, setSimulation, updateSettings } from "../e2e/preview";
import { OUTPUT_DIRECTORY, test } from "./capture";
import { createMeasurement, createWalkedRing, saveSplit, unlockPremium } from "./exportScenes";

async function printReport(page, name, scope) {
  await page.evaluate(() => {
    const { pdfRenderer } = window.preview.platform;
    const { renderPdf } = pdfRenderer;
    pdfRenderer.renderPdf = (document) => renderPdf((window.reportDocument = document));
  });
  await navigateTo(page, "Export", { scope });
  const download = page.waitForEvent("download", { timeout: 90_000 });
  await pressByKey(page, "export.formats.pdf.title");
  await download;
  await pressByKey(page, "common.back");

  const printedPage = await page.context().newPage();
  await printedPage.setContent(await page.evaluate(() => window.reportDocument.html));
  await printedPage.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf`, preferCSSPageSize: true });
  await printedPage.close();
}

test.beforeEach(({ page }) => unlockPremium(page));

test("report of 4 points", async ({ page }) => {
  const [{ folderId, points }] = await loadSampleData(page);
  const corners = [0, 1, 2, 4].map((index) => points[index]);
  const { id } = await createMeasurement(page, { name: "北の畑 (North field)", folderId, points: corners });

  await printReport(page, "report-4-points", { measurementIds: [id] });
});

test("report of 300 points, in rai and UTM", async ({ page }) => {
  const [{ folderId, points }] = await loadSampleData(page);
  await updateSettings(page, { areaUnit: "rai", coordFormat: "utm" });
  const { id } = await createMeasurement(page, {
    name: "แปลงนาข้าวที่ ๑ ริมคลอง",
    note: "เดินวัดตามคันนาเมื่อน้ำลด\n北側の水路は含まない。",
    folderId,
    points: createWalkedRing(points[0], 300),
    source: "gps",
    accuracyM: 3.2,
  });

  await printReport(page, "report-300-points", { measurementIds: [id] });
});

test("report of several plots with splits", async ({ page }) => {
  const measurements = await loadSampleData(page);
  const [northField, , plotWithHole, concavePlot, , fence] = measurements;
  await saveSplit(page, northField, "grid", { cellSizeM: 150, rotationDeg: 0 });
  await saveSplit(page, concavePlot, "shares", { method: "percentages", fractions: [0.5, 0.3, 0.2], bearingDeg: 20 });
  await updateSettings(page, { areaUnit: "mau", coordFormat: "dms" });

  const shownMeasurements = [northField, plotWithHole, concavePlot, fence, measurements.at(-1)];
  await printReport(page, "report-several", { measurementIds: shownMeasurements.map(({ id }) => id) });
});

test("report without imagery", async ({ page }) => {
  const roof = (await loadSampleData(page)).at(-1);
  await setSimulation(page, { isOnline: false });

  await printReport(page, "report-offline", { measurementIds: [roof.id] });
});
