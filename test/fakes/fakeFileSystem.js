import { sumBy, uniq } from "es-toolkit";
import { AppError } from "../../src/utils/AppError";

const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;

const addTrailingSlash = (uri) => (uri.endsWith("/") ? uri : `${uri}/`);

/**
 * An in-memory file system. `files` maps each URI to its bytes, and a directory exists while it holds a file.
 * `setDiskFull(true)` fails every write; `setFreeBytes(n)` fails the write that would exceed `n` more bytes.
 */
export function createFakeFileSystem() {
  const files = new Map();
  let capacityBytes = null;

  const getUsedBytes = () => sumBy([...files.values()], (bytes) => bytes.length);
  const getFreeBytes = () => (capacityBytes === null ? DEFAULT_CAPACITY_BYTES : capacityBytes - getUsedBytes());
  const listFileUris = (uri = "file://") => [...files.keys()].filter((key) => key.startsWith(addTrailingSlash(uri)));

  function getFile(uri) {
    if (!files.has(uri)) {
      throw new Error(`no file exists at ${uri}`);
    }
    return files.get(uri);
  }

  function appendBytes(uri, bytes) {
    const storedBytes = getFile(uri);
    const writtenBytes = bytes.subarray(0, Math.max(0, getFreeBytes()));
    const combinedBytes = new Uint8Array(storedBytes.length + writtenBytes.length);
    combinedBytes.set(storedBytes);
    combinedBytes.set(writtenBytes, storedBytes.length);
    // As on a real disk, a write that runs out of space leaves a truncated file.
    files.set(uri, combinedBytes);
    if (writtenBytes.length < bytes.length) {
      throw new AppError("disk_full", `no space for ${bytes.length} bytes at ${uri}`);
    }
  }

  function replaceFile(uri, bytes) {
    files.set(uri, new Uint8Array());
    appendBytes(uri, bytes);
  }

  return {
    documentDirectoryUri: "file:///app/documents/",
    cacheDirectoryUri: "file:///app/cache/",
    readBytes: async (uri) => getFile(uri).slice(),
    writeBytes: async (uri, bytes) => replaceFile(uri, bytes),
    copyFile: async (sourceUri, destinationUri) => replaceFile(destinationUri, getFile(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      const bytes = getFile(sourceUri);
      files.delete(sourceUri);
      files.set(destinationUri, bytes);
    },
    async deleteEntry(uri) {
      if (!files.delete(uri)) {
        listFileUris(uri).forEach((fileUri) => files.delete(fileUri));
      }
    },
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    async listDirectory(uri) {
      const relativePaths = listFileUris(uri).map((fileUri) => fileUri.slice(addTrailingSlash(uri).length));
      return uniq(relativePaths.map((path) => decodeURIComponent(path.split("/")[0])));
    },
    async openReader(uri) {
      const bytes = getFile(uri);
      return {
        size: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      files.set(uri, new Uint8Array());
      return { writeBytes: async (bytes) => appendBytes(uri, bytes), close: async () => {} };
    },
    getFreeBytes: async () => Math.max(0, getFreeBytes()),

    files,
    listFileUris,
    setFreeBytes: (freeBytes) => void (capacityBytes = getUsedBytes() + freeBytes),
    setDiskFull: (isFull) => void (capacityBytes = isFull ? 0 : null),
  };
}
