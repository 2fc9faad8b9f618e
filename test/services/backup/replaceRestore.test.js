import { createBackupBytes, editBackupBytes, openBackupBytes, restoreBackupBytes } from "../../support/backups";
import { createTestMeasurement, readLibraryState, seedLibrary } from "../../support/libraryState";
import { addTestPhoto } from "../../support/photos";
import { startTestApp } from "../../support/startTestApp";
import { PARCEL_LAYER } from "../../support/tiles";

let source;
let backupBytes;

beforeEach(async () => {
  source = await startTestApp();
  await seedLibrary(source);
  source.stores.settings.getState().updateSettings({ areaUnit: "rai", coordFormat: "dms" });
  backupBytes = await createBackupBytes(source);
});

const listPhotoFiles = ({ platform: { fileSystem } }) =>
  fileSystem.listFileUris(`${fileSystem.documentDirectoryUri}photos`);
const removeFirstPhoto = () => editBackupBytes(backupBytes, (data, zip) => zip.remove(data.photos[0].localUri));

async function startAppWithOwnData() {
  const app = await startTestApp();
  await addTestPhoto(app, (await createTestMeasurement(app, "Local field")).id);
  await app.services.mapLayers.saveLayer({ ...PARCEL_LAYER, name: "Local layer" });
  return app;
}

test("leaves exactly the backup's records and photo files", async () => {
  const app = await startAppWithOwnData();

  const result = await restoreBackupBytes(app, backupBytes, "replace");

  expect(result).toEqual({ measurementCount: 3, hasChanges: true, missingPhotoCount: 0 });
  expect(await readLibraryState(app)).toEqual(await readLibraryState(source));
  expect(listPhotoFiles(app).sort()).toEqual(listPhotoFiles(source).sort());
});

test("takes the backup's settings", async () => {
  const app = await startTestApp();

  await restoreBackupBytes(app, backupBytes, "replace");

  expect(app.stores.settings.getState()).toMatchObject({ areaUnit: "rai", coordFormat: "dms" });
});

test("keeps the phone's value of a setting that this release does not support", async () => {
  const app = await startTestApp();

  await restoreBackupBytes(
    app,
    await editBackupBytes(backupBytes, (data) => (data.settings.language = "xx")),
    "replace",
  );

  expect(app.stores.settings.getState()).toMatchObject({ language: "en", areaUnit: "rai" });
});

test("never grants Premium", async () => {
  const app = await startTestApp();
  const entitlement = { premium: true, plan: "lifetime", expiresAt: null };
  const bytes = await editBackupBytes(backupBytes, (data) => {
    Object.assign(data, { entitlement });
    Object.assign(data.settings, entitlement, { entitlement });
  });

  await restoreBackupBytes(app, bytes, "replace");

  const { stores } = await startTestApp(app.platform);
  expect(stores.entitlement.getState().premium).toBe(false);
  expect(app.stores.settings.getState()).not.toHaveProperty("premium");
});

test("brings a region back without tiles, and requests none", async () => {
  const app = await startTestApp();

  await restoreBackupBytes(app, backupBytes, "replace");

  expect(app.stores.tiles.getState().regions).toMatchObject([{ name: "Home farm", status: "cancelled", bytes: 0 }]);
  expect(app.platform.network.requestedUrls).toEqual([]);
});

test("reports a missing photo and restores the rest", async () => {
  const app = await startTestApp();
  const sourceState = await readLibraryState(source);

  const { missingPhotoCount } = await restoreBackupBytes(app, await removeFirstPhoto(), "replace");

  expect(missingPhotoCount).toBe(1);
  expect(await readLibraryState(app)).toEqual({ ...sourceState, photos: sourceState.photos.slice(1) });
});

test("keeps the phone's copy of a photo that the file lacks", async () => {
  const sourceState = await readLibraryState(source);

  const { missingPhotoCount } = await restoreBackupBytes(source, await removeFirstPhoto(), "replace");

  expect(missingPhotoCount).toBe(0);
  expect(await readLibraryState(source)).toEqual(sourceState);
});

test("repairs a photo whose file on the phone is truncated", async () => {
  const sourceState = await readLibraryState(source);
  await source.platform.fileSystem.writeBytes(listPhotoFiles(source)[0], new Uint8Array(3));

  await restoreBackupBytes(source, backupBytes, "replace");

  expect(await readLibraryState(source)).toEqual(sourceState);
  expect(listPhotoFiles(source)).toHaveLength(3);
});

test("derives the figures from the points", async () => {
  const app = await startTestApp();
  const bytes = await editBackupBytes(backupBytes, (data) =>
    data.measurements.forEach((record) => (record.areaM2 = 7)),
  );

  await restoreBackupBytes(app, bytes, "replace");

  const { measurements } = await readLibraryState(app);
  expect(measurements.find(({ name }) => name === "North field").areaM2).toBeCloseTo(10_000, 1);
});

test.each([0.2, 1])("changes nothing when cancelled at progress %d", async (cancelFraction) => {
  const app = await startAppWithOwnData();
  const state = await readLibraryState(app);
  const controller = new AbortController();
  const task = {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= cancelFraction && controller.abort(),
  };

  await expect(restoreBackupBytes(app, backupBytes, "replace", task)).rejects.toMatchObject({ code: "cancelled" });

  expect(await readLibraryState(app)).toEqual(state);
  expect(listPhotoFiles(app)).toHaveLength(1);
  expect(app.stores.settings.getState().areaUnit).toBe("hectare");
});

test("a restore that starts while a cancelled one is ending keeps its photos", async () => {
  const app = await startTestApp();
  const backup = await openBackupBytes(app, backupBytes);
  const { restoreBackup } = app.stores.backup.getState();
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: (fraction) => fraction >= 0.3 && controller.abort() };

  await Promise.allSettled([restoreBackup(backup, "replace", task), restoreBackup(backup, "replace")]);

  expect(await readLibraryState(app)).toEqual(await readLibraryState(source));
});

test("a restore that failed on a full disk can be repeated without picking the file again", async () => {
  const app = await startTestApp();
  const backup = await openBackupBytes(app, backupBytes);
  const { restoreBackup } = app.stores.backup.getState();
  app.platform.fileSystem.setDiskFull(true);
  await expect(restoreBackup(backup, "replace")).rejects.toMatchObject({ code: "not_enough_space" });
  app.platform.fileSystem.setDiskFull(false);

  await restoreBackup(backup, "replace");

  expect(await readLibraryState(app)).toEqual(await readLibraryState(source));
});
