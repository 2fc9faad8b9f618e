import { PNG_SIGNATURE_BASE64 } from "../../fakes/fakeViewCapture";
import { parseImportFile } from "../../../src/utils/formats/import/parseImportFile";
import { computeDestination } from "../../../src/utils/geometry/geodesic";
import { computeSplit } from "../../../src/utils/geometry/split/computeSplit";
import { createExportedMeasurement, exportScope, OFFLINE_STAGE } from "../../support/exportScenario";
import { createSquare, DEFAULT_ORIGIN } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

const STAGE = { ...OFFLINE_STAGE, captureCard: async () => PNG_SIGNATURE_BASE64 };
const VECTOR_FORMATS = ["csv", "kml", "gpx", "geojson", "shapefile", "dxf"];

async function startWithMeasurement(fields) {
  const app = await startTestApp();
  const measurement = await createExportedMeasurement(app, fields);
  return { app, measurement, scope: { measurementIds: [measurement.id] } };
}

function saveGrid({ services }, measurement) {
  return services.splits.saveSplit(measurement, computeSplit(measurement, "grid", { cellSizeM: 50, rotationDeg: 0 }));
}

const listCachedUris = ({ platform: { fileSystem } }) => fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
const readFeatures = ({ bytes }) => JSON.parse(new TextDecoder().decode(bytes)).features;

test.each([
  ["pdf", "pdf", "application/pdf", "%PDF"],
  ["png", "png", "image/png", "\uFFFDPNG"],
  ["csv", "csv", "text/csv", "name,"],
  ["kml", "kml", "application/vnd.google-earth.kml+xml", "<?xml"],
  ["gpx", "gpx", "application/gpx+xml", "<?xml"],
  ["geojson", "geojson", "application/geo+json", '{"type"'],
  ["shapefile", "zip", "application/zip", "PK"],
  ["dxf", "dxf", "image/vnd.dxf", "0\r\nSECTION"],
])("shares %s under a safe name and leaves only the shared file", async (format, extension, mimeType, signature) => {
  const { app, scope } = await startWithMeasurement({ name: "Ruộng/田?" });

  const file = await exportScope(app, scope, { format, stage: STAGE });

  expect(file).toMatchObject({ name: `Ruộng 田.${extension}`, mimeType });
  expect(new TextDecoder().decode(file.bytes).slice(0, signature.length)).toBe(signature);
  expect(listCachedUris(app)).toEqual([file.uri]);
});

test("exports a folder's measurements by name, across query pages", async () => {
  const { app, measurement } = await startWithMeasurement({ name: "Plot 000" });
  const names = Array.from({ length: 450 }, (_, index) => `Plot ${String(450 - index).padStart(3, "0")}`);
  const { folderId, points } = measurement;
  await app.services.library.createMeasurements(names.map((name) => ({ name, folderId, points })));

  const file = await exportScope(app, { folderId }, { format: "geojson" });

  expect(file.name).toBe("General.geojson");
  expect(readFeatures(file).map(({ properties }) => properties.name)).toEqual([...names, "Plot 000"].reverse());
});

test.each(["kml", "gpx", "geojson"])("a split plot re-imports from %s as one plot by default", async (format) => {
  const { app, measurement, scope } = await startWithMeasurement();
  await saveGrid(app, measurement);

  const { bytes } = await exportScope(app, scope, { format });

  expect((await parseImportFile(bytes)).measurements).toHaveLength(1);
});

test("adds the cells of a saved grid on request", async () => {
  const { app, measurement, scope } = await startWithMeasurement();
  await saveGrid(app, measurement);

  const file = await exportScope(app, scope, { format: "geojson", includesSplits: true });

  expect(readFeatures(file).map(({ properties }) => properties.kind)).toEqual(["area", ...Array(4).fill("cell")]);
});

test("omits a grid that was saved before the shape changed", async () => {
  const { app, measurement, scope } = await startWithMeasurement();
  await saveGrid(app, measurement);
  await app.services.library.updateMeasurementShape(measurement.id, { points: createSquare(80), holes: [] });

  const file = await exportScope(app, scope, { format: "geojson", includesSplits: true });

  expect(readFeatures(file)).toHaveLength(1);
});

test.each(["", "a"])("keeps surrogate pairs whole in a file of several writes (prefix %j)", async (prefix) => {
  const { app, measurement, scope } = await startWithMeasurement();
  const note = prefix + "🌾".repeat(600_000);
  const content = { measurements: [{ ...measurement, note }] };

  const file = await exportScope(app, scope, { format: "geojson", content });

  expect(readFeatures(file)[0].properties.description === note).toBe(true);
});

describe.each(VECTOR_FORMATS)("%s", (format) => {
  const points = Array.from({ length: 1000 }, (_, index) => computeDestination(DEFAULT_ORIGIN, 0.36 * index, 500));

  test("reports rising progress that ends at 1", async () => {
    const { app, scope } = await startWithMeasurement({ points });
    const fractions = [];

    await exportScope(app, scope, { format }, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test("a cancellation shares nothing and leaves no file", async () => {
    const { app, scope } = await startWithMeasurement({ points });
    const controller = new AbortController();

    const result = exportScope(
      app,
      scope,
      { format },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(app.platform.shareSheet.sharedFiles).toEqual([]);
    expect(listCachedUris(app)).toEqual([]);
  });
});

test.each(["kml", "shapefile", "pdf", "png"])(
  "a full disk fails %s with disk_full and leaves no file",
  async (format) => {
    const { app, scope } = await startWithMeasurement();
    app.platform.fileSystem.setDiskFull(true);

    await expect(exportScope(app, scope, { format, stage: STAGE })).rejects.toMatchObject({ code: "disk_full" });

    expect(listCachedUris(app).filter((uri) => !uri.includes("/Print/"))).toEqual([]);
  },
);
