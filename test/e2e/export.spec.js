import sharp from "sharp";
import { downloadFile } from "./files";
import { expect, loadSampleData, navigateTo, openPreview, test } from "./preview";

test("the exported picture shows the plot's outline over the map", async ({ page }) => {
  await openPreview(page);
  const [{ id }] = await loadSampleData(page);
  await navigateTo(page, "Export", { scope: { measurementIds: [id] } });

  const { name, buffer } = await downloadFile(page, "export.formats.png.title");

  const pixels = new Uint32Array((await sharp(buffer).ensureAlpha().raw().toBuffer()).buffer);
  // Amber on imagery, #FBBF24, as little-endian RGBA. An outline drawing is black.
  const outlinePixelCount = pixels.filter((pixel) => pixel === 0xff24bffb).length;
  expect(name).toBe("North field.png");
  expect(outlinePixelCount).toBeGreaterThan(1000);
});
