import fc from "fast-check";
import { serializeGeoJson } from "../../../../src/utils/formats/export/geoJson";
import { serializeGpx } from "../../../../src/utils/formats/export/gpx";
import { serializeKml } from "../../../../src/utils/formats/export/kml";
import { parseImportFile } from "../../../../src/utils/formats/import/parseImportFile";
import { computeDestination, measureEdge, measurePolygon, measureShape } from "../../../../src/utils/geometry/geodesic";
import { encodeText } from "../../../support/importFiles";
import { createSquare, SQUARE_100_M } from "../../../support/shapes";

// 1e-9 degrees of latitude.
const POSITION_TOLERANCE_M = 0.00012;
const FORMATS = [
  { format: "KML", serialize: serializeKml, keepsHoles: true },
  { format: "GeoJSON", serialize: serializeGeoJson, keepsHoles: true },
  { format: "GPX", serialize: serializeGpx, keepsHoles: false },
];
const TEXT_UNITS = [
  "a",
  "Z",
  " ",
  "\n",
  "<",
  ">",
  "&",
  '"',
  "'",
  "\\",
  "]]>",
  "&amp;",
  "<b>",
  "<!--",
  "ộ",
  "田",
  "ไร่",
  "🌾",
];

const textArbitrary = fc.string({ unit: fc.constantFrom(...TEXT_UNITS), maxLength: 20 }).map((text) => text.trim());
const createRealArbitrary = (min, max) =>
  fc.noBias(fc.integer({ min: 0, max: 1e9 })).map((step) => min + ((max - min) * step) / 1e9);

function createMeasurement(fields) {
  const measurement = {
    id: fields.name,
    kind: "area",
    color: "amber",
    note: "",
    holes: [],
    roofPitchDeg: null,
    ...fields,
  };
  return { ...measurement, ...measureShape(measurement) };
}

// Star-shaped outlines of either winding, some of them across the antimeridian.
const measurementArbitrary = fc
  .record({
    name: textArbitrary.filter(Boolean),
    note: textArbitrary,
    center: fc.record({
      lat: createRealArbitrary(-80, 80),
      lng: fc.oneof(createRealArbitrary(-180, 180), fc.constant(179.9999)),
    }),
    radiiM: fc.array(createRealArbitrary(100, 900), { minLength: 4, maxLength: 30 }),
    direction: fc.constantFrom(1, -1),
    hasHole: fc.boolean(),
  })
  .map(({ name, note, center, radiiM, direction, hasHole }) =>
    createMeasurement({
      name,
      note,
      points: radiiM.map((radiusM, index) =>
        computeDestination(center, (direction * 360 * index) / radiiM.length, radiusM),
      ),
      holes: hasHole ? [createSquare(60, center)] : [],
    }),
  );

/** The export may reverse a ring or start it at another vertex. */
function expectSameVertices(actualRing, expectedRing) {
  expect(actualRing).toHaveLength(expectedRing.length);
  for (const point of expectedRing) {
    expect(Math.min(...actualRing.map((actual) => measureEdge(actual, point).lengthM))).toBeLessThan(
      POSITION_TOLERANCE_M,
    );
  }
}

describe.each(FORMATS)("$format", ({ serialize, keepsHoles }) => {
  const reimport = async (measurements) => parseImportFile(encodeText(await serialize(measurements)));

  test("names, notes and rings survive export and import", () =>
    fc.assert(
      fc.asyncProperty(fc.array(measurementArbitrary, { minLength: 1, maxLength: 3 }), async (originals) => {
        const { measurements, skipped } = await reimport(originals);

        expect(skipped).toEqual([]);
        expect(measurements).toMatchObject(originals.map(({ name, note }) => ({ name, note })));
        originals.forEach(({ points, holes: originalHoles }, index) => {
          const holes = keepsHoles ? originalHoles : [];
          const measurement = measurements[index];
          expect(measurement.holes).toHaveLength(holes.length);
          expectSameVertices([measurement.points, ...measurement.holes].flat(), [points, ...holes].flat());
          expect(measurePolygon(measurement).areaM2 / measurePolygon({ points, holes }).areaM2).toBeCloseTo(1, 7);
        });
      }),
      { seed: 4, numRuns: 100 },
    ));

  test("an exported line does not come back as an area", async () => {
    const line = createMeasurement({ name: "Fence", kind: "line", points: SQUARE_100_M });

    const { skipped } = await reimport([line, createMeasurement({ name: "Field", points: SQUARE_100_M })]);

    expect(skipped).toEqual([{ name: "Fence", reason: "open_line" }]);
  });
});
