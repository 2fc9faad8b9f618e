import sharp from "sharp";
import { addTestPhoto, createJpegBytes, listPhotoFileUris } from "../../support/photos";
import { SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

let app;
let measurementId;
beforeEach(async () => {
  app = await startTestApp();
  ({ id: measurementId } = await app.services.library.createMeasurement({ name: "North", points: SQUARE_100_M }));
});

test("stores an upright JPEG of at most 1,600 px without EXIF, and keeps no other copy", async () => {
  const photo = await addTestPhoto(app, measurementId, { width: 4000, height: 3000, orientation: 6 });

  const metadata = await sharp(Buffer.from(await app.platform.fileSystem.readBytes(photo.uri))).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
  expect(photo).toMatchObject({ width: 1200, height: 1600, localUri: `photos/${photo.id}.jpg` });
  expect(listPhotoFileUris(app)).toEqual([photo.uri]);
});

test("a file that is no image is refused, and the photos before it stay", async () => {
  const { photoPicker } = app.platform;
  photoPicker.queuePhoto(await createJpegBytes());
  photoPicker.queuePhoto(new TextEncoder().encode("not an image"));

  const addition = app.services.photos.addPickedPhotos(measurementId, await photoPicker.pickPhotos({ maxCount: 2 }));

  await expect(addition).rejects.toMatchObject({ code: "photo_unreadable" });
  const [photo] = await app.services.photos.listPhotos(measurementId);
  expect(listPhotoFileUris(app)).toEqual([photo.uri]);
});

test("a full disk is reported as such, and adds no photo", async () => {
  app.platform.photoPicker.queuePhoto(await createJpegBytes());
  const uris = await app.platform.photoPicker.takePhoto();
  app.platform.fileSystem.setDiskFull(true);

  await expect(app.services.photos.addPickedPhotos(measurementId, uris)).rejects.toMatchObject({ code: "disk_full" });

  expect(await app.services.photos.listPhotos(measurementId)).toEqual([]);
});

test("a photo for a deleted measurement leaves no file", async () => {
  await app.services.library.deleteScope({ measurementIds: [measurementId] });

  await expect(addTestPhoto(app, measurementId)).rejects.toMatchObject({ code: "measurement_not_found" });

  expect(listPhotoFileUris(app)).toEqual([]);
});

test("deleting a photo removes its row and its file only", async () => {
  const deleted = await addTestPhoto(app, measurementId);
  const kept = await addTestPhoto(app, measurementId);

  await app.services.photos.deletePhoto(deleted.id);

  expect(await app.services.photos.listPhotos(measurementId)).toEqual([kept]);
  expect(listPhotoFileUris(app)).toEqual([kept.uri]);
});
