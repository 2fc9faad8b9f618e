import { createExportedMeasurement, exportScope } from "../../support/exportScenario";
import { startTestApp } from "../../support/startTestApp";

const listLoadedExporterPaths = () => Object.keys(require.cache).filter((path) => path.includes("/formats/export/"));

test("start-up loads no exporter, and an export loads only its own", async () => {
  const app = await startTestApp();
  expect(listLoadedExporterPaths()).toEqual([]);

  const { folderId } = await createExportedMeasurement(app);
  await exportScope(app, { folderId }, { format: "gpx" });

  expect(listLoadedExporterPaths()).toContainEqual(expect.stringMatching(/gpx\.js$/));
  expect(listLoadedExporterPaths()).not.toContainEqual(expect.stringMatching(/kml|csv|dxf|shapefile|report/));
});
