// The .shp and .shx files of the ESRI Shapefile Technical Description (1998). Lengths and offsets count 16-bit words.
// File management fields are big-endian, and geometry is little-endian.
import { sumBy } from "es-toolkit";

export const SHAPE_TYPES = { polyline: 3, polygon: 5 };

const FILE_CODE = 9994;
const FILE_VERSION = 1000;
const FILE_HEADER_BYTE_COUNT = 100;
const RECORD_HEADER_BYTE_COUNT = 8;
const INDEX_RECORD_BYTE_COUNT = 8;
const PART_INDEXES_OFFSET = 44;
const PART_INDEX_BYTE_COUNT = 4;
const POINT_BYTE_COUNT = 16;
const IS_LITTLE_ENDIAN = true;

const countPoints = (parts) => sumBy(parts, (part) => part.length);
const createEmptyBox = () => ({ west: Infinity, south: Infinity, east: -Infinity, north: -Infinity });

function countContentBytes(parts) {
  return PART_INDEXES_OFFSET + parts.length * PART_INDEX_BYTE_COUNT + countPoints(parts) * POINT_BYTE_COUNT;
}

function extendBox(box, { lat, lng }) {
  box.west = Math.min(box.west, lng);
  box.south = Math.min(box.south, lat);
  box.east = Math.max(box.east, lng);
  box.north = Math.max(box.north, lat);
}

function writeBox(view, offset, { west, south, east, north }) {
  [west, south, east, north].forEach((value, index) => view.setFloat64(offset + 8 * index, value, IS_LITTLE_ENDIAN));
}

function writeFileHeader(view, shapeType, box) {
  view.setInt32(0, FILE_CODE);
  view.setInt32(24, view.byteLength / 2);
  view.setInt32(28, FILE_VERSION, IS_LITTLE_ENDIAN);
  view.setInt32(32, shapeType, IS_LITTLE_ENDIAN);
  writeBox(view, 36, box);
}

/** Writes one record's content into `view`, and resolves with its bounding box. */
async function writeRecordContent(view, shapeType, parts, mapPoints) {
  const box = createEmptyBox();
  const pointsOffset = PART_INDEXES_OFFSET + parts.length * PART_INDEX_BYTE_COUNT;
  let pointCount = 0;
  for (const [partIndex, part] of parts.entries()) {
    view.setInt32(PART_INDEXES_OFFSET + partIndex * PART_INDEX_BYTE_COUNT, pointCount, IS_LITTLE_ENDIAN);
    await mapPoints(part, (point) => {
      const offset = pointsOffset + pointCount++ * POINT_BYTE_COUNT;
      view.setFloat64(offset, point.lng, IS_LITTLE_ENDIAN);
      view.setFloat64(offset + 8, point.lat, IS_LITTLE_ENDIAN);
      extendBox(box, point);
    });
  }
  view.setInt32(0, shapeType, IS_LITTLE_ENDIAN);
  writeBox(view, 4, box);
  view.setInt32(36, parts.length, IS_LITTLE_ENDIAN);
  view.setInt32(40, pointCount, IS_LITTLE_ENDIAN);
  return box;
}

/** Each record is a list of parts, and each part a list of points. Resolves with the bytes of `{ shp, shx }`. */
export async function encodeShapeFiles(shapeType, records, mapPoints) {
  const recordsByteCount = sumBy(records, (parts) => RECORD_HEADER_BYTE_COUNT + countContentBytes(parts));
  const shp = new DataView(new ArrayBuffer(FILE_HEADER_BYTE_COUNT + recordsByteCount));
  const shx = new DataView(new ArrayBuffer(FILE_HEADER_BYTE_COUNT + records.length * INDEX_RECORD_BYTE_COUNT));
  const fileBox = createEmptyBox();
  let offset = FILE_HEADER_BYTE_COUNT;
  for (const [recordIndex, parts] of records.entries()) {
    const contentByteCount = countContentBytes(parts);
    const indexOffset = FILE_HEADER_BYTE_COUNT + recordIndex * INDEX_RECORD_BYTE_COUNT;
    shx.setInt32(indexOffset, offset / 2);
    shx.setInt32(indexOffset + 4, contentByteCount / 2);
    shp.setInt32(offset, recordIndex + 1);
    shp.setInt32(offset + 4, contentByteCount / 2);
    offset += RECORD_HEADER_BYTE_COUNT;
    const box = await writeRecordContent(new DataView(shp.buffer, offset), shapeType, parts, mapPoints);
    extendBox(fileBox, { lat: box.south, lng: box.west });
    extendBox(fileBox, { lat: box.north, lng: box.east });
    offset += contentByteCount;
  }
  writeFileHeader(shp, shapeType, fileBox);
  writeFileHeader(shx, shapeType, fileBox);
  return { shp: new Uint8Array(shp.buffer), shx: new Uint8Array(shx.buffer) };
}
