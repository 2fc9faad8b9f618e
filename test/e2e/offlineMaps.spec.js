import { tapOffsets } from "./mapActions";
import { grantPremium } from "./premium";
import { expect, openPreview, pressByKey, test } from "./preview";

/** Clicks the slider's track at `fraction` of its length. */
async function setSlider(page, name, fraction) {
  const slider = page.getByRole("slider", { name });
  const { width, height } = await slider.boundingBox();
  const thumbRadius = 10;
  await slider.click({ position: { x: thumbRadius + fraction * (width - 2 * thumbRadius), y: height / 2 } });
}

/** Resolves with whether a decoded, downloaded tile of zoom `z` lies under the middle of the map. */
function isTileDisplayed(page, z) {
  return page.evaluate((zoom) => {
    const pattern = new RegExp(`/tiles/\\w+/${zoom}/`);
    return [...document.images].some((image) => {
      const { left, right, top, bottom } = image.getBoundingClientRect();
      const coversMiddle = left <= 195 && right >= 195 && top <= 340 && bottom >= 340;
      return pattern.test(image.src) && image.naturalWidth > 0 && coversMiddle;
    });
  }, z);
}

test("a downloaded region shows with the network off, and a plot on it measures correctly", async ({
  page,
  context,
}) => {
  await openPreview(page);
  await grantPremium(page);
  await pressByKey(page, "map.style");
  await pressByKey(page, "offlineMaps.title");
  await pressByKey(page, "offlineMaps.add");
  await setSlider(page, "Radius", 2 / 14);
  await setSlider(page, "Zoom from", 5 / 9);
  await setSlider(page, "Zoom to", 7 / 9);
  await pressByKey(page, "offlineMaps.download");
  await pressByKey(page, "newRegion.start");
  await expect(page.getByText("High detail · 1 km radius, zoom 15–17")).toBeVisible();
  await expect(page.getByText("Ready offline", { exact: true })).toBeVisible({ timeout: 60_000 });
  await page.evaluate(() => window.preview.services.tiles.storage.clearCache());

  await context.setOffline(true);
  await pressByKey(page, "offlineMaps.open");

  await expect(page.getByText("Offline map: Area 1")).toBeVisible();
  await expect.poll(() => isTileDisplayed(page, 15)).toBe(true);

  // At zoom 15 and 47.02° N a screen point is 3.26 m, so a square of 100 points has 10.6 ha.
  await tapOffsets(page, [
    [-50, -50],
    [50, -50],
    [50, 50],
    [-50, 50],
  ]);
  await expect(page.getByTestId("main-figure")).toHaveText(/^10\.6\d/);
});
