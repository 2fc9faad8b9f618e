import { createBackupBytes, restoreBackupBytes } from "../../support/backups";
import { createTestMeasurement, readLibraryState, saveTestGrid, seedLibrary } from "../../support/libraryState";
import { addTestPhoto } from "../../support/photos";
import { createSquare } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

let firstPhone;
let secondPhone;
let seeded;

const advanceClock = () => jest.setSystemTime(Date.now() + 60_000);
const mergeSecondIntoFirst = async () => restoreBackupBytes(firstPhone, await createBackupBytes(secondPhone), "merge");
const readField = () => firstPhone.services.library.getMeasurement(seeded.field.id);

async function listFolderPaths({ services }) {
  return (await services.library.listProjectTree()).flatMap((project) =>
    project.folders.map((folder) => `${project.name} › ${folder.name}: ${folder.measurementCount}`),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["setTimeout", "setImmediate", "nextTick", "queueMicrotask"] });
  firstPhone = await startTestApp();
  secondPhone = await startTestApp();
  seeded = await seedLibrary(firstPhone);
  advanceClock();
});

afterEach(() => jest.useRealTimers());

describe("between phones that began apart", () => {
  test("makes one My Project › General", async () => {
    await createTestMeasurement(secondPhone, "South field");

    await mergeSecondIntoFirst();

    expect(await listFolderPaths(firstPhone)).toEqual(["My Project › General: 3", "Ruộng nhà › Vụ mùa: 1"]);
  });

  test("makes one default project when the phones use different languages", async () => {
    await createTestMeasurement(secondPhone, "Südfeld", {
      defaultNames: { project: "Mein Projekt", folder: "Allgemein" },
    });

    await mergeSecondIntoFirst();

    expect(await listFolderPaths(firstPhone)).toEqual(["My Project › General: 3", "Ruộng nhà › Vụ mùa: 1"]);
  });

  test("unites projects and folders of the same name that were created on each phone", async () => {
    const { project, folder } = await secondPhone.services.library.createProject("My Project", "General");
    await secondPhone.services.library.createFolder(project.id, "Vụ mùa");
    await createTestMeasurement(secondPhone, "South field", { folderId: folder.id });

    await mergeSecondIntoFirst();

    expect(await listFolderPaths(firstPhone)).toEqual([
      "My Project › General: 3",
      "My Project › Vụ mùa: 0",
      "Ruộng nhà › Vụ mùa: 1",
    ]);
  });

  test("changes nothing when repeated", async () => {
    await seedLibrary(secondPhone);
    await mergeSecondIntoFirst();
    const state = await readLibraryState(firstPhone);

    const result = await mergeSecondIntoFirst();

    expect(result).toEqual({ measurementCount: 0, hasChanges: false, missingPhotoCount: 0 });
    expect(await readLibraryState(firstPhone)).toEqual(state);
  });

  test("keeps the phone's settings", async () => {
    secondPhone.stores.settings.getState().updateSettings({ areaUnit: "rai" });

    await mergeSecondIntoFirst();

    expect(firstPhone.stores.settings.getState().areaUnit).toBe("hectare");
  });
});

test("an empty library takes the backup's settings", async () => {
  firstPhone.stores.settings.getState().setLocalUnitSize("sao", 500);

  await restoreBackupBytes(secondPhone, await createBackupBytes(firstPhone), "merge");

  expect(secondPhone.stores.settings.getState().unitSizes).toEqual({ sao: 500 });
});

describe("between copies of one library", () => {
  beforeEach(async () => restoreBackupBytes(secondPhone, await createBackupBytes(firstPhone), "replace"));

  async function runInOrder(...steps) {
    for (const step of steps) {
      advanceClock();
      await step();
    }
  }

  const renameField = (app, name) => () => app.services.library.updateMeasurement(seeded.field.id, { name });

  async function reshapeAndSplitField(app) {
    const shape = { points: createSquare(150), holes: [] };
    await saveTestGrid(app, await app.services.library.updateMeasurementShape(seeded.field.id, shape));
  }

  test("takes the backup's edit when it is newer", async () => {
    await runInOrder(renameField(firstPhone, "Older"), renameField(secondPhone, "Newer"));

    await mergeSecondIntoFirst();

    expect((await readField()).name).toBe("Newer");
  });

  test("keeps the phone's edit when it is newer", async () => {
    await runInOrder(renameField(secondPhone, "Older"), renameField(firstPhone, "Newer"));

    await mergeSecondIntoFirst();

    expect((await readField()).name).toBe("Newer");
  });

  test("takes a newer move, folder name and layer setting", async () => {
    const { library, mapLayers } = secondPhone.services;
    await library.moveMeasurements([seeded.field.id], seeded.folder.id);
    await library.renameFolder(seeded.folder.id, "Vụ chiêm");
    await mapLayers.saveLayer({ id: (await mapLayers.listLayers())[0].id, opacity: 0.2 });

    await mergeSecondIntoFirst();

    expect(await listFolderPaths(firstPhone)).toEqual(["My Project › General: 1", "Ruộng nhà › Vụ chiêm: 2"]);
    expect(firstPhone.stores.tiles.getState().layers).toMatchObject([{ opacity: 0.2 }]);
  });

  test("keeps the photos of both, whichever edit wins", async () => {
    await addTestPhoto(firstPhone, seeded.field.id);
    await addTestPhoto(secondPhone, seeded.field.id);
    await runInOrder(renameField(secondPhone, "Newer"));

    await mergeSecondIntoFirst();

    expect(await firstPhone.services.photos.listPhotos(seeded.field.id)).toHaveLength(4);
  });

  test("deletes nothing that the backup lacks, and brings back what the phone lacks", async () => {
    const state = await readLibraryState(firstPhone);
    await secondPhone.services.library.deleteScope({ projectId: seeded.project.id });
    await firstPhone.services.library.deleteScope({ measurementIds: [seeded.field.id] });

    await mergeSecondIntoFirst();

    expect(await readLibraryState(firstPhone)).toEqual(state);
  });

  test("takes the newer split of an unchanged shape", async () => {
    await saveTestGrid(secondPhone, seeded.field, 25);

    await mergeSecondIntoFirst();

    expect((await firstPhone.services.splits.getSplit(seeded.field.id)).cells).toHaveLength(16);
  });

  test("keeps the phone's split when the backup's newer one is of the shape that lost", async () => {
    await runInOrder(
      () => reshapeAndSplitField(firstPhone),
      () => saveTestGrid(secondPhone, seeded.field, 25),
    );

    await mergeSecondIntoFirst();

    expect((await firstPhone.services.splits.getSplit(seeded.field.id)).cells).toHaveLength(9);
  });

  test("takes the backup's older split when it is of the shape that won", async () => {
    await runInOrder(
      () => reshapeAndSplitField(secondPhone),
      () => saveTestGrid(firstPhone, seeded.field, 25),
    );

    await mergeSecondIntoFirst();

    expect((await firstPhone.services.splits.getSplit(seeded.field.id)).cells).toHaveLength(9);
  });
});
