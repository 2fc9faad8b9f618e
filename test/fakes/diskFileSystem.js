import { mkdtempSync, rmSync } from "node:fs";
import * as fs from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

async function createParentDirectory(uri) {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

function replaceMissingEntry(fallback) {
  return (error) => (error.code === "ENOENT" ? fallback : Promise.reject(error));
}

/** A file system over a new temporary directory, `rootPath`, which `dispose()` deletes. */
export function createDiskFileSystem() {
  const rootPath = mkdtempSync(path.join(tmpdir(), "hektami-"));
  const rootUri = pathToFileURL(rootPath).href;

  return {
    documentDirectoryUri: `${rootUri}/documents/`,
    cacheDirectoryUri: `${rootUri}/cache/`,
    async readBytes(uri) {
      const { buffer, byteOffset, length } = await fs.readFile(fileURLToPath(uri));
      return new Uint8Array(buffer, byteOffset, length);
    },
    writeBytes: async (uri, bytes) => fs.writeFile(await createParentDirectory(uri), bytes),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), await createParentDirectory(destinationUri)),
    moveFile: async (sourceUri, destinationUri) =>
      fs.rename(fileURLToPath(sourceUri), await createParentDirectory(destinationUri)),
    deleteEntry: (uri) => fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    getFileSize: (uri) => fs.stat(fileURLToPath(uri)).then(({ size }) => size, replaceMissingEntry(null)),
    listDirectory: (uri) => fs.readdir(fileURLToPath(uri)).catch(replaceMissingEntry([])),
    async openReader(uri) {
      const handle = await fs.open(fileURLToPath(uri));
      return {
        size: (await handle.stat()).size,
        async readBytes(offset, length) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(uri) {
      const handle = await fs.open(await createParentDirectory(uri), "w");
      return { writeBytes: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    async getFreeBytes() {
      const { bavail: freeBlockCount, bsize: blockBytes } = await fs.statfs(rootPath);
      return freeBlockCount * blockBytes;
    },

    rootPath,
    dispose: () => rmSync(rootPath, { recursive: true, force: true }),
  };
}
