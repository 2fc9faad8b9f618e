import { openPreview, pressByKey, setSimulation, translate } from "../e2e/preview";
import { startSimulatedWalk, waitForWalkedDistance } from "../e2e/simulatedWalk";
import { captureScreen, test } from "./capture";

async function captureMessage(page, name, key, values) {
  await page
    .getByText(await translate(page, key, values))
    .first()
    .waitFor();
  await captureScreen(page, name);
}

const waitForAcceptedFix = (page) =>
  page.waitForFunction(() => window.preview.stores.walk.getState().fixStatus === "accepted");
const openWalkMode = (page) => pressByKey(page, "map.modes.walk", { role: "radio" });

test("locate-me", async ({ page }) => {
  await setSimulation(page, { locationPermission: "denied" });
  await pressByKey(page, "location.locate");
  await captureMessage(page, "locate-denied", "errors.location_denied");

  await setSimulation(page, { locationPermission: "coarse" });
  await pressByKey(page, "location.locate");
  await captureMessage(page, "locate-approximate", "location.approximate");
});

test("walk", async ({ page }) => {
  await openWalkMode(page);
  await waitForAcceptedFix(page);
  await captureScreen(page, "walk-ready");

  await pressByKey(page, "walk.start");
  await startSimulatedWalk(page, 100);
  await waitForWalkedDistance(page, 230);
  await page.getByText("Stop walking").dispatchEvent("click");
  await captureScreen(page, "walk-recording");

  await page.evaluate(() => window.preview.services.walks.listFixes());
  await setSimulation(page, { position: { lat: 47.0238, lng: -99.1682 } });
  await openPreview(page);
  await captureMessage(page, "walk-interrupted", "walk.interrupted.title");

  await pressByKey(page, "walk.interrupted.return");
  await waitForAcceptedFix(page);
  await captureScreen(page, "walk-paused");

  await pressByKey(page, "walk.finish");
  await captureScreen(page, "walk-finished");

  await pressByKey(page, "walk.start");
  await captureScreen(page, "walk-existing-points");
});

test("walk without a usable position", async ({ page }) => {
  await setSimulation(page, { locationPermission: "coarse" });
  await openWalkMode(page);
  await captureMessage(page, "walk-coarse", "walk.needsPreciseLocation");

  await setSimulation(page, { locationPermission: "granted", gpsSignal: "weak" });
  await pressByKey(page, "map.modes.tap", { role: "radio" });
  await openWalkMode(page);
  await pressByKey(page, "walk.addCorner");
  await captureMessage(page, "walk-waiting", "walk.waiting.inaccurate", { accuracy: 10 });

  await setSimulation(page, { gpsSignal: "good" });
  await captureMessage(page, "walk-corner", "walk.hints.corner");

  await pressByKey(page, "walk.threshold.title");
  await captureScreen(page, "walk-threshold");
});

test("coordinate entry", async ({ page }) => {
  const fillField = async (key, text) => page.getByLabel(await translate(page, key), { exact: true }).fill(text);
  await pressByKey(page, "common.more");
  await pressByKey(page, "map.more.enterPoint");
  await fillField("coordinateEntry.latLng", "47 01 22 N 99 10 07 W");
  await captureScreen(page, "entry-coordinates");
  await pressByKey(page, "coordinateEntry.addAndNext");

  await pressByKey(page, "coordinateEntry.methods.course", { role: "radio" });
  await fillField("coordinateEntry.bearing", "N 45 30 15 E");
  await fillField("coordinateEntry.distance", "152.4");
  await captureScreen(page, "entry-bearing");

  await pressByKey(page, "coordinateEntry.methods.utm", { role: "radio" });
  await fillField("coordinateEntry.easting", "48718");
  await pressByKey(page, "coordinateEntry.add");
  await captureScreen(page, "entry-utm-errors");
});
