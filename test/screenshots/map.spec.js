import { chooseTool, getVertexHandle, holdAndMove, showCamera, tapOffsets } from "../e2e/mapActions";
import { loadSampleData, navigateTo, pressByKey, translate, updateSettings } from "../e2e/preview";
import { captureScreen, test } from "./capture";

const FIELD_OFFSETS = [
  [-140, -60],
  [135, -62],
  [138, 98],
  [-4, 100],
  [-98, 86],
  [-150, 18],
];
const POND_OFFSETS = [
  [-20, -20],
  [70, -25],
  [75, 50],
  [-10, 45],
];

function tapScaledOffsets(page, offsets) {
  const scale = page.viewportSize().height < 700 ? 0.6 : 1;
  return tapOffsets(
    page,
    offsets.map(([x, y]) => [x * scale, y * scale]),
  );
}

test("drawing and saving", async ({ page }) => {
  await captureScreen(page, "map-first-use");

  await tapScaledOffsets(page, FIELD_OFFSETS);
  await captureScreen(page, "map-tap");

  await holdAndMove(page, await getVertexHandle(page, 1), [30, 20]);
  await captureScreen(page, "map-drag");
  await page.mouse.up();

  await pressByKey(page, "map.modes.center", { role: "radio" });
  await (await getVertexHandle(page, 2)).click();
  await captureScreen(page, "map-center-selected");

  await pressByKey(page, "map.addPoint");
  await pressByKey(page, "map.modes.walk", { role: "radio" });
  await captureScreen(page, "map-walk");

  await pressByKey(page, "map.modes.tap", { role: "radio" });
  await tapScaledOffsets(page, [[-60, 130]]);
  await updateSettings(page, { areaUnit: "rai" });
  await captureScreen(page, "map-crossing");

  await pressByKey(page, "map.clear.label");
  await captureScreen(page, "map-clear");
  await pressByKey(page, "common.cancel");

  await pressByKey(page, "common.save");
  await pressByKey(page, "common.save");
  await captureScreen(page, "map-save");
});

test("unit picker", async ({ page }) => {
  await tapScaledOffsets(page, FIELD_OFFSETS);
  await updateSettings(page, { areaUnit: "hectare" });
  await pressByKey(page, "unitPicker.change", { values: { unit: await translate(page, "units.symbols.hectare") } });
  await captureScreen(page, "map-unit-picker");

  await page
    .getByRole("heading", { name: await translate(page, "units.groups.southeastAsia") })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "map-unit-picker-regional");
});

test("exclusions", async ({ page }) => {
  await tapScaledOffsets(page, FIELD_OFFSETS);
  await chooseTool(page, "map.exclusions.add");
  await captureScreen(page, "map-exclusion-start");

  await tapScaledOffsets(page, [...POND_OFFSETS, [60, -120]]);
  await captureScreen(page, "map-exclusion-refused");

  await pressByKey(page, "common.done");
  await pressByKey(page, "common.more");
  await captureScreen(page, "map-more");
});

test("distance among saved plots", async ({ page }) => {
  await loadSampleData(page);
  await chooseTool(page, "map.more.distance", "radio");
  await tapScaledOffsets(page, FIELD_OFFSETS.slice(0, 3));
  await captureScreen(page, "map-distance");
});

test("editing", async ({ page }) => {
  const measurements = await loadSampleData(page);
  await navigateTo(page, "Map", { editedMeasurementId: measurements.find(({ holes }) => holes.length > 0).id });
  await updateSettings(page, { areaUnit: "ft2", coordFormat: "dms" });
  await (await getVertexHandle(page, 1)).click();
  await captureScreen(page, "map-edit");
});

test("editing a large import", async ({ page }) => {
  const editedMeasurementId = await page.evaluate(async () => {
    const { lat, lng } = window.preview.simulation.getState().position;
    const points = Array.from({ length: 200_000 }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / 200_000;
      const radiusDeg = 0.004 + 0.0005 * Math.sin(7 * angleRad) + 0.0001 * Math.sin(61 * angleRad);
      return { lat: lat + radiusDeg * Math.sin(angleRad), lng: lng + 1.5 * radiusDeg * Math.cos(angleRad) };
    });
    const defaultNames = { project: "Imports", folder: "Wetlands" };
    return (await window.preview.services.library.createMeasurement({ name: "Lake shore", points, defaultNames })).id;
  });
  await navigateTo(page, "Map", { editedMeasurementId });
  await (await getVertexHandle(page, 200_000)).waitFor();
  await captureScreen(page, "map-edit-large");
});

test("first use from afar", async ({ page }) => {
  await showCamera(page, { center: { lat: 47.02, lng: -99.16 }, zoom: 12 });
  await updateSettings(page, { areaUnit: "rai" });
  await captureScreen(page, "map-first-use-far");
});
