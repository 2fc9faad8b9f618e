import { createJpegBytes } from "../support/photos";
import { expect, loadSampleData, navigateTo, openPreview, pressByKey, test } from "./preview";

test("the browser's SQLite returns every sample shape unchanged from one query", async ({ page }) => {
  await openPreview(page);
  const created = await loadSampleData(page);

  const stored = await page.evaluate(() => window.preview.services.library.listMeasurements({}));

  expect(stored).toHaveLength(created.length);
  expect(stored).toEqual(expect.arrayContaining(created));
});

test("a gallery photo and an unfinished note survive a reload", async ({ page }) => {
  await openPreview(page);
  const { id } = (await loadSampleData(page)).find(({ name }) => name === "Home block");
  await navigateTo(page, "Detail", { measurementId: id });
  const chooserPromise = page.waitForEvent("filechooser");
  await pressByKey(page, "detail.photos.gallery");
  const buffer = Buffer.from(await createJpegBytes({ width: 3200, height: 2400 }));
  await (await chooserPromise).setFiles({ name: "field.jpg", mimeType: "image/jpeg", buffer });
  await page.getByRole("button", { name: "Photo 1 of 1" }).waitFor();
  await page.getByRole("textbox", { name: "Notes" }).fill("The gate is on the");
  await page.getByText("Saved", { exact: true }).waitFor();

  await openPreview(page);
  await navigateTo(page, "Detail", { measurementId: id });

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("The gate is on the");
  await expect(page.getByRole("button", { name: "Photo 1 of 1" }).locator("img")).toHaveJSProperty(
    "naturalWidth",
    1600,
  );
});
