import { sumBy } from "es-toolkit";
import { AppError } from "../../utils/AppError";
import { createCheckpoint } from "../../utils/scheduling";
import { concatenateBytes, consumeZipStream, loadJsZip } from "../../utils/zip/zipStreams";
import { requireFreeSpace } from "./requireFreeSpace";

const WRITE_CHUNK_BYTES = 512 * 1024;

// jszip does not write ZIP64, without which a zip ends at 4 GiB and 65,535 entries.
const MAX_ARCHIVE_BYTES = 4e9;
const MAX_FILE_COUNT = 65_000;

// The fastest level. Without a JIT, higher ones cost much more time than they save space.
const DEFLATE_OPTIONS = { compression: "DEFLATE", compressionOptions: { level: 1 } };

/**
 * Resolves with the bytes of a zip of one compressed entry. It is a step of its own because jszip emits nothing, and so
 * cannot be paused, while it compresses an entry whose header states the sizes. Unzip tools depend on those sizes.
 */
export async function compressEntry(path, bytes, { signal, onProgress }) {
  const JSZip = loadJsZip();
  const passCheckpoint = createCheckpoint(signal);
  const zip = new JSZip().file(path, bytes, DEFLATE_OPTIONS);
  const chunks = [];
  await consumeZipStream(
    zip.generateInternalStream({ type: "uint8array", streamFiles: true }),
    (chunk, { percent }) => {
      chunks.push(chunk);
      onProgress(percent / 100);
      return passCheckpoint();
    },
  );
  return concatenateBytes(chunks);
}

/** Returns the stream of `zip` with `files` appended, and the function that reads the file after a given entry. */
function streamFilesLazily(fileSystem, zip, files) {
  const pendingFiles = files.map((file) => {
    const pendingFile = { ...file };
    const content = new Promise((resolve) => (pendingFile.provideBytes = resolve));
    zip.file(file.path, content, { createFolders: false });
    return pendingFile;
  });
  const stream = zip.generateInternalStream({ type: "uint8array" });
  // The stream drops a file's bytes once it has passed them. The zip object would keep them all.
  files.forEach(({ path }) => zip.remove(path));

  let loadedPath = null;
  async function loadFileAfter(path) {
    if (path === loadedPath && pendingFiles.length > 0) {
      const file = pendingFiles.shift();
      loadedPath = file.path;
      file.provideBytes(await fileSystem.readBytes(file.uri));
    }
  }
  return { stream, loadFileAfter };
}

async function createBaseZip(baseZipBytes) {
  const JSZip = loadJsZip();
  const zip = baseZipBytes ? await JSZip.loadAsync(baseZipBytes) : new JSZip();
  // jszip copies compressed data as it is when the entry asks for the compression that it already has.
  zip.forEach((_path, entry) => (entry.options.compression = DEFLATE_OPTIONS.compression));
  return zip;
}

/**
 * Writes a zip to `uri` in chunks, with one file in memory at a time. It holds the entry of `baseZipBytes`, a result of
 * `compressEntry`, if there is one, and then `files`, a list of `{ path, uri, size }`, uncompressed.
 */
export async function writeArchive(fileSystem, uri, { baseZipBytes, files }, { signal, onProgress }) {
  const totalBytes = (baseZipBytes?.length ?? 0) + sumBy(files, ({ size }) => size);
  if (totalBytes > MAX_ARCHIVE_BYTES || files.length > MAX_FILE_COUNT) {
    throw new AppError("backup_too_large", `${files.length} files of ${totalBytes} bytes do not fit in a zip`);
  }
  await requireFreeSpace(fileSystem, totalBytes);

  const passCheckpoint = createCheckpoint(signal);
  const { stream, loadFileAfter } = streamFilesLazily(fileSystem, await createBaseZip(baseZipBytes), files);
  const writer = await fileSystem.openWriter(uri);
  const bufferedChunks = [];
  let streamedBytes = 0;
  let writtenBytes = 0;

  async function flushChunks() {
    await writer.writeBytes(concatenateBytes(bufferedChunks.splice(0)));
    writtenBytes = streamedBytes;
    onProgress(Math.min(1, writtenBytes / totalBytes));
  }

  try {
    await loadFileAfter(null);
    await consumeZipStream(stream, async (chunk, { currentFile }) => {
      bufferedChunks.push(chunk);
      streamedBytes += chunk.length;
      if (streamedBytes - writtenBytes >= WRITE_CHUNK_BYTES) {
        await flushChunks();
      }
      await loadFileAfter(currentFile);
      await passCheckpoint();
    });
    await flushChunks();
  } finally {
    await writer.close();
  }
}
