// jszip reads only an archive that is wholly in memory, and a backup can be larger than a phone's memory. This module
// locates the entries, so that jszip gets one at a time. Field offsets are those of PKWARE's APPNOTE, section 4.3.

import { sortBy } from "es-toolkit";

const LOCAL_HEADER_LENGTH = 30;
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const getUint64 = (view, offset) => view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

async function locateDirectory(reader) {
  const tailLength = Math.min(reader.size, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = createView(await reader.readBytes(reader.size - tailLength, tailLength));
  let endOffset = tailLength - END_RECORD.length;
  while (tail.getUint32(endOffset, true) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = createView(await reader.readBytes(getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_LENGTH));
    return { length: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return { length: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
}

/** Replaces each of `values` that is ZIP64_MARKER with the next number of the ZIP64 extra field. */
function resolveZip64Values(values, extraFields) {
  if (!values.includes(ZIP64_MARKER)) {
    return values;
  }
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER ? getUint64(extraFields, offset + 4 + 8 * valueIndex++) : value,
  );
}

function parseDirectory(bytes) {
  const decoder = new TextDecoder();
  const entries = [];
  for (let recordOffset = 0; recordOffset < bytes.length;) {
    const record = createView(bytes.subarray(recordOffset));
    if (record.getUint32(0, true) !== DIRECTORY_RECORD.signature) {
      throw new RangeError(`no central directory record at offset ${recordOffset}`);
    }
    const nameOffset = recordOffset + DIRECTORY_RECORD.length;
    const extraOffset = nameOffset + record.getUint16(28, true);
    const commentOffset = extraOffset + record.getUint16(30, true);
    const [size, compressedSize, offset] = resolveZip64Values(
      [24, 20, 42].map((fieldOffset) => record.getUint32(fieldOffset, true)),
      createView(bytes.subarray(extraOffset, commentOffset)),
    );
    entries.push({
      name: decoder.decode(bytes.subarray(nameOffset, extraOffset)),
      flags: record.getUint16(8, true),
      method: record.getUint16(10, true),
      crc32: record.getUint32(16, true),
      size,
      compressedSize,
      offset,
    });
    recordOffset = commentOffset + record.getUint16(32, true);
  }
  return entries;
}

/**
 * Lists the entries of the archive behind `reader`. An entry's header and data are the `length` bytes at `offset`.
 * A malformed archive rejects with a RangeError.
 */
export async function readZipDirectory(reader) {
  const { offset, length } = await locateDirectory(reader);
  if (length > MAX_DIRECTORY_BYTES || offset + length > reader.size) {
    throw new RangeError(`central directory of ${length} bytes at ${offset} does not fit ${reader.size} bytes`);
  }
  const entries = sortBy(parseDirectory(await reader.readBytes(offset, length)), ["offset"]);
  return entries.map((entry, index) => ({ ...entry, length: (entries[index + 1]?.offset ?? offset) - entry.offset }));
}

/** Resolves with the offset of the data of `entry`, after a header whose extra fields may differ from the directory's. */
export async function findDataOffset(reader, entry) {
  const header = createView(await reader.readBytes(entry.offset, LOCAL_HEADER_LENGTH));
  return entry.offset + LOCAL_HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Returns an archive of `entry` alone, whose first `entry.length` bytes the caller fills in. */
export function allocateSingleEntryZip(entry) {
  const bytes = new Uint8Array(entry.length + DIRECTORY_RECORD.length + END_RECORD.length);
  const record = createView(bytes.subarray(entry.length));
  record.setUint32(0, DIRECTORY_RECORD.signature, true);
  record.setUint16(8, entry.flags, true);
  record.setUint16(10, entry.method, true);
  record.setUint32(20, entry.compressedSize, true);
  record.setUint32(24, entry.size, true);
  const endRecord = createView(bytes.subarray(-END_RECORD.length));
  endRecord.setUint32(0, END_RECORD.signature, true);
  endRecord.setUint16(8, 1, true);
  endRecord.setUint16(10, 1, true);
  endRecord.setUint32(12, DIRECTORY_RECORD.length, true);
  endRecord.setUint32(16, entry.length, true);
  return bytes;
}
