import { readFileSync } from "node:fs";
import { mapValues, range } from "es-toolkit";
import { simulateWalk } from "../../dev/simulatedWalk";
import { listPhotoRecords } from "../../src/db/photoRepository";
import { SHARED_FILE_LIFETIME_MS } from "../../src/services/temporaryFiles";
import { serializeGeoJson } from "../../src/utils/formats/export/geoJson";
import { DEFAULT_PROJECT_ID } from "../../src/utils/schemas/librarySchemas";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { captureStorage, createFaultPlatform, FAULT_KINDS } from "../support/faultInjection";
import {
  createTestMeasurement,
  DEFAULT_NAMES,
  readLibraryState,
  saveTestGrid,
  seedLibrary,
} from "../support/libraryState";
import { addTestPhoto, createJpegBytes } from "../support/photos";
import { createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";

const GENERATED_VALUE_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

let seed;

// `prepare` runs before the fault is armed.
const OPERATIONS = {
  "save, creating the default project": {
    async prepare({ services, stores }) {
      await services.library.deleteScope({ projectId: DEFAULT_PROJECT_ID });
      stores.draft.getState().appendVertices(SQUARE_100_M);
    },
    run: ({ stores }) => stores.draft.getState().saveAsNew({ name: "New field", defaultNames: DEFAULT_NAMES }),
  },
  "edit a shape": {
    async prepare({ stores }) {
      await stores.draft.getState().startEditing(seed.field);
      stores.draft.getState().appendVertex(offsetPoint(-90, 0));
    },
    run: ({ stores }) => stores.draft.getState().saveEdit(),
  },
  "finish a walk": {
    async prepare({ services, stores }) {
      for (const fix of simulateWalk(SQUARE_100_M, { seed: 1, jumpRate: 0 })) {
        await services.walks.appendFix(fix);
      }
      await stores.walk.getState().initialize();
    },
    async run({ stores }) {
      if (!(await stores.walk.getState().finishWalk())) {
        throw stores.overlays.getState().toast.error;
      }
    },
  },
  "edit a name and note": {
    run: ({ services }) => services.library.updateMeasurement(seed.field.id, { name: "Top field", note: "Sown" }),
  },
  move: {
    run: ({ services }) => services.library.moveMeasurements([seed.field.id, seed.fence.id], seed.folder.id),
  },
  "save a split": { run: (app) => saveTestGrid(app, seed.field, 25) },
  duplicate: { run: ({ services }) => services.library.duplicateMeasurement(seed.field.id, "Copy") },
  "delete measurements": {
    run: ({ services }) => services.library.deleteScope({ measurementIds: [seed.field.id, seed.paddy.id] }),
  },
  "delete a project": { run: ({ services }) => services.library.deleteScope({ projectId: seed.project.id }) },
  "add a photo": {
    async run({ platform, services, stores }) {
      platform.photoPicker.queuePhoto(seed.jpegBytes);
      await services.photos.addPickedPhotos(seed.fence.id, await stores.library.getState().takePhoto(seed.fence.id));
    },
  },
  "delete a photo": { run: ({ services }) => services.photos.deletePhoto(seed.photoId) },
  import: {
    async run({ platform, services: { imports } }) {
      platform.documentPicker.queueFile("parcels.geojson", seed.importText);
      const { plots } = await imports.previewFile(await imports.pickFile());
      await imports.savePlots({ plots, folderId: seed.folder.id });
    },
  },
  backup: {
    // A photo this large makes the archive take more than one write.
    async prepare({ platform, services }) {
      const [{ uri }] = await services.photos.listPhotos(seed.paddy.id);
      await platform.fileSystem.writeBytes(uri, new Uint8Array(600_000));
    },
    run: (app) => createBackupBytes(app),
    isReadOnly: true,
  },
  "restore by replacing": { run: (app) => restoreBackupBytes(app, seed.backupBytes, "replace") },
  "restore by merging": { run: (app) => restoreBackupBytes(app, seed.backupBytes, "merge") },
};

/** The backup of a second phone that began as a copy of `storage`, with an edit, an addition and a deletion. */
async function createDivergedBackup(storage, { field, paddy }) {
  const app = await startTestApp(createFaultPlatform(storage).platform);
  await app.services.library.updateMeasurement(field.id, { name: "Edited elsewhere" });
  await app.services.library.deleteScope({ measurementIds: [paddy.id] });
  app.stores.settings.getState().selectAreaUnit("rai");
  const { id } = await createTestMeasurement(app, "Added elsewhere");
  await addTestPhoto(app, id, { color: "yellow" });
  await addTestPhoto(app, field.id, { color: "black" });
  return createBackupBytes(app);
}

beforeAll(async () => {
  const app = await startTestApp();
  const records = await seedLibrary(app);
  const storage = await captureStorage(app.platform);
  const parcels = range(45).map((index) => ({
    ...records.field,
    name: `Parcel ${index}`,
    points: createSquare(10 + index),
  }));
  seed = {
    ...records,
    storage,
    state: await readLibraryState(app),
    photoId: (await listPhotoRecords(app.services.database))[0].id,
    jpegBytes: await createJpegBytes(),
    importText: await serializeGeoJson(parcels),
    backupBytes: await createDivergedBackup(storage, records),
  };
});

afterEach(() => jest.restoreAllMocks());

/** Masks the IDs and timestamps that an operation generates, so that two runs of it compare equal. */
async function readComparableState(app) {
  const seededValues = new Set(JSON.stringify(seed.state).match(GENERATED_VALUE_PATTERN));
  const maskRecord = (record) =>
    JSON.stringify(record).replace(GENERATED_VALUE_PATTERN, (value) => (seededValues.has(value) ? value : "generated"));
  const { draft, walk, settings } = app.stores;
  return {
    ...mapValues(await readLibraryState(app), (records) => records.map(maskRecord).sort()),
    draftPointCount: draft.getState().points.length,
    hasWalk: walk.getState().phase !== "idle",
    areaUnit: settings.getState().areaUnit,
  };
}

/** Restarts once shared files have expired. */
async function restartOnStorage(storage) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + SHARED_FILE_LIFETIME_MS);
  const app = await startTestApp(createFaultPlatform(storage).platform);
  await new Promise(setImmediate);
  clock.mockRestore();
  return app;
}

async function listLeftoverFiles({ platform, services }) {
  const namedUris = (await listPhotoRecords(services.database)).map(services.photos.resolvePhotoUri);
  const tileDirectoryUri = `${platform.fileSystem.documentDirectoryUri}tiles/`;
  return platform.fileSystem
    .listFileUris()
    .filter((uri) => !namedUris.includes(uri) && !uri.startsWith(tileDirectoryUri));
}

/** Resolves with the `outcome`, "resolved", "rejected" or "killed", the `liveState` and the `restartedApp`. */
async function runWithFault({ prepare, run }, faultKind, writeIndex) {
  const { platform, injector } = createFaultPlatform(seed.storage);
  const app = await startTestApp(platform);
  await prepare?.(app);
  await app.stores.draft.getState().flushDraft();
  await new Promise(setImmediate);

  const preparedState = await readComparableState(app);
  const killed = injector.armFault(faultKind, writeIndex).then(() => ({ outcome: "killed" }));
  const settled = run(app).then(
    () => ({ outcome: "resolved" }),
    (error) => ({ outcome: "rejected", error }),
  );
  const result = await Promise.race([killed, settled]);
  await new Promise(setImmediate);
  const { writeCount, isKilled } = injector;
  const liveState = isKilled ? null : await readComparableState(app);
  return {
    ...result,
    preparedState,
    writeCount,
    liveState,
    restartedApp: await restartOnStorage(await captureStorage(platform)),
  };
}

describe.each(Object.keys(OPERATIONS))("%s", (operationName) => {
  const operation = OPERATIONS[operationName];
  let stateBefore;
  let stateAfter;
  let writeCount;

  beforeAll(async () => {
    const faultlessRun = await runWithFault(operation, "error", Infinity);
    ({ writeCount, preparedState: stateBefore, liveState: stateAfter } = faultlessRun);
    expect(faultlessRun.error).toBeUndefined();
    expect(JSON.stringify(stateAfter) === JSON.stringify(stateBefore)).toBe(Boolean(operation.isReadOnly));
  });

  test("has the number of writes that docs/backup.md states", () => {
    const row = new RegExp(`^\\| ${operationName} +\\| (\\d+) +\\|$`, "im").exec(
      readFileSync("docs/backup.md", "utf8"),
    );

    expect(Number(row?.[1])).toBe(writeCount);
  });

  test.each(FAULT_KINDS)(
    "leaves the library, draft and settings wholly before or after with the fault %s at each write",
    async (faultKind) => {
      for (const writeIndex of range(writeCount)) {
        const { outcome, error, liveState, restartedApp } = await runWithFault(operation, faultKind, writeIndex);
        const state = await readComparableState(restartedApp);
        const isBefore = JSON.stringify(state) === JSON.stringify(stateBefore);
        const expectsBefore = outcome === "killed" ? isBefore : outcome === "rejected";

        expect({
          writeIndex,
          state,
          liveState: liveState ?? state,
          leftoverFiles: await listLeftoverFiles(restartedApp),
          errorCode: faultKind === "diskFull" && error ? error.code : "disk_full",
        }).toEqual({
          writeIndex,
          state: expectsBefore ? stateBefore : stateAfter,
          liveState: state,
          leftoverFiles: [],
          errorCode: "disk_full",
        });
      }
    },
  );
});
