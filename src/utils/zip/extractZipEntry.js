import { noop } from "es-toolkit";
import { computeCrc32 } from "./crc32";
import { allocateSingleEntryZip } from "./zipDirectory";
import { consumeZipStream, loadJsZip } from "./zipStreams";

const READ_CHUNK_BYTES = 1024 * 1024;

async function loadZipObject(reader, entry, passCheckpoint) {
  const zipBytes = allocateSingleEntryZip(entry);
  for (let offset = 0; offset < entry.length; offset += READ_CHUNK_BYTES) {
    const length = Math.min(READ_CHUNK_BYTES, entry.length - offset);
    zipBytes.set(await reader.readBytes(entry.offset + offset, length), offset);
    await passCheckpoint();
  }
  const zip = await loadJsZip().loadAsync(zipBytes);
  return Object.values(zip.files)[0];
}

/**
 * Resolves with the content of an `entry` of `readZipDirectory`, and checks its CRC-32 unless `isVerified`. It allocates
 * `entry.size` and `entry.length` bytes, which the caller limits.
 */
export async function extractZipEntry(reader, entry, { passCheckpoint, onProgress = noop, isVerified = false }) {
  const zipObject = await loadZipObject(reader, entry, passCheckpoint);
  const bytes = new Uint8Array(entry.size);
  let byteCount = 0;
  let crc32 = 0;
  await consumeZipStream(zipObject.internalStream("uint8array"), (chunk) => {
    // This throws as soon as the content outgrows its declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    if (!isVerified) {
      crc32 = computeCrc32(chunk, crc32);
    }
    onProgress(byteCount / Math.max(1, entry.size));
    return passCheckpoint();
  });
  if (byteCount !== entry.size || (!isVerified && crc32 !== entry.crc32)) {
    throw new Error(`${entry.name} does not match its size ${entry.size} or its CRC-32 ${entry.crc32}`);
  }
  return bytes;
}
