import JSZip from "jszip";
import { v4 as createUuid } from "uuid";
import { createBackupBytes, editBackupBytes, openBackupBytes, restoreBackupBytes } from "../../support/backups";
import { createTestMeasurement, readLibraryState, seedLibrary } from "../../support/libraryState";
import { addTestPhoto } from "../../support/photos";
import { startTestApp } from "../../support/startTestApp";

let backupBytes;
let sourceState;

beforeAll(async () => {
  const app = await startTestApp();
  await seedLibrary(app);
  backupBytes = await createBackupBytes(app);
  sourceState = await readLibraryState(app);
});

const createZip = (path, content) => new JSZip().file(path, content).generateAsync({ type: "uint8array" });
const editBackup = (editContents) => () => editBackupBytes(backupBytes, editContents);
const addEntry = (path) => editBackup((_data, zip) => zip.file(path, "content", { createFolders: false }));
const flipByte = (offset) => backupBytes.map((byte, index) => (index === offset ? byte ^ 0x10 : byte));
const findJpegOffset = () => Buffer.from(backupBytes).indexOf(Buffer.from([0xff, 0xd8, 0xff]));

function declareDataSize(byteCount) {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt32LE(byteCount, bytes.indexOf("PK\x01\x02") + 24);
  return new Uint8Array(bytes);
}

test("shows what a backup holds", async () => {
  const backup = await openBackupBytes(await startTestApp(), backupBytes);

  expect(backup).toMatchObject({
    fileName: "backup.zip",
    missingPhotoCount: 0,
    counts: { projectCount: 2, folderCount: 2, measurementCount: 3, photoCount: 3, layerCount: 1, regionCount: 1 },
  });
});

test("resolves with null when the user picks no file", async () => {
  expect(await (await startTestApp()).services.backup.openBackup()).toBeNull();
});

test.each([
  ["an empty file", "backup_foreign", () => new Uint8Array()],
  ["a text file", "backup_foreign", () => "<kml/>"],
  ["a zip without data.json", "backup_foreign", () => createZip("doc.kml", "<kml/>")],
  ["another app's data.json", "backup_foreign", () => createZip("data.json", '{"version":1}')],
  ["a data.json of null", "backup_foreign", () => createZip("data.json", "null")],
  ["a truncated zip", "backup_damaged", () => backupBytes.slice(0, -30)],
  ["a zip signature alone", "backup_damaged", () => "PK"],
  ["a flipped bit in data.json", "backup_damaged", () => flipByte(500)],
  ["a flipped bit in a photo", "backup_damaged", () => flipByte(findJpegOffset() + 100)],
  ["a truncated data.json", "backup_damaged", () => createZip("data.json", '{"format":"hektami-backup"')],
  ["an entry larger than it declares", "backup_damaged", () => declareDataSize(100)],
  ["an entry that declares 1 GB", "backup_too_large", () => declareDataSize(1e9)],
  ["format version 2", "backup_unknown_version", editBackup((data) => (data.version = 2))],
  ["no format version", "backup_unknown_version", editBackup((data) => delete data.version)],
  [
    "format version 2 with entries that version 1 lacks",
    "backup_unknown_version",
    editBackup((data, zip) => (data.version = zip.file("videos/1.mp4", "") && 2)),
  ],
  ["a latitude of 91", "backup_invalid_record", editBackup((data) => (data.measurements[2].points[0].lat = 91))],
  ["an empty name", "backup_invalid_record", editBackup((data) => (data.projects[0].name = " "))],
  ["a null record", "backup_invalid_record", editBackup((data) => data.folders.push(null))],
  ["a missing list", "backup_invalid_record", editBackup((data) => delete data.splits)],
  ["an unknown folder", "backup_invalid_record", editBackup((data) => (data.measurements[0].folderId = createUuid()))],
  ["a duplicate ID", "backup_invalid_record", editBackup((data) => data.measurements.push(data.measurements[0]))],
  [
    "an http layer",
    "backup_invalid_record",
    editBackup((data) => (data.mapLayers[0].url = "http://a.test/{z}/{x}/{y}")),
  ],
  ["a month 13", "backup_invalid_record", editBackup((data) => (data.createdAt = "2026-13-01T00:00:00.000Z"))],
  [
    "two photos with one file",
    "backup_invalid_record",
    editBackup((data) => (data.photos[0].localUri = data.photos[1].localUri)),
  ],
  [
    "a photo record outside photos/",
    "backup_invalid_record",
    editBackup((data) => (data.photos[0].localUri = "photos/../SQLite/hektami.db")),
  ],
  ["an entry beside data.json", "backup_unexpected_path", addEntry("notes.txt")],
  ["an entry in another directory", "backup_unexpected_path", addEntry("SQLite/hektami.db")],
  ["an entry that leaves photos/", "backup_unexpected_path", addEntry("photos/../../a.jpg")],
  ["an entry that leaves photos/ by backslashes", "backup_unexpected_path", addEntry("photos\\..\\a.jpg")],
  ["an absolute entry", "backup_unexpected_path", addEntry("/photos/a.jpg")],
])("refuses %s with %s and changes nothing", async (_description, code, createContent) => {
  const app = await startTestApp();
  await addTestPhoto(app, (await createTestMeasurement(app, "Local field")).id);
  const state = await readLibraryState(app);
  const fileUris = app.platform.fileSystem.listFileUris();

  await expect(restoreBackupBytes(app, await createContent(), "replace")).rejects.toMatchObject({ code });

  expect(await readLibraryState(app)).toEqual(state);
  expect(app.platform.fileSystem.listFileUris()).toEqual(fileUris);
});

test("a flipped bit anywhere is refused or has no effect on the records", async () => {
  const app = await startTestApp();
  const expectedData = (await openBackupBytes(app, backupBytes)).data;

  for (let offset = 0; offset < backupBytes.length; offset += 11) {
    const outcome = await openBackupBytes(app, flipByte(offset)).then(
      ({ data }) => JSON.stringify(data) === JSON.stringify(expectedData),
      ({ code }) => /^backup_/.test(code),
    );
    expect({ offset, outcome }).toEqual({ offset, outcome: true });
  }
});

test("refuses a restore that does not fit, and changes nothing", async () => {
  const app = await startTestApp();
  await createTestMeasurement(app, "Local field");
  const state = await readLibraryState(app);
  app.platform.fileSystem.setFreeBytes(backupBytes.length + 1000);

  await expect(restoreBackupBytes(app, backupBytes, "replace")).rejects.toMatchObject({ code: "not_enough_space" });

  expect(await readLibraryState(app)).toEqual(state);
});

describe("restores a backup that was zipped again", () => {
  async function rezipBackup(renamePath, extraPaths = []) {
    const zip = new JSZip();
    for (const entry of (await JSZip.loadAsync(backupBytes)).file(/./)) {
      const bytes = await entry.async("nodebuffer");
      const prefix = entry.name === "data.json" ? "\uFEFF" : "";
      zip.file(renamePath(entry.name), Buffer.concat([Buffer.from(prefix), bytes]));
    }
    extraPaths.forEach((path) => zip.file(path, "metadata"));
    return zip.generateAsync({ type: "uint8array", compression: "DEFLATE", streamFiles: true, comment: "Copy" });
  }

  test.each([
    ["with data descriptors, a comment and a byte order mark", (path) => path, []],
    ["by Finder", (path) => `Sao lưu/${path}`, ["__MACOSX/Sao lưu/._data.json", "Sao lưu/.DS_Store"]],
    ["by PowerShell", (path) => `Backup/${path}`.replaceAll("/", "\\"), ["Backup\\photos\\Thumbs.db"]],
    ["by tar", (path) => `./${path}`, []],
  ])("%s", async (_description, renamePath, extraPaths) => {
    const app = await startTestApp();

    await restoreBackupBytes(app, await rezipBackup(renamePath, extraPaths), "replace");

    expect(await readLibraryState(app)).toEqual(sourceState);
  });
});
