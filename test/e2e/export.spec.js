import sharp from "sharp";
import { expect, loadSampleData, navigateTo, openPreview, pressByKey, test } from "./preview";

test("the exported picture shows the plot's outline over the map", async ({ page }) => {
  await openPreview(page);
  const [{ id }] = await loadSampleData(page);
  await navigateTo(page, "Export", { scope: { measurementIds: [id] } });

  const downloadPromise = page.waitForEvent("download");
  await pressByKey(page, "export.formats.png.title");
  const download = await downloadPromise;

  const pixels = new Uint32Array(
    (
      await sharp(await download.path())
        .ensureAlpha()
        .raw()
        .toBuffer()
    ).buffer,
  );
  // Amber on imagery, #FBBF24, as little-endian RGBA. An outline drawing is black.
  const outlinePixelCount = pixels.filter((pixel) => pixel === 0xff24bffb).length;
  expect(download.suggestedFilename()).toBe("North field.png");
  expect(outlinePixelCount).toBeGreaterThan(1000);
});
