import fc from "fast-check";
import { isPointInRing } from "../../../src/utils/geometry/ring";
import { hasSelfIntersection } from "../../../src/utils/geometry/selfIntersection";

/** Parses "x y, x y, …" as in WKT, with x as longitude. */
function parseRing(text) {
  return text.split(",").map((pair) => {
    const [lng, lat] = pair.trim().split(" ").map(Number);
    return { lat, lng };
  });
}

const SQUARE = "0 0, 8 0, 8 8, 0 8";

describe("hasSelfIntersection", () => {
  test.each([
    ["a square", false, SQUARE],
    ["a concave ring", false, "0 0, 8 0, 8 8, 4 1, 0 8"],
    ["a ring that repeats its first vertex", false, `${SQUARE}, 0 0`],
    ["repeated consecutive vertices", false, "0 0, 8 0, 8 0, 8 0, 8 8, 0 8"],
    ["collinear vertices along a side", false, "0 0, 2 0, 4 0, 8 0, 8 8, 0 8"],
    ["two vertices", false, "0 0, 8 0"],
    ["one vertex repeated", false, "1 1, 1 1, 1 1"],
    ["a bow tie", true, "0 0, 8 8, 8 0, 0 8"],
    ["a bow tie with vertices at its crossing", true, "0 0, 4 4, 8 8, 8 0, 4 4, 0 8"],
    ["a crossing of the closing edge", true, "0 0, 8 0, 8 8, 4 -4"],
    ["a vertex on another edge of its ring", true, "0 0, 8 0, 8 8, 4 0, 0 8"],
    ["a square across the antimeridian", false, "179 0, -179 0, -179 2, -179.5 1, 179 2"],
    ["a bow tie across the antimeridian", true, "179 0, -179 2, -179 0, 179 2"],
    ["a ring round the pole", false, "0 89, 60 88, 120 89, 180 88, -120 89, -60 88"],
    ["a hole inside", false, SQUARE, "2 2, 4 2, 4 4"],
    ["a hole that touches an edge of the outline", false, SQUARE, "4 0, 5 2, 3 2"],
    ["a hole that touches a vertex of the outline", false, SQUARE, "0 0, 4 2, 2 4"],
    ["two holes that touch at a vertex", false, SQUARE, "2 2, 4 2, 4 4", "4 4, 4 6, 6 6"],
    ["a hole that crosses the outline", true, SQUARE, "6 2, 9 2, 9 4"],
    ["a hole that leaves the outline through two of its own vertices", true, SQUARE, "6 4, 8 2, 9 4, 8 6"],
    ["a hole that runs along the outline", true, SQUARE, "2 0, 4 0, 3 2"],
    ["two holes that cross", true, SQUARE, "1 1, 5 1, 5 5", "3 2, 7 2, 7 3"],
  ])("for %s is %s", (_title, expected, outline, ...holes) => {
    const shape = { points: parseRing(outline), holes: holes.map(parseRing) };
    const reversedShape = { ...shape, points: [...shape.points].reverse() };

    expect([hasSelfIntersection(shape), hasSelfIntersection(reversedShape)]).toEqual([expected, expected]);
  });

  test("is false for a line that crosses itself", () => {
    expect(hasSelfIntersection({ kind: "line", points: parseRing("0 0, 8 8, 8 0, 0 8") })).toBe(false);
  });

  test("finds a crossing between edges that are thousands of vertices apart", () => {
    const points = Array.from({ length: 10_000 }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / 10_000;
      return { lat: Math.sin(angleRad), lng: Math.cos(angleRad) };
    });

    expect(hasSelfIntersection({ points })).toBe(false);
    expect(hasSelfIntersection({ points: points.with(2500, { lat: -1.1, lng: 0 }) })).toBe(true);
  });

  test("agrees with a comparison of every pair of edges", () => {
    const cross = (a, b, c) => (b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng);
    const crossesByBruteForce = (ring) => {
      const edges = ring.map((point, index) => [point, ring[(index + 1) % ring.length]]);
      return edges.some(([a, b]) =>
        edges.some(([c, d]) => cross(a, b, c) * cross(a, b, d) < 0 && cross(c, d, a) * cross(c, d, b) < 0),
      );
    };
    const radiiArbitrary = fc.array(fc.integer({ min: 50, max: 100 }), { minLength: 4, maxLength: 60, size: "max" });

    fc.assert(
      fc.property(radiiArbitrary, fc.nat(), fc.integer({ min: -9, max: 9 }), (radii, movedIndex, angleShift) => {
        const points = radii.map((radius, index) => {
          const shiftRad = index === movedIndex % radii.length ? angleShift * 0.137 : 0;
          const angleRad = 0.01 + (2 * Math.PI * index) / radii.length + shiftRad;
          return { lat: (radius * Math.sin(angleRad)) / 1000, lng: (radius * Math.cos(angleRad)) / 1000 };
        });
        expect(hasSelfIntersection({ points })).toBe(crossesByBruteForce(points));
      }),
      { seed: 20270110, numRuns: 500 },
    );
  });
});

describe("isPointInRing", () => {
  test.each([
    ["inside a square", true, "4 4", SQUARE],
    ["in the notch of a concave ring", false, "4 6", "0 0, 8 0, 8 8, 4 1, 0 8"],
    ["level with a vertex", false, "-1 4", "0 4, 4 0, 8 4, 4 8"],
    ["inside a ring across the antimeridian", true, "-179.5 1", "179 0, -179 0, -179 2, 179 2"],
    ["inside a ring round the pole", true, "45 89.9", "0 89, 120 89, -120 89"],
  ])("for a point %s is %s", (_title, expected, point, ring) => {
    expect(isPointInRing(parseRing(point)[0], parseRing(ring))).toBe(expected);
  });
});
