import { createLocalizer } from "../../../../src/i18n/createLocalizer";
import { serializeGeoJson } from "../../../../src/utils/formats/export/geoJson";
import { createDefaultSettings } from "../../../../src/utils/schemas/settingsSchema";
import { createCircle, createSquare, SQUARE_100_M } from "../../../support/shapes";
import {
  ANTIMERIDIAN_LINE,
  ANTIMERIDIAN_PLOT,
  createMeasurement,
  FENCE,
  HOSTILE_NAME,
  PLOT_WITH_GRID,
  PLOT_WITH_HOLE,
} from "./sampleMeasurements";

async function readFeatures(measurements, options) {
  return JSON.parse(await serializeGeoJson(measurements, options)).features;
}

const expectPositions = (points) => points.map(({ lat, lng }) => [expect.closeTo(lng, 11), expect.closeTo(lat, 11)]);

test.each([
  ["counter-clockwise", [0, 1, 2, 3]],
  ["clockwise", [0, 3, 2, 1]],
])("writes a %s shape with a closed counter-clockwise ring and a clockwise hole", async (_winding, indexes) => {
  const hole = createSquare(20);
  const pickVertices = (ring, vertexIndexes) => vertexIndexes.map((index) => ring[index]);
  const shape = { name: "A", points: pickVertices(SQUARE_100_M, indexes), holes: [pickVertices(hole, indexes)] };

  const [{ geometry }] = await readFeatures([shape]);

  expect(geometry).toEqual({
    type: "Polygon",
    coordinates: [
      expectPositions(pickVertices(SQUARE_100_M, [0, 1, 2, 3, 0])),
      expectPositions(pickVertices(hole, [0, 3, 2, 1, 0])),
    ],
  });
});

test("writes every vertex of a clockwise ring of 10,000, counter-clockwise", async () => {
  const circle = createCircle(100, 10_000);

  const [{ geometry }] = await readFeatures([{ name: "Lake", points: [circle[0], ...circle.slice(1).reverse()] }]);

  expect(geometry.coordinates).toEqual([expectPositions([...circle, circle[0]])]);
});

test("writes the name with the gross, excluded and net area", async () => {
  const [{ properties }] = await readFeatures([PLOT_WITH_HOLE]);

  expect(properties).toEqual({
    name: HOSTILE_NAME,
    kind: "area",
    area_m2: expect.closeTo(9600, 2),
    perim_m: expect.closeTo(400, 2),
    gross_area_m2: expect.closeTo(10_000, 2),
    excluded_area_m2: expect.closeTo(400, 2),
  });
});

test("states the local size of a varying unit beside the figure", async () => {
  const defaults = createDefaultSettings([{ languageTag: "en-US", regionCode: "US" }]);
  const localizer = createLocalizer({ ...defaults, areaUnit: "sao", unitSizes: { sao: 500 } });

  const [{ properties }] = await readFeatures([createMeasurement()], { localizer });

  expect(properties.area_text).toBe("20.00 sào (1 sào = 500 m²)");
});

test("writes a line as an open LineString without an area", async () => {
  const [{ geometry, properties }] = await readFeatures([FENCE]);

  expect(geometry).toEqual({ type: "LineString", coordinates: expectPositions(FENCE.points) });
  expect(properties).toEqual({ name: "Fence", kind: "line", length_m: expect.closeTo(70, 3) });
});

test("cuts geometries at the antimeridian", async () => {
  const features = await readFeatures([ANTIMERIDIAN_PLOT, ANTIMERIDIAN_LINE]);

  expect(features.map(({ geometry }) => [geometry.type, geometry.coordinates.length])).toEqual([
    ["MultiPolygon", 2],
    ["MultiLineString", 2],
  ]);
});

test("writes the cells of a split after their measurement", async () => {
  const features = await readFeatures([PLOT_WITH_GRID]);

  expect(features.map(({ properties }) => [properties.name, properties.kind])).toEqual([
    ["North field", "area"],
    ...[1, 2, 3, 4].map((number) => [`North field #${number}`, "cell"]),
  ]);
});
