import { readFile } from "node:fs/promises";
import { measurePolygon } from "../../src/utils/geometry/geodesic";
import { saveDrawing } from "./mapActions";
import { expect, navigateTo, openPreview, pressByKey, test } from "./preview";
import { startSimulatedWalk } from "./simulatedWalk";

test("a simulated walk is saved, reopened and exported", async ({ page }) => {
  await openPreview(page);
  await pressByKey(page, "map.modes.walk", { role: "radio" });
  await pressByKey(page, "walk.start");
  await startSimulatedWalk(page, 100);
  await page.getByText("Walk round 1 ha").waitFor({ state: "attached", timeout: 90_000 });
  await pressByKey(page, "walk.finish");
  await saveDrawing(page, "Walked field");
  const { params } = await page.evaluate(() => window.preview.navigation.getCurrentRoute());

  await openPreview(page);
  await navigateTo(page, "Detail", params);
  await expect(page.getByText("GPS accuracy")).toBeVisible();
  await page.getByRole("button", { name: "Export" }).click();
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: /^GeoJSON/ }).click();

  const { features } = JSON.parse(await readFile(await (await downloadPromise).path(), "utf8"));
  const points = features[0].geometry.coordinates[0].map(([lng, lat]) => ({ lat, lng }));
  expect(points.length).toBeLessThan(12);
  expect(Math.abs(measurePolygon({ points }).areaM2 - 10_000)).toBeLessThan(500);
});
