import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { computeSplit } from "../../../src/utils/geometry/split/computeSplit";
import { addTestPhoto, listPhotoFileUris } from "../../support/photos";
import { createSquare, SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

async function listNonEmptyTables(database) {
  const tables = await database.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const firstRows = await Promise.all(tables.map(({ name }) => database.getFirstAsync(`SELECT 1 FROM ${name}`)));
  return tables.filter((_table, index) => firstRows[index]).map(({ name }) => name);
}

test("deleting a project leaves no row and no file behind", async () => {
  const app = await startTestApp();
  const { library, splits, database } = app.services;
  const tablesBefore = await listNonEmptyTables(database);
  const { project, folder } = await library.createProject("Farm", "Fields");
  const measurement = await library.createMeasurement({ name: "North", points: SQUARE_100_M, folderId: folder.id });
  await addTestPhoto(app, measurement.id);
  await splits.saveSplit(measurement, await computeSplit(measurement, "grid", { cellSizeM: 50, rotationDeg: 0 }));

  await library.deleteScope({ projectId: project.id });

  expect(await listNonEmptyTables(database)).toEqual(tablesBefore);
  expect(listPhotoFileUris(app)).toEqual([]);
});

test("deleting a folder spares its sibling's measurements and photos", async () => {
  const app = await startTestApp();
  const { library } = app.services;
  const { project, folder } = await library.createProject("Farm", "Fields");
  const sibling = await library.createFolder(project.id, "Roofs");
  const [deleted, kept] = await library.createMeasurements(
    [folder, sibling].map(({ id, name }) => ({ name, points: SQUARE_100_M, folderId: id })),
  );
  await addTestPhoto(app, deleted.id);
  const keptPhoto = await addTestPhoto(app, kept.id);

  await library.deleteScope({ folderId: folder.id });

  expect(await library.listMeasurements({})).toEqual([kept]);
  expect(listPhotoFileUris(app)).toEqual([keptPhoto.uri]);
});

test("refuses project and folder names of 81 characters, and names the limit", async () => {
  const { library } = (await startTestApp()).services;
  const { project, folder } = await library.createProject("Farm", "Fields");
  const expectedError = { code: "text_too_long", details: { maxLength: 80 } };

  await expect(library.renameProject(project.id, "n".repeat(81))).rejects.toMatchObject(expectedError);
  await expect(library.renameFolder(folder.id, "n".repeat(81))).rejects.toMatchObject(expectedError);
});

test("folder totals equal the sum of their measurements after any sequence of edits", async () => {
  const editArbitrary = fc.record({
    action: fc.constantFrom("create", "create", "createLine", "reshape", "move", "delete"),
    index: fc.nat(),
    folderIndex: fc.nat(1),
    sideM: fc.constantFrom(0.5, 33.3, 100, 250_000),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { maxLength: 25, size: "max" }), async (edits) => {
      const { library } = (await startTestApp()).services;
      const { project, folder } = await library.createProject("Farm", "First");
      const folderIds = [folder.id, (await library.createFolder(project.id, "Second")).id];
      for (const { action, index, folderIndex, sideM } of edits) {
        const ids = await library.listMeasurementIds({ scope: {} });
        const id = ids[index % ids.length];
        const input = { name: "Plot", points: createSquare(sideM), folderId: folderIds[folderIndex] };
        const commands = {
          create: () => library.createMeasurement(input),
          createLine: () => library.createMeasurement({ ...input, kind: "line" }),
          reshape: () => library.updateMeasurementShape(id, input),
          move: () => library.moveMeasurements([id], input.folderId),
          delete: () => library.deleteScope({ measurementIds: [id] }),
        };
        await commands[id ? action : "create"]();
      }

      for (const folderId of folderIds) {
        const measurements = await library.listMeasurements({ folderId });
        expect(await library.getFolderSummary(folderId)).toMatchObject({
          measurementCount: measurements.length,
          areaM2:
            measurements.length === 0
              ? 0
              : expect.closeTo(
                  sumBy(measurements, ({ areaM2 }) => areaM2),
                  3,
                ),
        });
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});
