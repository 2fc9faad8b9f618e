import { noop } from "es-toolkit";
import { computeCrc32 } from "./crc32";
import { allocateSingleEntryZip, findDataOffset } from "./zipDirectory";
import { consumeZipStream, loadJsZip } from "./zipStreams";

const READ_CHUNK_BYTES = 128 * 1024;
const STORED_METHOD = 0;

async function readRange(reader, offset, length, consumeChunk, passCheckpoint) {
  for (let chunkOffset = 0; chunkOffset < length; chunkOffset += READ_CHUNK_BYTES) {
    const chunkLength = Math.min(READ_CHUNK_BYTES, length - chunkOffset);
    await consumeChunk(await reader.readBytes(offset + chunkOffset, chunkLength), chunkOffset);
    await passCheckpoint();
  }
}

async function streamContent(reader, entry, consumeChunk, passCheckpoint) {
  // Loading an archive makes jszip rewrite every byte of it, which costs more than the CRC-32 without a JIT.
  if (entry.method === STORED_METHOD) {
    return readRange(reader, await findDataOffset(reader, entry), entry.size, consumeChunk, passCheckpoint);
  }
  const zipBytes = allocateSingleEntryZip(entry);
  await readRange(
    reader,
    entry.offset,
    entry.length,
    (chunk, chunkOffset) => zipBytes.set(chunk, chunkOffset),
    passCheckpoint,
  );
  const [zipObject] = Object.values((await loadJsZip().loadAsync(zipBytes)).files);
  await passCheckpoint();
  return consumeZipStream(zipObject.internalStream("uint8array"), consumeChunk, passCheckpoint);
}

/**
 * Resolves with the content of an `entry` of `readZipDirectory`, and checks its CRC-32 unless `isVerified`. It allocates
 * `entry.size` and `entry.length` bytes, which the caller limits.
 */
export async function extractZipEntry(reader, entry, { passCheckpoint, onProgress = noop, isVerified = false }) {
  const bytes = new Uint8Array(entry.size);
  let byteCount = 0;
  let crc32 = 0;
  function appendChunk(chunk) {
    // This throws as soon as the content outgrows its declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    if (!isVerified) {
      crc32 = computeCrc32(chunk, crc32);
    }
    onProgress(byteCount / Math.max(1, entry.size));
  }
  await streamContent(reader, entry, appendChunk, passCheckpoint);
  if (byteCount !== entry.size || (!isVerified && crc32 !== entry.crc32)) {
    throw new Error(`${entry.name} does not match its size ${entry.size} or its CRC-32 ${entry.crc32}`);
  }
  return bytes;
}
