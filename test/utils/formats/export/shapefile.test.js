import JSZip from "jszip";
import { serializeShapefileZip } from "../../../../src/utils/formats/export/shapefile/shapefileZip";
import { computeSignedArea } from "../../../../src/utils/geometry/split/planarRing";
import { createMeasurement, FENCE, PLOT_WITH_GRID, PLOT_WITH_HOLE } from "./sampleMeasurements";

// Offsets from the ESRI Shapefile Technical Description and the dBASE III header layout.
const FIRST_RECORD_CONTENT_OFFSET = 108;
const DBF_HEADER_LENGTH_OFFSET = 8;

async function readZip(measurements) {
  const zip = await JSZip.loadAsync(await serializeShapefileZip(measurements, { title: "Plot 1.2" }), {
    checkCRC32: true,
  });
  return {
    names: Object.keys(zip.files),
    readFile: (extension) => zip.file(`Plot 1 2.${extension}`).async("nodebuffer"),
  };
}

function readFirstRecordRings(shp) {
  const content = shp.subarray(FIRST_RECORD_CONTENT_OFFSET);
  const partCount = content.readInt32LE(36);
  const points = Array.from({ length: content.readInt32LE(40) }, (_, index) => {
    const offset = 44 + 4 * partCount + 16 * index;
    return { x: content.readDoubleLE(offset), y: content.readDoubleLE(offset + 8) };
  });
  const startIndexes = Array.from({ length: partCount }, (_, index) => content.readInt32LE(44 + 4 * index));
  return startIndexes.map((startIndex, index) => points.slice(startIndex, startIndexes[index + 1]));
}

test("holds a full set of files for each of areas, lines and cells", async () => {
  const { names } = await readZip([PLOT_WITH_GRID, FENCE]);

  expect(names).toEqual(
    ["", "_lines", "_split"].flatMap((suffix) =>
      ["shp", "shx", "dbf", "prj", "cpg"].map((extension) => `Plot 1 2${suffix}.${extension}`),
    ),
  );
});

test("winds the closed outer ring clockwise and the hole counter-clockwise", async () => {
  const { readFile } = await readZip([PLOT_WITH_HOLE]);

  const rings = readFirstRecordRings(await readFile("shp"));

  expect(rings.map((ring) => Math.sign(computeSignedArea(ring)))).toEqual([-1, 1]);
  expect(rings.map((ring) => ring.at(-1))).toEqual(rings.map((ring) => ring[0]));
});

test.each(["shp", "shx"])("states the length of the .%s file in its header", async (extension) => {
  const { readFile } = await readZip([PLOT_WITH_HOLE, createMeasurement()]);

  const file = await readFile(extension);

  expect(2 * file.readInt32BE(24)).toBe(file.length);
});

test.each([
  ["田".repeat(120), "田".repeat(84)],
  ["🌾".repeat(100), "🌾".repeat(63)],
  ["ที่".repeat(40), "ที่".repeat(28)],
])("cuts a name over 254 bytes between two characters (%#)", async (name, expectedName) => {
  const { readFile } = await readZip([createMeasurement({ name })]);

  const dbf = await readFile("dbf");

  const nameOffset = dbf.readUInt16LE(DBF_HEADER_LENGTH_OFFSET) + 1;
  expect(dbf.toString("utf8", nameOffset, nameOffset + 254).trimEnd()).toBe(expectedName);
});
