import { noop } from "es-toolkit";
import { addTestPhoto, createJpegBytes, listPhotoFileUris } from "../support/photos";
import { SQUARE_100_M } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";

let app;
let platform;
let measurementId;
beforeEach(async () => {
  app = await startTestApp();
  ({ platform } = app);
  ({ id: measurementId } = await app.services.library.createMeasurement({ name: "North", points: SQUARE_100_M }));
});

/** Opens a camera that never returns, as when Android destroys the app behind it. */
function openCameraForever() {
  return new Promise((resolve) => {
    platform.photoPicker.takePhoto = () => {
      resolve();
      return new Promise(noop);
    };
    app.stores.library.getState().takePhoto(measurementId);
  });
}

function waitForRecovery(store) {
  return new Promise((resolve) => store.subscribe(({ recoveredMeasurementId: id }) => id && resolve(id)));
}

test("start-up deletes files that no row names and the picker's leftovers", async () => {
  const { fileSystem } = platform;
  const photo = await addTestPhoto(app, measurementId);
  await fileSystem.writeBytes(`${fileSystem.documentDirectoryUri}photos/orphan.jpg`, Uint8Array.of(1));
  await fileSystem.writeBytes(`${fileSystem.cacheDirectoryUri}ImagePicker/leftover.jpeg`, Uint8Array.of(1));

  await startTestApp(platform);

  expect(listPhotoFileUris(app)).toEqual([photo.uri]);
});

test("start-up survives a photo directory that cannot be listed", async () => {
  platform.fileSystem.listDirectory = () => Promise.reject(new Error("EIO"));

  const restartedApp = await startTestApp(platform);

  expect(await restartedApp.services.library.getMeasurement(measurementId)).not.toBeNull();
});

test("a photo taken while Android destroyed the app is attached at the next start", async () => {
  await openCameraForever();
  platform.photoPicker.queuePendingPhoto(await createJpegBytes());

  const { stores, services } = await startTestApp(platform);

  expect(await waitForRecovery(stores.library)).toBe(measurementId);
  expect(await services.photos.listPhotos(measurementId)).toHaveLength(1);
  expect(stores.library.getState().pickerMeasurementId).toBeNull();
});

test("a picker that has returned leaves no measurement waiting", async () => {
  await app.stores.library.getState().pickPhotos(measurementId);

  expect(JSON.parse(await platform.keyValueStorage.getItem("library")).state).toEqual({ pickerMeasurementId: null });
});

test("a refused permission rejects with camera_denied", async () => {
  platform.photoPicker.permissionAnswer = "denied";

  await expect(app.stores.library.getState().takePhoto(measurementId)).rejects.toMatchObject({ code: "camera_denied" });
});
