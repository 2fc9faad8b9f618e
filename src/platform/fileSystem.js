import { Directory, File, FileMode, Paths } from "expo-file-system";
import { AppError } from "../utils/AppError";
import { convertStorageError } from "../utils/storageErrors";

// iOS words its errors in the phone's language, so a write that fails with less than this left counts as a full disk.
const FULL_DISK_FREE_BYTES = 10 * 1024 * 1024;

const addTrailingSlash = (uri) => (uri.endsWith("/") ? uri : `${uri}/`);

// iOS reports null when it cannot read the volume's attributes.
const getFreeBytes = () => Paths.availableDiskSpace ?? Infinity;

async function runWrite(write) {
  try {
    return await write();
  } catch (error) {
    if (getFreeBytes() < FULL_DISK_FREE_BYTES) {
      throw new AppError("disk_full", `write failed with ${getFreeBytes()} bytes free`, { cause: error });
    }
    throw convertStorageError(error);
  }
}

function prepareDestination(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function openWriter(uri) {
  const handle = await runWrite(() => {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  return {
    writeBytes: (bytes) => runWrite(() => handle.writeBytes(bytes)),
    close: () => runWrite(() => handle.close()),
  };
}

export const fileSystem = {
  documentDirectoryUri: addTrailingSlash(Paths.document.uri),
  cacheDirectoryUri: addTrailingSlash(Paths.cache.uri),
  getFreeBytes: async () => getFreeBytes(),
  readBytes: async (uri) => new File(uri).bytes(),
  openWriter,

  // On Android, File.write ignores a short write, which is how a full disk first shows. A handle writes every byte.
  async writeBytes(uri, bytes) {
    const writer = await openWriter(uri);
    try {
      await writer.writeBytes(bytes);
    } finally {
      await writer.close();
    }
  },

  moveFile: (sourceUri, destinationUri) =>
    runWrite(() => new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true })),

  copyFile: (sourceUri, destinationUri) =>
    runWrite(() => new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true })),

  async deleteEntry(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) {
      (isDirectory ? new Directory(uri) : new File(uri)).delete();
    }
  },

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
};
