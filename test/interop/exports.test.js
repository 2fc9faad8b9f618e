import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { range, sumBy } from "es-toolkit";
import { serializeCsv } from "../../src/utils/formats/export/csv";
import { serializeDxf } from "../../src/utils/formats/export/dxf/dxf";
import { serializeGeoJson } from "../../src/utils/formats/export/geoJson";
import { serializeGpx } from "../../src/utils/formats/export/gpx";
import { serializeKml } from "../../src/utils/formats/export/kml";
import { serializeShapefileZip } from "../../src/utils/formats/export/shapefile/shapefileZip";
import { computeDestination } from "../../src/utils/geometry/geodesic";
import { createSquare, offsetPoint } from "../support/shapes";
import {
  ANTIMERIDIAN_LINE,
  ANTIMERIDIAN_PLOT,
  createMeasurement,
  FENCE,
  HOSTILE_NAME,
  PLOT_WITH_GRID,
  PLOT_WITH_HOLE,
  TAVEUNI,
} from "../utils/formats/export/sampleMeasurements";

// Debian's python3-gdal and python3-ezdxf install for the system's interpreter only.
const PYTHON_PATH = process.env.PYTHON_PATH ?? "/usr/bin/python3";
const SERIALIZERS = {
  kml: serializeKml,
  geojson: serializeGeoJson,
  zip: serializeShapefileZip,
  gpx: serializeGpx,
  csv: serializeCsv,
  dxf: serializeDxf,
};

function createStar(center) {
  return range(300).map((index) => computeDestination(center, index * 1.2, 900 + 300 * Math.sin(index / 5)));
}

const PLOTS = [
  PLOT_WITH_HOLE,
  createMeasurement({ name: "Roof", points: createSquare(1.5, offsetPoint(500, 0)).reverse() }),
  createMeasurement({ name: "แปลงนา ที่ ๑", points: createStar({ lat: -45, lng: -71 }) }),
  ANTIMERIDIAN_PLOT,
  createMeasurement({ name: "北の畑", points: createStar(TAVEUNI), holes: [createSquare(200, TAVEUNI)] }),
];
const LINES = [FENCE, ANTIMERIDIAN_LINE];

const outputDirectory = mkdtempSync(path.join(tmpdir(), "hektami-exports-"));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

async function readExport(readerName, extension, measurements) {
  const filePath = path.join(outputDirectory, `export.${extension}`);
  writeFileSync(filePath, await SERIALIZERS[extension](measurements, { title: "Ruộng 田" }));
  return JSON.parse(execFileSync(PYTHON_PATH, ["test/interop/read_export.py", readerName, filePath]));
}

async function readFeatures(extension, measurements) {
  const { layers, warnings } = await readExport("gdal", extension, measurements);
  expect(warnings).toEqual([]);
  return layers.flatMap(({ features }) => features);
}

function expectRelativeError(value, expectedValue, tolerance) {
  expect(Math.abs(value / expectedValue - 1)).toBeLessThan(tolerance);
}

function computeLongitudeSpan(positions) {
  const longitudes = positions.map(([lng]) => lng);
  return Math.max(...longitudes) - Math.min(...longitudes);
}

describe.each(["kml", "geojson", "zip"])("GDAL reads .%s", (extension) => {
  test("polygons are valid and keep their names, and their areas within 1e-6", async () => {
    const features = await readFeatures(extension, PLOTS);

    expect(features.map(({ fields, isValid }) => [fields.name, isValid])).toEqual(
      PLOTS.map(({ name }) => [name, true]),
    );
    features.forEach(({ areaM2, fields }, index) => {
      expectRelativeError(areaM2, PLOTS[index].areaM2, 1e-6);
      expectRelativeError(Number(fields.area_m2), PLOTS[index].areaM2, 1e-6);
    });
  });

  test("lines keep their lengths within 1e-6", async () => {
    const features = await readFeatures(extension, LINES);

    expect(features.map(({ dimension }) => dimension)).toEqual([1, 1]);
    features.forEach(({ lengthM }, index) => expectRelativeError(lengthM, LINES[index].perimeterM, 1e-6));
  });

  test("no ring or line runs round the world", async () => {
    const features = await readFeatures(extension, [...PLOTS, ...LINES]);

    expect(Math.max(...features.flatMap(({ paths }) => paths.map(computeLongitudeSpan)))).toBeLessThan(1);
  });

  test("the cells of a grid cover their plot", async () => {
    const cells = (await readFeatures(extension, [PLOT_WITH_GRID])).filter(({ fields }) => fields.name.includes("#"));

    expectRelativeError(
      sumBy(cells, ({ areaM2 }) => areaM2),
      10_000,
      1e-6,
    );
  });
});

test("GDAL reads a Shapefile layer in WGS84 for each of areas, lines and cells", async () => {
  const { layers } = await readExport("gdal", "zip", [PLOT_WITH_GRID, FENCE]);

  expect(layers.map(({ name, epsgCode, features }) => [name, epsgCode, features.length]).sort()).toEqual([
    ["Ruộng 田", "4326", 1],
    ["Ruộng 田_lines", "4326", 1],
    ["Ruộng 田_split", "4326", 4],
  ]);
});

test("GDAL reads a 360-byte Shapefile name as its first 84 whole characters", async () => {
  const [{ fields }] = await readFeatures("zip", [createMeasurement({ name: "田".repeat(120) })]);

  expect(fields.name).toBe("田".repeat(84));
});

test("GDAL reads GPX tracks with their names, and their lengths within 1e-6", async () => {
  const measurements = [...PLOTS, ...LINES];

  const features = await readFeatures("gpx", measurements);

  expect(features.map(({ fields }) => fields.name)).toEqual(measurements.map(({ name }) => name));
  features.forEach(({ lengthM }, index) => expectRelativeError(lengthM, measurements[index].perimeterM, 1e-6));
});

test("GDAL reads each CSV row as its vertex", async () => {
  const features = await readFeatures("csv", [PLOT_WITH_HOLE]);

  expect(features.map(({ fields, paths }) => [fields.name, ...paths[0][0]])).toEqual(
    [...PLOT_WITH_HOLE.points, ...PLOT_WITH_HOLE.holes[0]].map(({ lat, lng }) => [
      HOSTILE_NAME,
      expect.closeTo(lng, 10),
      expect.closeTo(lat, 10),
    ]),
  );
});

describe("DXF", () => {
  const NAMES = [HOSTILE_NAME, "แปลงนา ที่ ๑".repeat(10), "x^2 C:\\Plots {a} 50%%d"];

  test("ezdxf's audit is clean, and the drawing is in metres with its origin recorded", async () => {
    const { findings, units, customProperties } = await readExport("ezdxf", "dxf", [PLOT_WITH_GRID]);

    expect(findings).toEqual([]);
    expect(units).toBe("m");
    expect(Number(customProperties.origin_latitude)).toBeCloseTo(21, 7);
    expect(Number(customProperties.origin_longitude)).toBeCloseTo(105.8, 7);
  });

  test.each(PLOTS)("ezdxf reads $name as closed polylines with the area within 1e-4", async (plot) => {
    const { findings, polylines } = await readExport("ezdxf", "dxf", [plot]);

    const netAreaM2 = sumBy(polylines, ({ layer, areaM2 }) => (layer === "HOLES" ? -areaM2 : areaM2));
    expect(findings).toEqual([]);
    expect(polylines.every(({ isClosed }) => isClosed)).toBe(true);
    expectRelativeError(netAreaM2, plot.areaM2, 1e-4);
  });

  test("ezdxf reads names intact", async () => {
    const { labels } = await readExport(
      "ezdxf",
      "dxf",
      NAMES.map((name) => createMeasurement({ name })),
    );

    expect(labels).toEqual(NAMES);
  });

  test("GDAL reads names intact", async () => {
    const features = await readFeatures(
      "dxf",
      NAMES.map((name) => createMeasurement({ name })),
    );

    expect(features.filter(({ fields }) => fields.layer === "LABELS").map(({ fields }) => fields.text)).toEqual(NAMES);
  });

  test("GDAL reads a line across the antimeridian as open, with its length within 1e-6", async () => {
    const [{ lengthM }] = await readFeatures("dxf", [ANTIMERIDIAN_LINE]);

    expectRelativeError(lengthM, ANTIMERIDIAN_LINE.perimeterM, 1e-6);
  });
});
