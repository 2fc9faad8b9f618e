import { expect, loadSampleData, openPreview, test } from "./preview";

test("the browser's SQLite returns every sample shape unchanged from one query", async ({ page }) => {
  await openPreview(page);
  const created = await loadSampleData(page);

  const stored = await page.evaluate(() => window.preview.services.library.listMeasurements({}));

  expect(stored).toHaveLength(created.length);
  expect(stored).toEqual(expect.arrayContaining(created));
});
