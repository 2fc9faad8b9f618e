import { expect, navigateTo, pressByKey, setSimulation, translate, updateSettings } from "../e2e/preview";
import { showCamera } from "../e2e/mapActions";
import { grantPremium } from "../e2e/premium";
import { captureScreen, test } from "./capture";

const FARM_CENTER = { lat: 47.0229, lng: -99.1686 };
const PARCEL_LAYER = {
  name: "Land parcels",
  kind: "xyz",
  url: "https://layers.example.test/parcels/{z}/{x}/{y}.png",
  wmsLayer: null,
  attribution: "County recorder",
  opacity: 1,
};
const BROKEN_LAYER = {
  ...PARCEL_LAYER,
  name: "Drainage",
  kind: "wms",
  url: "https://layers.example.test/wms",
  wmsLayer: "drains",
};

function saveLayer(page, layer) {
  return page.evaluate((fields) => window.preview.stores.tiles.getState().saveLayer(fields), layer);
}

async function fillByKey(page, key, text) {
  await page.getByRole("textbox", { name: await translate(page, key), exact: true }).fill(text);
}

async function createRegion(page, { layer, ...fields }) {
  const imagerySource = {
    kind: "xyz",
    url: "https://imagery.example.test/{z}/{x}/{y}.jpg",
    wmsLayer: null,
    name: null,
    attribution: "Preview imagery",
  };
  const source = { ...(layer ?? imagerySource), maxZoom: 19 };
  const extent = { centerLat: FARM_CENTER.lat, centerLng: FARM_CENTER.lng, radiusKm: 0.5, minZoom: 14, maxZoom: 16 };
  await page.evaluate((input) => window.preview.services.offlineRegions.createRegion(input), {
    ...extent,
    source,
    ...fields,
  });
}

function waitForIdleQueue(page) {
  return page.waitForFunction(() =>
    window.preview.stores.tiles.getState().regions.every(({ status }) => status === "done" || status === "failed"),
  );
}

test("map styles and locked screens", async ({ page }) => {
  await pressByKey(page, "map.style");
  await captureScreen(page, "map-styles");
  await pressByKey(page, "layers.title");
  await captureScreen(page, "layers-empty");
  await navigateTo(page, "OfflineMaps");
  await captureScreen(page, "offline-maps-empty");
  await navigateTo(page, "Settings");
  await pressByKey(page, "tileCache.clear");
  await captureScreen(page, "tile-cache-clear");
});

test("layers", async ({ page }) => {
  await grantPremium(page);
  await showCamera(page, { center: FARM_CENTER, zoom: 16 });
  await saveLayer(page, BROKEN_LAYER);
  await saveLayer(page, PARCEL_LAYER);
  await expect(page.getByText(BROKEN_LAYER.name)).toBeVisible();
  await captureScreen(page, "map-layers");

  await navigateTo(page, "Layers");
  await captureScreen(page, "layers");
  await pressByKey(page, "layers.add");
  await fillByKey(page, "layerEditor.url", "https://layers.example.test/parcels/{z}/{x}.png");
  await pressByKey(page, "layerEditor.preview");
  await captureScreen(page, "layer-editor-error");

  await fillByKey(page, "layerEditor.url", "https://layers.example.test/wms?service=WMS&request=GetCapabilities");
  await pressByKey(page, "layerEditor.chooseWmsLayer");
  await captureScreen(page, "layer-editor-wms-layers");
  await page.getByRole("button", { name: /Soil types/ }).click();
  await captureScreen(page, "layer-editor-wms");
  await pressByKey(page, "layerEditor.preview");
  await captureScreen(page, "layer-preview");
  await pressByKey(page, "common.close");

  await fillByKey(page, "layerEditor.wmsLayer", "soils");
  await pressByKey(page, "layerEditor.preview");
  await captureScreen(page, "layer-preview-error");
});

test("new region", async ({ page }) => {
  await grantPremium(page);
  await showCamera(page, { center: FARM_CENTER, zoom: 15 });
  await navigateTo(page, "NewRegion");
  await expect(page.getByText("Preview imagery")).toBeVisible();
  await captureScreen(page, "new-region");

  const radiusSlider = page.getByRole("slider").first();
  const { width, height } = await radiusSlider.boundingBox();
  await radiusSlider.click({ position: { x: width - 4, y: height / 2 } });
  await captureScreen(page, "new-region-too-large");

  await pressByKey(page, "newRegion.changeSource", {
    values: { name: await translate(page, "mapStyles.names.highDetail") },
  });
  await captureScreen(page, "new-region-source");
});

test("offline maps", async ({ page }) => {
  await grantPremium(page);
  await navigateTo(page, "OfflineMaps");
  await createRegion(page, { name: "Home farm" });
  await createRegion(page, { name: "Drains", layer: BROKEN_LAYER });
  await waitForIdleQueue(page);
  await page.evaluate(() => window.preview.stores.overlays.getState().hideToast());
  await createRegion(page, { name: "River block", radiusKm: 2, maxZoom: 17 });
  await page.waitForFunction(() => window.preview.stores.tiles.getState().download?.percent > 12);
  await captureScreen(page, "offline-maps");

  await setSimulation(page, { isOnline: false });
  await captureScreen(page, "offline-maps-no-signal");
  await pressByKey(page, "offlineMaps.open");
  await expect(page.getByText("Preview imagery")).toBeVisible();
  await captureScreen(page, "map-offline-region");

  await updateSettings(page, { mapStyle: "highDetail" });
  await showCamera(page, { center: { lat: 46, lng: -98 }, zoom: 16 });
  await expect(page.getByText("Preview imagery")).toBeHidden();
  await captureScreen(page, "map-offline-grey");
});
