import { sumBy } from "es-toolkit";
import fc from "fast-check";
import {
  cutLineAtAntimeridian,
  cutPolygonAtAntimeridian,
  joinPolygonsAtAntimeridian,
} from "../../../src/utils/geometry/antimeridian";
import { computeDestination, measurePolygon, measureShape } from "../../../src/utils/geometry/geodesic";
import { createSquare, SQUARE_100_M } from "../../support/shapes";

const sumAreas = (polygons) => sumBy(polygons, (polygon) => measurePolygon(polygon).areaM2);
const createPath = (positions) => positions.map(([lng, lat]) => ({ lat, lng }));

// A concave ring with a hole, whose center is less than its smallest radius from the antimeridian.
const crossingShapeArbitrary = fc
  .record({
    lat: fc.integer({ min: -70, max: 70 }),
    offsetM: fc.integer({ min: -40, max: 40 }),
    radiiM: fc.array(fc.integer({ min: 100, max: 5000 }), { minLength: 6, maxLength: 30 }),
  })
  .map(({ lat, offsetM, radiiM }) => {
    const center = computeDestination({ lat, lng: 180 }, 90, offsetM + 0.5);
    const points = radiiM.map((radiusM, index) =>
      computeDestination(center, 7 + (360 * index) / radiiM.length, radiusM),
    );
    return { points, holes: [createSquare(40, center)] };
  });

test("leaves a polygon that does not cross unchanged", () => {
  expect(cutPolygonAtAntimeridian({ points: SQUARE_100_M })).toEqual([{ points: SQUARE_100_M, holes: [] }]);
});

test("cut parts each lie on one side and keep the geodesic area", () => {
  fc.assert(
    fc.property(crossingShapeArbitrary, (shape) => {
      const parts = cutPolygonAtAntimeridian(shape);

      expect(parts.length).toBeGreaterThan(1);
      expect(parts.map(({ points }) => new Set(points.map(({ lng }) => Math.sign(lng))).size)).not.toContain(2);
      expect(sumAreas(parts) / measurePolygon(shape).areaM2).toBeCloseTo(1, 7);
    }),
    { seed: 1 },
  );
});

test("joining the cut parts restores the vertices, the hole and the area", () => {
  fc.assert(
    fc.property(crossingShapeArbitrary, (shape) => {
      const polygons = joinPolygonsAtAntimeridian(cutPolygonAtAntimeridian(shape));

      expect(polygons).toHaveLength(1);
      expect(polygons[0].points).toHaveLength(shape.points.length);
      expect(polygons[0].holes.map((hole) => hole.length)).toEqual([4]);
      expect(sumAreas(polygons) / measurePolygon(shape).areaM2).toBeCloseTo(1, 7);
    }),
    { seed: 2 },
  );
});

test("moves a vertex at 180° to the side of the other vertices", () => {
  const points = createPath([
    [180, 10],
    [-179, 10],
    [-179, 11],
  ]);

  const parts = cutPolygonAtAntimeridian({ points });

  expect(parts.map((part) => part.points.map(({ lng }) => lng).sort())).toEqual([[-179, -179, -180]]);
});

test("closes a ring round a pole through that pole", () => {
  const points = [10, 100, -170, -80].map((lng) => ({ lat: -89, lng }));

  const parts = cutPolygonAtAntimeridian({ points });

  expect(parts).toHaveLength(1);
  expect(parts[0].points).toContainEqual({ lat: -90, lng: 180 });
  expect(sumAreas(parts) / measurePolygon({ points }).areaM2).toBeCloseTo(1, 7);
});

test("cuts a line where its geodesic crosses", () => {
  const points = createPath([
    [170, 45],
    [-170, 45],
  ]);
  const measureLength = (path) => measureShape({ kind: "line", points: path }).perimeterM;

  const parts = cutLineAtAntimeridian(points);

  expect(parts.map((part) => part.map(({ lng }) => lng))).toEqual([
    [170, 180],
    [-180, -170],
  ]);
  expect(sumBy(parts, measureLength)).toBeCloseTo(measureLength(points), 4);
});

test("does not join polygons away from the antimeridian", () => {
  const polygons = [SQUARE_100_M, createSquare(50)].map((points) => ({ points, holes: [] }));

  expect(joinPolygonsAtAntimeridian(polygons)).toEqual(polygons);
});
