import fc from "fast-check";
import { measureEdge, measurePolygon, measureShape } from "../../../src/utils/geometry/geodesic";
import REFERENCE_RINGS from "../../fixtures/geodesic.json";
import { createRing, createSquare, SQUARE_100_M } from "../../support/shapes";

const offsetArbitrary = fc.integer({ min: -5000, max: 5000 });
const ringArbitrary = fc
  .tuple(
    fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 3, maxLength: 20 }),
    fc.record({ lat: fc.integer({ min: -85, max: 85 }), lng: fc.integer({ min: -180, max: 180 }) }),
  )
  .map(([offsetsM, origin]) => createRing(offsetsM, origin));

function measureAreaM2(points, holes = []) {
  return measurePolygon({ points, holes }).areaM2;
}

test.each(REFERENCE_RINGS)("matches GeographicLib's Planimeter: $name", ({ points, areaM2, perimeterM }) => {
  const result = measurePolygon({ points, holes: [] });

  expect(Math.abs(result.areaM2 - areaM2)).toBeLessThanOrEqual(Math.max(0.01, areaM2 * 1e-7));
  expect(Math.abs(result.perimeterM - perimeterM)).toBeLessThanOrEqual(Math.max(0.001, perimeterM * 1e-7));
});

test("subtracts holes of either winding from the outer ring", () => {
  expect(measureAreaM2(SQUARE_100_M, [createSquare(20)])).toBeCloseTo(9600, 2);
  expect(measureAreaM2(SQUARE_100_M, [createSquare(20).reverse()])).toBeCloseTo(9600, 2);
});

test("excludes holes from the perimeter", () => {
  expect(measurePolygon({ points: SQUARE_100_M, holes: [createSquare(20)] }).perimeterM).toBeCloseTo(400, 3);
});

test("area does not depend on winding", () => {
  const property = fc.property(ringArbitrary, (ring) => {
    expect(measureAreaM2([...ring].reverse())).toBeCloseTo(measureAreaM2(ring), 2);
  });
  fc.assert(property, { seed: 1 });
});

test("area does not depend on the starting vertex", () => {
  const property = fc.property(ringArbitrary, fc.nat(), (ring, offset) => {
    const startIndex = offset % ring.length;
    const rotatedRing = [...ring.slice(startIndex), ...ring.slice(0, startIndex)];
    expect(measureAreaM2(rotatedRing)).toBeCloseTo(measureAreaM2(ring), 2);
  });
  fc.assert(property, { seed: 2 });
});

test("a line has no closing edge and no area", () => {
  expect(measureShape({ kind: "line", points: SQUARE_100_M })).toEqual({
    areaM2: 0,
    perimeterM: expect.closeTo(300, 3),
  });
});

test("a westward edge has a bearing of 270 degrees", () => {
  expect(measureEdge({ lat: 0, lng: 1 }, { lat: 0, lng: 0 }).bearingDeg).toBe(270);
});
