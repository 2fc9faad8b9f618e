import fc from "fast-check";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import * as v from "valibot";
import { AppError } from "../../../../src/utils/AppError";
import { parseImportFile } from "../../../../src/utils/formats/import/parseImportFile";
import { measurePolygon } from "../../../../src/utils/geometry/geodesic";
import { measurementInputSchema } from "../../../../src/utils/schemas/librarySchemas";
import { encodeText } from "../../../support/importFiles";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../../fixtures/import/reported");
const FILES = readdirSync(FIXTURE_DIRECTORY).map((name) => readFileSync(path.join(FIXTURE_DIRECTORY, name)));
const ERROR_CODES = ["file_too_large", "invalid_format", "no_polygons", "unsupported_crs"];
const FRAGMENTS = [
  "<",
  ">",
  "</",
  "/>",
  '"',
  "&",
  "&#0;",
  "&#x110000;",
  "<!--",
  "<![CDATA[",
  ",",
  "[",
  "]",
  "null",
  "1e999",
  "-",
  " ",
];
const PARAMETERS = { seed: 4, numRuns: 1500 };

const fileArbitrary = fc.constantFrom(...FILES);
const offsetArbitrary = fc.noBias(fc.nat(1_000_000));
const editArbitrary = fc.record({
  offset: offsetArbitrary,
  deleteCount: fc.oneof(fc.nat(1), fc.nat(60)),
  insertion: fc.oneof(fc.uint8Array({ maxLength: 2 }), fc.constantFrom(...FRAGMENTS).map(encodeText)),
});

function applyEdit(bytes, { offset, deleteCount, insertion }) {
  const index = offset % bytes.length;
  return Buffer.concat([bytes.subarray(0, index), insertion, bytes.subarray(index + deleteCount)]);
}

async function expectCodedErrorOrValidResult(bytes) {
  const result = await parseImportFile(bytes, { defaultName: "File" }).catch((error) => ({ error }));
  if (result.error) {
    expect(result.error).toBeInstanceOf(AppError);
    expect(ERROR_CODES).toContain(result.error.code);
    return;
  }
  expect(result.measurements).not.toHaveLength(0);
  for (const measurement of result.measurements) {
    expect(v.is(measurementInputSchema, measurement)).toBe(true);
    expect(measurePolygon(measurement).areaM2).toBeGreaterThanOrEqual(0);
  }
}

test("a truncated file gives a coded error or a valid result", () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, offsetArbitrary, (bytes, offset) =>
      expectCodedErrorOrValidResult(bytes.subarray(0, offset % bytes.length)),
    ),
    PARAMETERS,
  ));

test("a corrupted file gives a coded error or a valid result", () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), (bytes, edits) =>
      expectCodedErrorOrValidResult(edits.reduce(applyEdit, bytes)),
    ),
    PARAMETERS,
  ));

test("a GeoJSON feature with arbitrary members gives a coded error or a valid result", () => {
  const type = fc.constantFrom("Polygon", "MultiPolygon", "LineString", "MultiLineString", "GeometryCollection");
  const geometry = fc.record({ type, coordinates: fc.jsonValue(), geometries: fc.jsonValue() });
  const feature = fc.record(
    { type: fc.constant("Feature"), geometry, properties: fc.jsonValue(), crs: fc.jsonValue() },
    { requiredKeys: ["type"] },
  );
  return fc.assert(
    fc.asyncProperty(feature, (value) => expectCodedErrorOrValidResult(encodeText(JSON.stringify(value)))),
    PARAMETERS,
  );
});

test("a KMZ with a changed byte is refused or gives the original plots", async () => {
  const original = readFileSync(path.join(FIXTURE_DIRECTORY, "root-not-doc.kmz"));
  const { measurements } = await parseImportFile(original);

  for (let index = 0; index < original.length; index++) {
    const bytes = Uint8Array.from(original);
    bytes[index] ^= 1 << (index % 8);
    const result = await parseImportFile(bytes).catch((error) => ({ measurements, code: error.code }));

    expect(result.measurements).toEqual(measurements);
    expect(ERROR_CODES).toContain("code" in result ? result.code : ERROR_CODES[0]);
  }
});
