import fc from "fast-check";
import { PLOT_COLORS } from "../../../src/utils/theme";
import { createBackupBytes, restoreBackupBytes } from "../../support/backups";
import { createTestMeasurement, readLibraryState, saveTestGrid } from "../../support/libraryState";
import { addTestPhoto } from "../../support/photos";
import { startTestApp } from "../../support/startTestApp";
import { PARCEL_LAYER } from "../../support/tiles";

const OPTIONS = { seed: 8, numRuns: 30 };

const text = fc.oneof(
  fc.string({ unit: "grapheme", maxLength: 12 }),
  fc.constantFrom("'; DROP TABLE projects; --", '"\\u0041\n\t', "__proto__", "General", "\u2028x\uFEFFy"),
);
const name = text.filter((value) => value.trim() !== "");
const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: createDouble(-90, 90), lng: createDouble(-180, 180) });
const ring = fc.array(point, { minLength: 3, maxLength: 8 });

const measurement = fc.record({
  name,
  note: text,
  shape: fc.oneof(
    fc.record({ kind: fc.constant("area"), points: ring, holes: fc.array(ring, { maxLength: 2 }) }),
    fc.record({ kind: fc.constant("line"), points: fc.array(point, { minLength: 2, maxLength: 8 }) }),
    fc.constant(null),
  ),
  color: fc.constantFrom(...Object.keys(PLOT_COLORS)),
  source: fc.constantFrom("drawn", "imported", "gps"),
  roofPitchDeg: fc.option(createDouble(0, 60)),
  accuracyM: fc.option(createDouble(0, 100)),
  photoContents: fc.array(fc.uint8Array({ maxLength: 20_000, size: "max" }), { maxLength: 2 }),
});
const folder = fc.record({ name, measurements: fc.array(measurement, { maxLength: 3 }) });
const library = fc.record({
  projects: fc.array(fc.record({ name, folders: fc.array(folder, { maxLength: 2 }) }), { maxLength: 3 }),
  layers: fc.array(fc.record({ name, opacity: createDouble(0, 1), enabled: fc.boolean() }), { maxLength: 2 }),
});

/** A null `shape` stands for a square with a saved grid. */
async function storeMeasurement(app, folderId, { name, shape, photoContents, ...fields }) {
  const record = await createTestMeasurement(app, name, { ...fields, ...shape, folderId });
  if (!shape) {
    await saveTestGrid(app, record);
  }
  for (const bytes of photoContents) {
    await app.platform.fileSystem.writeBytes((await addTestPhoto(app, record.id)).uri, bytes);
  }
}

async function startAppWithLibrary({ projects, layers }) {
  const app = await startTestApp();
  for (const { name, folders } of projects) {
    const { project } = await app.services.library.createProject(name);
    for (const { name, measurements } of folders) {
      const { id } = await app.services.library.createFolder(project.id, name);
      await Promise.all(measurements.map((input) => storeMeasurement(app, id, input)));
    }
  }
  await Promise.all(layers.map((layer) => app.services.mapLayers.saveLayer({ ...PARCEL_LAYER, ...layer })));
  return app;
}

const forAnyTwoLibraries = (check) =>
  fc.assert(
    fc.asyncProperty(library, library, async (...inputs) =>
      check(...(await Promise.all(inputs.map(startAppWithLibrary)))),
    ),
    OPTIONS,
  );

test("any library survives a backup and a replace of any other unchanged, photo bytes included", () =>
  forAnyTwoLibraries(async (source, target) => {
    await restoreBackupBytes(target, await createBackupBytes(source), "replace");

    expect(await readLibraryState(target)).toEqual(await readLibraryState(source));
  }));

test("a merge of any two libraries keeps every measurement and photo, and repeating it changes nothing", () =>
  forAnyTwoLibraries(async (source, target) => {
    const states = [await readLibraryState(source), await readLibraryState(target)];
    const bytes = await createBackupBytes(source);

    await restoreBackupBytes(target, bytes, "merge");
    const mergedState = await readLibraryState(target);
    const { hasChanges } = await restoreBackupBytes(target, bytes, "merge");

    expect(mergedState.measurements).toHaveLength(states.flatMap(({ measurements }) => measurements).length);
    expect(new Set(mergedState.photos)).toEqual(new Set(states.flatMap(({ photos }) => photos)));
    expect(hasChanges).toBe(false);
    expect(await readLibraryState(target)).toEqual(mergedState);
  }));
