import { sumBy } from "es-toolkit";
import { AppError } from "../../utils/AppError";
import { createCheckpoint } from "../../utils/scheduling";
import { concatenateBytes, consumeZipStream, loadJsZip } from "../../utils/zip/zipStreams";
import { requireFreeSpace } from "./requireFreeSpace";

const WRITE_CHUNK_BYTES = 512 * 1024;

// jszip does not write ZIP64, without which a zip ends at 4 GiB and 65,535 entries.
const MAX_ARCHIVE_BYTES = 4e9;
const MAX_FILE_COUNT = 65_000;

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

/**
 * Writes a zip to `uri` in chunks, with one file in memory at a time. It holds the optional `document`, `{ path, bytes }`,
 * and then `files`, a list of `{ path, uri, size }`. Nothing is compressed, which would take ten times as long without a JIT.
 */
export async function writeArchive(fileSystem, uri, { document, files }, { signal, onProgress }) {
  const totalBytes = (document?.bytes.length ?? 0) + sumBy(files, ({ size }) => size);
  if (totalBytes > MAX_ARCHIVE_BYTES || files.length > MAX_FILE_COUNT) {
    throw new AppError("backup_too_large", `${files.length} files of ${totalBytes} bytes do not fit in a zip`);
  }
  await requireFreeSpace(fileSystem, totalBytes);

  const passCheckpoint = createCheckpoint(signal);
  const JSZip = loadJsZip();
  const zip = document ? new JSZip().file(document.path, document.bytes) : new JSZip();
  const { stream, loadFileAfter } = streamFilesLazily(fileSystem, zip, files);
  const writer = await fileSystem.openWriter(uri);
  const bufferedChunks = [];
  let streamedBytes = 0;
  let writtenBytes = 0;

  async function flushChunks() {
    await writer.writeBytes(concatenateBytes(bufferedChunks.splice(0)));
    writtenBytes = streamedBytes;
    onProgress(Math.min(1, writtenBytes / totalBytes));
  }

  async function appendChunk(chunk, { currentFile }) {
    bufferedChunks.push(chunk);
    streamedBytes += chunk.length;
    if (streamedBytes - writtenBytes >= WRITE_CHUNK_BYTES) {
      await flushChunks();
    }
    await loadFileAfter(currentFile);
  }

  try {
    await loadFileAfter(null);
    await consumeZipStream(stream, appendChunk, passCheckpoint);
    await flushChunks();
  } finally {
    await writer.close();
  }
}
