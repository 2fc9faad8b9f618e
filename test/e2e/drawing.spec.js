import { downloadFile } from "./files";
import { chooseTool, getVertexHandle, holdAndMove, readMainFigure, saveDrawing, tapOffsets } from "./mapActions";
import { expect, openLibraryRows, openPreview, pressByKey, test } from "./preview";

// At the preview's first camera a screen point is 3.257 m, so this square has sides of 651 m.
const SQUARE_OFFSETS = [
  [-100, -100],
  [100, -100],
  [100, 100],
  [-100, 100],
];

async function reopenMeasurement(page, name) {
  await openPreview(page);
  await openLibraryRows(page, name);
}

async function exportGeometry(page) {
  await pressByKey(page, "library.export");
  const { buffer } = await downloadFile(page, "export.formats.geojson.title");
  return JSON.parse(buffer).features[0].geometry;
}

test.beforeEach(({ page }) => openPreview(page));

test("a plot is tapped, dragged, converted, saved and found after a reload", async ({ page }) => {
  await tapOffsets(page, SQUARE_OFFSETS);
  await expect.poll(() => readMainFigure(page)).toBeCloseTo(42.5, 0);

  // The vertex rides 48 points above the pointer, so it moves 50 points east and adds an eighth.
  await holdAndMove(page, await getVertexHandle(page, 3), [56, 54]);
  await expect.poll(() => readMainFigure(page)).toBeGreaterThan(46);
  await page.mouse.up();
  const hectares = await readMainFigure(page);

  await page.getByRole("button", { name: /^Change area unit/ }).click();
  await page.getByRole("radio", { name: /^Rai,/ }).click();
  await expect.poll(() => readMainFigure(page)).toBeCloseTo(hectares * 6.25, 1);
  const raiText = await page.getByTestId("main-figure").textContent();

  await saveDrawing(page, "North field");
  await reopenMeasurement(page, "North field");

  await expect(page.getByText(raiText).last()).toBeVisible();
});

test("a double click adds one point, which survives a reload", async ({ page }) => {
  await page.getByTestId("map-surface").dblclick({ position: { x: 150, y: 300 } });
  await expect(page.getByTestId("readout-detail")).toHaveText("1 point");
  await page.evaluate(() => window.preview.stores.draft.getState().flushDraft());

  await openPreview(page);

  await expect(page.getByTestId("readout-detail")).toHaveText("1 point");
});

test("an exclusion is saved, reopened and exported", async ({ page }) => {
  await tapOffsets(page, SQUARE_OFFSETS);
  await chooseTool(page, "map.exclusions.add");
  await tapOffsets(
    page,
    SQUARE_OFFSETS.map(([x, y]) => [x / 2, y / 2]),
  );
  await pressByKey(page, "common.done");
  await expect.poll(() => readMainFigure(page)).toBeCloseTo(0.75 * 42.5, 0);

  await saveDrawing(page, "Pond field");
  await reopenMeasurement(page, "Pond field");

  expect(await exportGeometry(page)).toMatchObject({ type: "Polygon", coordinates: [{ length: 5 }, { length: 5 }] });
});

test("a line is saved, reopened and exported", async ({ page }) => {
  await chooseTool(page, "map.more.distance", "radio");
  await tapOffsets(page, SQUARE_OFFSETS.slice(0, 3));
  await expect.poll(() => readMainFigure(page)).toBeCloseTo(1303, -1);

  await saveDrawing(page, "East fence");
  await reopenMeasurement(page, "East fence");

  expect(await exportGeometry(page)).toMatchObject({ type: "LineString", coordinates: { length: 3 } });
});
