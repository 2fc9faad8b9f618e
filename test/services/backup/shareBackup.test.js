import { randomBytes } from "node:crypto";
import JSZip from "jszip";
import { createBackupBytes, readBackupData } from "../../support/backups";
import { createTestMeasurement, seedLibrary } from "../../support/libraryState";
import { addTestPhoto } from "../../support/photos";
import { createPremiumPlatform } from "../../support/premium";
import { startTestApp } from "../../support/startTestApp";

const PHOTO_BYTES = 400_000;

async function startAppWithLargePhotos(photoCount) {
  const app = await startTestApp();
  const { id } = await createTestMeasurement(app, "North field");
  const photoUris = [];
  while (photoUris.length < photoCount) {
    const { uri } = await addTestPhoto(app, id);
    await app.platform.fileSystem.writeBytes(uri, new Uint8Array(randomBytes(PHOTO_BYTES)));
    photoUris.push(uri);
  }
  return { ...app, photoUris };
}

const listCacheFiles = ({ platform: { fileSystem } }) => fileSystem.listFileUris(fileSystem.cacheDirectoryUri);

test("shares one zip of data.json and photos/", async () => {
  const app = await startTestApp();
  await seedLibrary(app);

  const bytes = await createBackupBytes(app);

  const data = await readBackupData(bytes);
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual(["data.json", ...data.photos.map(({ localUri }) => localUri)]);
  expect(data).toMatchObject({ format: "hektami-backup", version: 1, appVersion: "1.0.0" });
  expect(data.settings).toMatchObject({ language: "en", areaUnit: "hectare" });
  expect(app.platform.shareSheet.sharedFiles[0]).toMatchObject({
    name: expect.stringMatching(/^Hektami-backup-\d{4}-\d\d-\d\d-\d{4}\.zip$/),
    mimeType: "application/zip",
  });
});

test("states the sizes in the first local header, as streaming unzip tools need", async () => {
  const header = Buffer.from(await createBackupBytes(await startTestApp()));

  const DATA_DESCRIPTOR_FLAG = 0x08;
  expect(header.readUInt16LE(6) & DATA_DESCRIPTOR_FLAG).toBe(0);
  expect(header.readUInt32LE(18)).toBeGreaterThan(0);
});

test("holds nothing about Premium", async () => {
  const data = await readBackupData(await createBackupBytes(await startTestApp(createPremiumPlatform())));

  expect(JSON.stringify(data)).not.toMatch(/premium|entitlement|monthly/i);
});

test("writes in chunks, and reads each photo only when its turn comes", async () => {
  const app = await startAppWithLargePhotos(10);
  const { fileSystem } = app.platform;
  const { readBytes } = fileSystem;
  const archiveSizes = [];
  fileSystem.readBytes = (uri) => {
    archiveSizes.push(fileSystem.files.get(listCacheFiles(app)[0]).length);
    return readBytes(uri);
  };

  await createBackupBytes(app);

  expect(archiveSizes[9]).toBeGreaterThan(6 * PHOTO_BYTES);
});

test("reports progress that never decreases and ends at 1", async () => {
  const fractions = [];

  await createBackupBytes(await startAppWithLargePhotos(4), { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test("a cancelled backup shares nothing, leaves no file and is not the last backup", async () => {
  const app = await startAppWithLargePhotos(4);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();

  await expect(createBackupBytes(app, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: "cancelled",
  });

  expect(app.platform.shareSheet.sharedFiles).toEqual([]);
  expect(listCacheFiles(app)).toEqual([]);
  expect(app.stores.backup.getState().lastBackupAt).toBeNull();
});

test("refuses to start without room for the archive, and says how much to free", async () => {
  const app = await startAppWithLargePhotos(5);
  app.platform.fileSystem.setFreeBytes(1.5e6);

  await expect(createBackupBytes(app)).rejects.toMatchObject({ code: "not_enough_space", details: { megabytes: 3 } });
});

test("reports a photo whose file is gone and backs up the rest", async () => {
  const app = await startAppWithLargePhotos(2);
  await app.platform.fileSystem.deleteEntry(app.photoUris[0]);

  const { missingPhotoCount } = await app.stores.backup.getState().shareBackup("Backup");

  expect(missingPhotoCount).toBe(1);
  expect((await JSZip.loadAsync(app.platform.shareSheet.sharedFiles[0].bytes)).file(/^photos/)).toHaveLength(1);
});

test("remembers the time of the last backup over a restart", async () => {
  const app = await startTestApp();
  const { createdAt } = await readBackupData(await createBackupBytes(app));

  const { stores } = await startTestApp(app.platform);

  expect(stores.backup.getState().lastBackupAt).toBe(createdAt);
});
