import {
  createTemporaryFileUri,
  deleteTemporaryFile,
  pickTemporaryFile,
  SHARED_FILE_LIFETIME_MS,
  shareTemporaryFile,
} from "../../src/services/temporaryFiles";
import { startTestApp } from "../support/startTestApp";

let platform;

const listCacheFiles = () => platform.fileSystem.listFileUris(platform.fileSystem.cacheDirectoryUri);
const advanceClock = (durationMs) => jest.spyOn(Date, "now").mockReturnValue(Date.now() + durationMs);

async function writeTemporaryFile(fileName = "North field.kml") {
  const uri = createTemporaryFileUri(platform.fileSystem, fileName);
  await platform.fileSystem.writeBytes(uri, Uint8Array.of(1));
  return uri;
}

const shareNewFile = async (fileName) => shareTemporaryFile(platform, { uri: await writeTemporaryFile(fileName) });

async function returnToForeground() {
  platform.device.setForeground(true);
  await new Promise(setImmediate);
}

beforeEach(async () => ({ platform } = await startTestApp()));
afterEach(() => jest.restoreAllMocks());

test("a shared file keeps its name, whatever characters it has", async () => {
  await shareNewFile("Ruộng #1 50%?.kml");

  expect(platform.shareSheet.sharedFiles[0].name).toBe("Ruộng #1 50%?.kml");
});

test("a shared file stays readable for the receiving app, also over a restart", async () => {
  await shareNewFile();

  await returnToForeground();
  await startTestApp(platform);

  expect(listCacheFiles()).toEqual([platform.shareSheet.sharedFiles[0].uri]);
});

test.each([
  ["a return to the foreground", returnToForeground],
  ["a restart", () => startTestApp(platform)],
  ["the next share", () => shareNewFile()],
])("an expired shared file is removed by %s", async (_description, triggerCleanup) => {
  await shareNewFile();
  advanceClock(SHARED_FILE_LIFETIME_MS);

  await triggerCleanup();

  expect(listCacheFiles()).not.toContain(platform.shareSheet.sharedFiles[0].uri);
});

test("a file that is still being written does not expire", async () => {
  const uri = await writeTemporaryFile();
  advanceClock(SHARED_FILE_LIFETIME_MS);

  await returnToForeground();

  expect(listCacheFiles()).toEqual([uri]);
});

test("a file is removed at once when the share sheet fails", async () => {
  jest.spyOn(platform.shareSheet, "shareFile").mockRejectedValue(new Error("no activity"));

  await expect(shareNewFile()).rejects.toThrow("no activity");

  expect(listCacheFiles()).toEqual([]);
});

test("a restart removes unfinished and picked files", async () => {
  await writeTemporaryFile();
  platform.documentPicker.queueFile("a.kml", "<kml/>");
  await platform.documentPicker.pickFile();

  await startTestApp(platform);

  expect(listCacheFiles()).toEqual([]);
});

test("deleting a picked file leaves no copy", async () => {
  platform.documentPicker.queueFile("a.kml", "<kml/>");
  const file = await pickTemporaryFile(platform);

  await deleteTemporaryFile(platform.fileSystem, file.uri);

  expect(file).toMatchObject({ name: "a.kml", size: 6 });
  expect(listCacheFiles()).toEqual([]);
});
