// The .dbf file, in dBASE III layout with UTF-8 text. Widths count bytes.
import { sumBy } from "es-toolkit";
import { truncateUtf8 } from "../truncateUtf8";

const DBASE_III_VERSION = 0x03;
const HEADER_BYTE_COUNT = 32;
const DESCRIPTOR_BYTE_COUNT = 32;
const DELETION_FLAG_BYTE_COUNT = 1;
const HEADER_TERMINATOR = 0x0d;
const END_OF_FILE = 0x1a;
const SPACE = 0x20;

// 22 characters hold the Earth's area in m² with six decimals.
const NUMBER_FORMAT = { type: "N", width: 22, decimalCount: 6 };
const FIELDS = [
  { name: "name", property: "name", type: "C", width: 254, decimalCount: 0 },
  { name: "area_m2", property: "areaM2", ...NUMBER_FORMAT },
  { name: "perim_m", property: "perimeterM", ...NUMBER_FORMAT },
];
const RECORDS_OFFSET = HEADER_BYTE_COUNT + FIELDS.length * DESCRIPTOR_BYTE_COUNT + 1;
const RECORD_BYTE_COUNT = DELETION_FLAG_BYTE_COUNT + sumBy(FIELDS, ({ width }) => width);

const encoder = new TextEncoder();

function writeHeader(bytes, recordCount) {
  const today = new Date();
  const view = new DataView(bytes.buffer);
  bytes.set([DBASE_III_VERSION, today.getFullYear() - 1900, today.getMonth() + 1, today.getDate()]);
  view.setUint32(4, recordCount, true);
  view.setUint16(8, RECORDS_OFFSET, true);
  view.setUint16(10, RECORD_BYTE_COUNT, true);
  FIELDS.forEach(({ name, type, width, decimalCount }, index) => {
    const offset = HEADER_BYTE_COUNT + index * DESCRIPTOR_BYTE_COUNT;
    bytes.set(encoder.encode(name.padEnd(11, "\0") + type), offset);
    bytes.set([width, decimalCount], offset + 16);
  });
  bytes[RECORDS_OFFSET - 1] = HEADER_TERMINATOR;
}

function formatValue(value, { type, width, decimalCount }) {
  return type === "N" ? value.toFixed(decimalCount).padStart(width) : truncateUtf8(value.replaceAll("\0", ""), width);
}

export async function encodeAttributeFile(features, passCheckpoint) {
  const bytes = new Uint8Array(RECORDS_OFFSET + features.length * RECORD_BYTE_COUNT + 1).fill(SPACE, RECORDS_OFFSET);
  writeHeader(bytes, features.length);
  let offset = RECORDS_OFFSET;
  for (const feature of features) {
    offset += DELETION_FLAG_BYTE_COUNT;
    for (const field of FIELDS) {
      bytes.set(encoder.encode(formatValue(feature[field.property], field)), offset);
      offset += field.width;
    }
    await passCheckpoint();
  }
  bytes[offset] = END_OF_FILE;
  return bytes;
}
