import { File, Paths } from "expo-file-system";
import { fileSystem } from "../../src/platform/fileSystem";

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const DIRECTORY_URI = `${fileSystem.documentDirectoryUri}test/`;
const FILE_URI = `${DIRECTORY_URI}nested/file.bin`;

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.deleteEntry(DIRECTORY_URI);
});

function failNextWrite(message) {
  const handle = {
    writeBytes: () => {
      throw new Error(message);
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, "open").mockReturnValueOnce(handle);
  return handle;
}

test("directory URIs end in a slash", () => {
  expect(fileSystem.documentDirectoryUri).toMatch(/^file:\/\/\/.*[^/]\/$/);
  expect(fileSystem.cacheDirectoryUri).toMatch(/^file:\/\/\/.*[^/]\/$/);
});

test("writeBytes creates parent directories and replaces a longer file", async () => {
  await fileSystem.writeBytes(FILE_URI, BYTES);

  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(9));

  expect(await fileSystem.readBytes(FILE_URI)).toEqual(Uint8Array.of(9));
});

test("a reader returns any range of what a writer appended", async () => {
  const writer = await fileSystem.openWriter(FILE_URI);
  await writer.writeBytes(BYTES.subarray(0, 2));
  await writer.writeBytes(BYTES.subarray(2));
  await writer.close();

  const reader = await fileSystem.openReader(FILE_URI);

  expect(reader.size).toBe(5);
  expect(await reader.readBytes(3, 10)).toEqual(Uint8Array.of(4, 5));
  expect(await reader.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
});

test.each([
  ["moveFile", null],
  ["copyFile", 5],
])("%s creates the destination directory", async (methodName, expectedSourceSize) => {
  const destinationUri = `${DIRECTORY_URI}other/directory/file.bin`;
  await fileSystem.writeBytes(FILE_URI, BYTES);

  await fileSystem[methodName](FILE_URI, destinationUri);

  expect(await fileSystem.readBytes(destinationUri)).toEqual(BYTES);
  expect(await fileSystem.getFileSize(FILE_URI)).toBe(expectedSourceSize);
});

test.each(["moveFile", "copyFile"])("%s overwrites the destination", async (methodName) => {
  const destinationUri = `${DIRECTORY_URI}old.bin`;
  await fileSystem.writeBytes(FILE_URI, BYTES);
  await fileSystem.writeBytes(destinationUri, Uint8Array.of(9));

  await fileSystem[methodName](FILE_URI, destinationUri);

  expect(await fileSystem.readBytes(destinationUri)).toEqual(BYTES);
});

test("listDirectory returns decoded names of files and directories", async () => {
  await fileSystem.writeBytes(FILE_URI, BYTES);
  await fileSystem.writeBytes(DIRECTORY_URI + encodeURIComponent("Ruộng #1 50%.kml"), BYTES);

  expect((await fileSystem.listDirectory(DIRECTORY_URI)).sort()).toEqual(["Ruộng #1 50%.kml", "nested"]);
});

test("deleteEntry removes a directory with its contents", async () => {
  await fileSystem.writeBytes(FILE_URI, BYTES);

  await fileSystem.deleteEntry(`${DIRECTORY_URI}nested/`);

  expect(await fileSystem.getFileSize(FILE_URI)).toBeNull();
});

test("a missing entry has no size, lists as empty and deletes without an error", async () => {
  expect(await fileSystem.getFileSize(FILE_URI)).toBeNull();
  expect(await fileSystem.listDirectory(DIRECTORY_URI)).toEqual([]);
  await expect(fileSystem.deleteEntry(FILE_URI)).resolves.toBeUndefined();
});

test("ENOSPC rejects with disk_full and closes the handle", async () => {
  const handle = failNextWrite("write failed: ENOSPC (No space left on device)");

  await expect(fileSystem.writeBytes(FILE_URI, BYTES)).rejects.toMatchObject({ code: "disk_full" });
  expect(handle.close).toHaveBeenCalled();
});

test("a localized error rejects with disk_full when the volume has no free space", async () => {
  failNextWrite("Die Datei konnte nicht gesichert werden.");
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(4096);

  await expect(fileSystem.writeBytes(FILE_URI, BYTES)).rejects.toMatchObject({ code: "disk_full" });
});

test("another write error is passed on unchanged", async () => {
  failNextWrite("write failed: EIO");

  await expect(fileSystem.writeBytes(FILE_URI, BYTES)).rejects.toEqual(new Error("write failed: EIO"));
});
