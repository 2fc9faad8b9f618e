import { range } from "es-toolkit";
import { MAX_IMPORT_BYTE_COUNT } from "../../src/utils/formats/import/limits";
import { measureShape } from "../../src/utils/geometry/geodesic";
import { createPolygonFeature, formatGeoJson } from "../support/importFiles";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";

const defaultNames = { project: "My Project", folder: "General" };
const BOW_TIE = [0, 2, 1, 3].map((index) => SQUARE_100_M[index]);

let app;

beforeEach(async () => {
  app = await startTestApp();
});

async function previewContent(content, fileName = "Survey.geojson") {
  app.platform.documentPicker.queueFile(fileName, content);
  return app.services.imports.previewFile(await app.services.imports.pickFile());
}

const previewPolygons = (polygons, fileName) =>
  previewContent(formatGeoJson(polygons.map((rings) => createPolygonFeature(rings))), fileName);
const listStoredMeasurements = () => app.services.library.listMeasurements({});

test("a preview gives the total area, and leaves no record and no file", async () => {
  const { areaM2 } = await previewPolygons([[SQUARE_100_M, createSquare(10)], [createSquare(50)]]);

  expect(areaM2).toBeCloseTo(10_000 - 100 + 2500, 2);
  expect(await listStoredMeasurements()).toEqual([]);
  expect(app.platform.fileSystem.listFileUris(app.platform.fileSystem.cacheDirectoryUri)).toEqual([]);
});

test.each([
  ["Ruộng 2024.GeoJSON", "Ruộng 2024"],
  ["Lot 4.2", "Lot 4.2"],
  [".json", ".json"],
])("an unnamed plot in the file %j is named %j", async (fileName, name) => {
  expect((await previewPolygons([[SQUARE_100_M]], fileName)).plots[0].name).toBe(name);
});

test("a preview warns of crossing edges, of a hole across the outline and of a hole outside it", async () => {
  const { plots } = await previewPolygons([
    [SQUARE_100_M, createSquare(10)],
    [BOW_TIE],
    [SQUARE_100_M, createSquare(10, offsetPoint(50, 0))],
    [SQUARE_100_M, createSquare(10, offsetPoint(200, 0))],
  ]);

  expect(plots.map(({ hasCrossingEdges }) => hasCrossingEdges)).toEqual([false, true, true, false]);
  expect(plots.map(({ hasOutsideHole }) => hasOutsideHole)).toEqual([false, false, false, true]);
});

test("a preview warns of a name in an undeclared legacy encoding", async () => {
  const text = formatGeoJson(["Pré", "Bois"].map((name) => createPolygonFeature([SQUARE_100_M], { name })));

  const { plots } = await previewContent(Uint8Array.from(Buffer.from(text, "latin1")));

  expect(plots.map(({ hasUnreadableText }) => hasUnreadableText)).toEqual([true, false]);
});

test("a file over 20 MB is refused and deleted without being read", async () => {
  const { fileSystem } = app.platform;
  const readBytes = jest.spyOn(fileSystem, "readBytes");

  await expect(previewContent(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1))).rejects.toMatchObject({
    code: "file_too_large",
  });

  expect(readBytes).not.toHaveBeenCalled();
  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
});

test("a stored plot keeps its holes and has exactly the figures of measureShape", async () => {
  const points = createRing(range(700).map((index) => [300 * Math.cos(index / 112), 300 * Math.sin(index / 112)]));
  const holes = [createSquare(10)];
  const { plots } = await previewPolygons([[points, ...holes]]);

  await app.services.imports.savePlots({ plots, folderId: null, defaultNames });

  expect(await listStoredMeasurements()).toMatchObject([
    { source: "imported", points, holes, ...measureShape({ points, holes }) },
  ]);
});

test("cancelling halfway stores nothing", async () => {
  const { plots } = await previewPolygons(range(100).map(() => [SQUARE_100_M]));
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= 0.5 && controller.abort();

  const saving = app.services.imports.savePlots({ plots, defaultNames }, { signal: controller.signal, onProgress });

  await expect(saving).rejects.toMatchObject({ code: "cancelled" });
  expect(await listStoredMeasurements()).toEqual([]);
});
