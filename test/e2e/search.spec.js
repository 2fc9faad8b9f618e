import { expect, openPreview, pressByKey, test } from "./preview";

test("a place is found in the gazetteer, and the map moves to it", async ({ page }) => {
  await openPreview(page);
  await pressByKey(page, "map.search");

  await page.getByRole("searchbox").fill("ha noi");
  await page
    .getByRole("button", { name: /^Hanoi,/ })
    .first()
    .click();

  await expect
    .poll(() => page.evaluate(() => window.preview.stores.mapView.getState().camera.center.lat))
    .toBeCloseTo(21.0245, 2);
});
