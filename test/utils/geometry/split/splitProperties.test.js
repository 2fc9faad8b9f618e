import { sum, sumBy } from "es-toolkit";
import fc from "fast-check";
import { measureEdge, measurePolygon } from "../../../../src/utils/geometry/geodesic";
import { hasSelfIntersection } from "../../../../src/utils/geometry/selfIntersection";
import { splitIntoGrid } from "../../../../src/utils/geometry/split/splitIntoGrid";
import { computeSharesAndCuts } from "../../../../src/utils/geometry/split/splitIntoShares";
import { createStarShape } from "../../../support/concaveShapes";
import { createRing } from "../../../support/shapes";

const OPTIONS = { seed: 6, numRuns: 60 };
const TOLERANCE = 1e-4;
// The round-off of geographiclib's area for a small polygon.
const MIN_TOLERANCE_M2 = 5e-4;

const createDecimalArbitrary = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);

const originArbitrary = fc.record({
  lat: createDecimalArbitrary(-80, 80),
  lng: fc.oneof(createDecimalArbitrary(-180, 180), fc.constant(180)),
});

const starArbitrary = fc
  .record({
    origin: originArbitrary,
    radiusM: fc.constantFrom(40, 300, 2500, 40_000),
    outlineFractions: fc.array(createDecimalArbitrary(0.5, 1), { minLength: 8, maxLength: 80, size: "max" }),
    holeFractions: fc.array(fc.array(createDecimalArbitrary(0.2, 1), { minLength: 3, maxLength: 9 }), { maxLength: 4 }),
  })
  .map(createStarShape);

// Vertices on a 10 m lattice, so that they and whole edges fall on grid lines and cuts.
const alignedArbitrary = fc
  .record({
    origin: originArbitrary,
    heights: fc.array(fc.integer({ min: 4, max: 10 }), { minLength: 11, maxLength: 11 }),
    holeColumn: fc.integer({ min: 2, max: 8 }),
  })
  .map(({ origin, heights, holeColumn }) => {
    const createLatticeRing = (nodes) =>
      createRing(
        nodes.map(([column, row]) => [column * 10 - 50, row * 10 - 50]),
        origin,
      );
    // prettier-ignore
    return {
      points: createLatticeRing([[10, 0], [0, 0], ...heights.map((height, column) => [column, height])]),
      holes: [createLatticeRing([[holeColumn, 1], [holeColumn + 1, 2], [holeColumn, 3], [holeColumn - 1, 2]])],
    };
  });

const angleArbitrary = createDecimalArbitrary(0, 359);
const alignedAngleArbitrary = fc.constantFrom(0, 45, 90, 180, 270);

const fractionsArbitrary = fc
  .array(fc.integer({ min: 1, max: 100 }), { minLength: 2, maxLength: 50, size: "max" })
  .map((weights) => weights.map((weight) => weight / sum(weights)));

function expectCloseArea(actualM2, expectedM2) {
  expect(Math.abs(actualM2 - expectedM2)).toBeLessThan(Math.max(TOLERANCE * expectedM2, MIN_TOLERANCE_M2));
}

function expectValidGrid(shape, parameters) {
  const cells = splitIntoGrid(shape, parameters);

  expectCloseArea(
    sumBy(cells, ({ areaM2 }) => areaM2),
    measurePolygon(shape).areaM2,
  );
  for (const { polygon: points, holes, areaM2 } of cells) {
    expectCloseArea(areaM2, measurePolygon({ points, holes }).areaM2);
    expect(hasSelfIntersection({ points, holes })).toBe(false);
  }
}

function expectValidShares(shape, parameters) {
  const { shares, cuts } = computeSharesAndCuts(shape, parameters);

  const totalAreaM2 = measurePolygon(shape).areaM2;
  parameters.fractions.forEach((fraction, index) => {
    const { polygons, areaM2 } = shares[index];
    expectCloseArea(areaM2, fraction * totalAreaM2);
    expectCloseArea(
      sumBy(polygons, (polygon) => measurePolygon(polygon).areaM2),
      fraction * totalAreaM2,
    );
    expect(polygons.filter(hasSelfIntersection)).toEqual([]);
    expect(cuts.some(({ shareIndex }) => shareIndex === index)).toBe(index < shares.length - 1);
  });
  for (const { start, end, lengthM } of cuts) {
    expect(Math.abs(measureEdge(start, end).lengthM / lengthM - 1)).toBeLessThan(1e-5);
  }
}

test("grid cells of concave shapes with holes are valid and match the geodesic areas", () => {
  const property = fc.property(starArbitrary, angleArbitrary, createDecimalArbitrary(1, 12), (shape, angle, count) => {
    const cellSizeM = Math.min(10_000, Math.sqrt(measurePolygon(shape).areaM2) / count);
    expectValidGrid(shape, { cellSizeM, rotationDeg: angle });
  });
  fc.assert(property, OPTIONS);
});

test("grid cells stay valid when vertices and edges lie on grid lines", () => {
  const sizeArbitrary = fc.constantFrom(10, 20, 30, 50);
  const property = fc.property(alignedArbitrary, sizeArbitrary, alignedAngleArbitrary, (shape, size, angle) =>
    expectValidGrid(shape, { cellSizeM: size, rotationDeg: angle }),
  );
  fc.assert(property, OPTIONS);
});

test("grid cells stay valid when a hole touches the outline at a vertex", () => {
  const touchingArbitrary = fc
    .record({
      origin: originArbitrary,
      radiusM: fc.constant(100),
      outlineFractions: fc.array(createDecimalArbitrary(0.5, 1), { minLength: 8, maxLength: 8 }),
    })
    .map(({ origin, ...star }) => {
      const { points } = createStarShape({ origin, ...star });
      // prettier-ignore
      return { points, holes: [[points[0], ...createRing([[8, 10], [-8, 10]], origin)]] };
    });
  const property = fc.property(
    touchingArbitrary,
    createDecimalArbitrary(20, 200),
    angleArbitrary,
    (shape, size, angle) => expectValidGrid(shape, { cellSizeM: size, rotationDeg: angle }),
  );
  fc.assert(property, OPTIONS);
});

test("shares of concave shapes with holes are valid and within 0.01% of their targets", () => {
  const property = fc.property(starArbitrary, fractionsArbitrary, angleArbitrary, (shape, fractions, bearingDeg) =>
    expectValidShares(shape, { fractions, bearingDeg }),
  );
  fc.assert(property, OPTIONS);
});

test("equal shares stay valid when cuts meet vertices and edges", () => {
  const countArbitrary = fc.integer({ min: 2, max: 10 });
  const property = fc.property(alignedArbitrary, countArbitrary, alignedAngleArbitrary, (shape, count, bearingDeg) =>
    expectValidShares(shape, { fractions: Array(count).fill(1 / count), bearingDeg }),
  );
  fc.assert(property, OPTIONS);
});
