import { navigateTo, pressByKey, translate } from "../e2e/preview";
import { createPolygonFeature, formatGeoJson, listPositions } from "../support/importFiles";
import { createRing, createSquare, SQUARE_100_M } from "../support/shapes";
import { captureScreen, test } from "./capture";

const FIELD = createRing([
  [-160, -90],
  [90, -120],
  [210, -20],
  [180, 130],
  [-130, 150],
]);
const PLOTS = [
  createPolygonFeature([FIELD, createSquare(70)], { name: "River field" }),
  createPolygonFeature(
    [
      createRing([
        [0, 0],
        [260, 20],
        [90, 170],
      ]),
    ],
    { name: "Ruộng lúa số 1" },
  ),
  createPolygonFeature([SQUARE_100_M]),
];
const WELL = { type: "Feature", properties: { name: "Well" }, geometry: { type: "Point", coordinates: [105.8, 21] } };
const DITCH = {
  type: "Feature",
  properties: { name: "Ditch" },
  geometry: { type: "LineString", coordinates: listPositions(FIELD) },
};
const FLAWED_PLOTS = [
  createPolygonFeature([[0, 2, 1, 3, 4].map((index) => FIELD[index])], { name: "Orchard" }),
  createPolygonFeature([FIELD], { name: "The long meadow behind the old mill, ".repeat(4) }),
];

async function chooseFile(page, openPicker, text) {
  const chooser = page.waitForEvent("filechooser");
  await openPicker();
  await (
    await chooser
  ).setFiles({ name: "Farm survey.geojson", mimeType: "application/json", buffer: Buffer.from(text) });
}

test("import", async ({ page }) => {
  const chooseAnother = (text) => chooseFile(page, () => pressByKey(page, "import.chooseAnotherFile"), text);

  await chooseFile(
    page,
    async () => {
      await navigateTo(page, "Import");
      await captureScreen(page, "import-intro");
    },
    "not a map file",
  );
  await captureScreen(page, "import-invalid");
  await chooseAnother(formatGeoJson([WELL, DITCH]));
  await captureScreen(page, "import-no-polygons");
  await chooseAnother(formatGeoJson(PLOTS, { crs: "EPSG:32648" }));
  await captureScreen(page, "import-projected");

  await chooseAnother(formatGeoJson([...FLAWED_PLOTS, ...PLOTS, WELL, DITCH]));
  await captureScreen(page, "import-warnings");
  await page.getByText("River field").scrollIntoViewIfNeeded();
  await captureScreen(page, "import-warnings-plots");

  await chooseAnother(formatGeoJson(PLOTS));
  await captureScreen(page, "import-preview");
  await pressByKey(page, "import.confirm", { values: { count: 3 } });
  await page.getByText(await translate(page, "import.done", { count: 3 })).waitFor();
  await captureScreen(page, "import-done");
});
