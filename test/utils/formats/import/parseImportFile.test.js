import { range } from "es-toolkit";
import { MAX_IMPORT_BYTE_COUNT } from "../../../../src/utils/formats/import/limits";
import { parseImportFile } from "../../../../src/utils/formats/import/parseImportFile";
import {
  createPolygonFeature,
  encodeText,
  formatGeoJson,
  formatKml,
  formatKmlPolygon,
  formatPlacemark,
  listPositions,
} from "../../../support/importFiles";
import { createSquare, SQUARE_100_M } from "../../../support/shapes";

const createFeature = (properties) => createPolygonFeature([SQUARE_100_M], properties);
const createRawFeature = (positions) => ({ type: "Feature", geometry: { type: "Polygon", coordinates: [positions] } });
const parseFeatures = (features, members, options) =>
  parseImportFile(encodeText(formatGeoJson(features, members)), options);
const readFeature = async (feature) => (await parseFeatures([feature])).measurements[0];
const nameCrs = (name) => ({ type: "name", properties: { name } });
const UTM_FEATURE = createRawFeature([
  [500_000, 2_300_000],
  [500_100, 2_300_000],
  [500_100, 2_300_100],
]);

describe("recognition", () => {
  test.each(["", "name,lat,lng", "{}", "[]", "[1]", '{"type":"Topology"}', '{"type":"FeatureCollection"}'])(
    "refuses %j as invalid",
    async (text) => {
      await expect(parseImportFile(encodeText(text))).rejects.toMatchObject({ code: "invalid_format" });
    },
  );

  test("accepts a file of exactly 20 MB and refuses one more byte", async () => {
    const bytes = new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1).fill(0x20);
    bytes.set(encodeText(formatGeoJson([createFeature()])));

    expect((await parseImportFile(bytes.subarray(0, -1))).measurements).toHaveLength(1);
    await expect(parseImportFile(bytes)).rejects.toMatchObject({ code: "file_too_large" });
  });

  test("refuses deeply nested geometry collections", async () => {
    const text = '{"type":"GeometryCollection","geometries":['.repeat(1000) + "]}".repeat(1000);

    await expect(parseImportFile(encodeText(text))).rejects.toMatchObject({ code: "invalid_format" });
  });
});

describe("coordinate systems", () => {
  test.each([
    null,
    "EPSG:4326",
    nameCrs("urn:ogc:def:crs:OGC:1.3:CRS84"),
    nameCrs("urn:ogc:def:crs:EPSG:6.6:4258"),
    nameCrs("http://www.opengis.net/def/crs/EPSG/0/4674"),
    nameCrs("epsg:7844"),
    nameCrs("EPSG:6668"),
    nameCrs("WGS 84"),
    { type: "EPSG", properties: { code: 4326 } },
    { type: "link", properties: { href: "https://spatialreference.org/ref/epsg/4326/proj4/" } },
  ])("reads the crs %j as WGS 84", async (crs) => {
    expect((await parseFeatures([createFeature()], { crs })).measurements[0].points).toEqual(SQUARE_100_M);
  });

  test.each([
    "EPSG:3857",
    "EPSG:4267",
    "EPSG:4301",
    "EPSG:4756",
    "EPSG:14326",
    "OGC:CRS27",
    "WGS 84 / UTM zone 48N",
    "",
  ])("refuses the crs %j although the numbers fit degrees", async (name) => {
    await expect(parseFeatures([createFeature()], { crs: nameCrs(name) })).rejects.toMatchObject({
      code: "unsupported_crs",
    });
  });

  test("refuses a crs on a geometry", async () => {
    const feature = createFeature();
    feature.geometry.crs = nameCrs("EPSG:27700");

    await expect(parseFeatures([feature])).rejects.toMatchObject({ code: "unsupported_crs" });
  });

  test("refuses a local grid of which one plot fits degrees by chance", async () => {
    const features = [0, 100].map((x) =>
      createRawFeature([
        [x, 0],
        [x + 100, 0],
        [x + 100, 50],
      ]),
    );

    await expect(parseFeatures(features)).rejects.toMatchObject({ code: "unsupported_crs" });
  });

  test("skips a single polygon that is out of range among valid ones", async () => {
    const { skipped } = await parseFeatures([createFeature(), UTM_FEATURE, createFeature()]);

    expect(skipped).toEqual([{ name: "", reason: "out_of_range" }]);
  });

  test("wraps longitudes that continue past 180°", async () => {
    const { points } = await readFeature(
      createRawFeature([
        [179.5, -16],
        [180.5, -16],
        [180.5, -17],
      ]),
    );

    expect(points.map(({ lng }) => lng)).toEqual([179.5, -179.5, -179.5]);
  });
});

describe("GeoJSON geometry", () => {
  test("reads only the closed lines of a MultiLineString", async () => {
    const coordinates = [listPositions(SQUARE_100_M), listPositions([...SQUARE_100_M, SQUARE_100_M[0]])];

    const result = await parseFeatures([{ type: "Feature", geometry: { type: "MultiLineString", coordinates } }]);

    expect(result).toMatchObject({ measurements: [{ points: SQUARE_100_M }], skipped: [{ reason: "open_line" }] });
  });

  test("reads coordinates that are written as text", async () => {
    const positions = listPositions(SQUARE_100_M).map((position) => position.map(String));

    expect((await readFeature(createRawFeature(positions))).points).toEqual(SQUARE_100_M);
  });

  test.each([[[null, null]], [[105]], [[true, false]], [["", ""]], [7]])(
    "skips a ring with the position %j",
    async (position) => {
      const { skipped } = await parseFeatures([
        createRawFeature([...listPositions(SQUARE_100_M), position]),
        createFeature(),
      ]);

      expect(skipped).toEqual([{ name: "", reason: "invalid_coordinates" }]);
    },
  );

  test("skips a polygon whose hole is larger than its outline", async () => {
    const { skipped } = await parseFeatures([createPolygonFeature([SQUARE_100_M, createSquare(200)]), createFeature()]);

    expect(skipped).toEqual([{ name: "", reason: "no_area" }]);
  });
});

describe("names and notes", () => {
  test.each([
    [{ name: "  Lot 4\n" }, "Lot 4"],
    [{ name: " ", NAME: "Lot 5" }, "Lot 5"],
    [{ Name: "Second", name: "First" }, "First"],
    [{ name: 17 }, "17"],
    [{ name: { en: "Lot" } }, ""],
    [{ name: "Lot\u00006" }, "Lot6"],
  ])("reads the name of %j", async (properties, name) => {
    expect((await readFeature(createFeature(properties))).name).toBe(name);
  });

  test("keeps a name of 120 characters", async () => {
    const name = "x".repeat(120);

    expect(await readFeature(createFeature({ name }))).toMatchObject({ name, note: "", isTextShortened: false });
  });

  test("shortens a longer name between characters and keeps it in the note", async () => {
    const name = "🌾".repeat(61);

    expect(await readFeature(createFeature({ name, description: "Rice" }))).toMatchObject({
      name: `${"🌾".repeat(59)}…`,
      note: `${name}\n\nRice`,
      isTextShortened: true,
    });
  });

  test("shortens a description to 5,000 characters", async () => {
    const measurement = await readFeature(createFeature({ description: "x".repeat(5001) }));

    expect(measurement).toMatchObject({ note: `${"x".repeat(4999)}…`, isTextShortened: true });
  });

  test("numbers unnamed plots and the parts of one feature", async () => {
    const { coordinates } = createFeature().geometry;
    const geometry = { type: "MultiPolygon", coordinates: [coordinates, coordinates] };
    const features = [createFeature(), { type: "Feature", properties: { name: "Farm" }, geometry }, createFeature()];

    const { measurements } = await parseFeatures(features, {}, { defaultName: "Survey" });

    expect(measurements.map(({ name }) => name)).toEqual(["Survey (1)", "Farm (1)", "Farm (2)", "Survey (2)"]);
  });
});

describe("long work", () => {
  const bytes = encodeText(
    formatKml(
      range(1000)
        .map((index) => formatPlacemark(index, formatKmlPolygon(SQUARE_100_M)))
        .join(""),
    ),
  );

  test("reports progress that rises to 1", async () => {
    const fractions = [];

    await parseImportFile(bytes, { onProgress: (fraction) => fractions.push(Number(fraction.toFixed(9))) });

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test("stops at the next batch once it is cancelled", async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(parseImportFile(bytes, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
