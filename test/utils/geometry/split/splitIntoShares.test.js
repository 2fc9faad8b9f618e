import { sumBy } from "es-toolkit";
import { measureEdge, measurePolygon } from "../../../../src/utils/geometry/geodesic";
import { computeSharesAndCuts, splitIntoShares } from "../../../../src/utils/geometry/split/splitIntoShares";
import { createRectangle, createUShape } from "../../../support/concaveShapes";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../../support/shapes";

const SQUARE = { points: SQUARE_100_M, holes: [] };

function expectCuts(cuts, expectedCuts) {
  expect(cuts).toHaveLength(expectedCuts.length);
  expectedCuts.forEach(([start, end], index) => {
    expect(measureEdge(cuts[index].start, offsetPoint(...start)).lengthM).toBeLessThan(0.001);
    expect(measureEdge(cuts[index].end, offsetPoint(...end)).lengthM).toBeLessThan(0.001);
    expect(cuts[index].lengthM).toBeCloseTo(Math.hypot(end[0] - start[0], end[1] - start[1]), 3);
  });
}

// prettier-ignore
test.each([
  { bearingDeg: 0, expectedCut: [[-25, -50], [-25, 50]] },
  { bearingDeg: 90, expectedCut: [[-50, 25], [50, 25]] },
  { bearingDeg: 180, expectedCut: [[25, 50], [25, -50]] },
])("a cut runs along $bearingDeg°, with the first share on its left", ({ bearingDeg, expectedCut }) => {
  const { shares, cuts } = computeSharesAndCuts(SQUARE, { fractions: [0.25, 0.75], bearingDeg });

  expect(shares.map(({ areaM2 }) => Math.round(areaM2))).toEqual([2500, 7500]);
  expectCuts(cuts, [expectedCut]);
});

test("halves a triangle at 1/√2 of its length from the tip", () => {
  // prettier-ignore
  const points = createRing([[-50, 0], [50, 50], [50, -50]]);
  const distanceM = 100 / Math.SQRT2;

  const { cuts } = computeSharesAndCuts({ points, holes: [] }, { fractions: [0.5, 0.5], bearingDeg: 0 });

  // prettier-ignore
  expectCuts(cuts, [[[distanceM - 50, -distanceM / 2], [distanceM - 50, distanceM / 2]]]);
});

test("a cut through a hole has a stretch on each side of it", () => {
  const shape = { points: SQUARE_100_M, holes: [createSquare(20)] };

  const { cuts } = computeSharesAndCuts(shape, { fractions: [0.5, 0.5], bearingDeg: 0 });

  // prettier-ignore
  expectCuts(cuts, [[[0, -50], [0, -10]], [[0, 10], [0, 50]]]);
  expect(cuts.map(({ shareIndex }) => shareIndex)).toEqual([0, 0]);
});

test("a cut along an edge leaves that edge out, and the share beyond it has two parts", () => {
  const { shares, cuts } = computeSharesAndCuts(createUShape(), { fractions: [4 / 7, 3 / 7], bearingDeg: 90 });

  expect(shares.map(({ polygons }) => polygons.length)).toEqual([2, 1]);
  // prettier-ignore
  expectCuts(cuts, [[[-45, -15], [-15, -15]], [[15, -15], [45, -15]]]);
});

test.each([
  ["1 ha off 100 km², along a side", createSquare(10_000), 1e-4, 0],
  ["1 m² off 100 km², at a corner", createSquare(10_000), 1e-8, 30],
  ["2% off a shape that is 600 km long", createRectangle(600_000, 400_000), 0.02, 10],
])("cuts %s to within 0.01%%", (_, points, fraction, bearingDeg) => {
  const shape = { points, holes: [] };

  const [share] = splitIntoShares(shape, { fractions: [fraction, 1 - fraction], bearingDeg });

  const areaM2 = sumBy(share.polygons, (polygon) => measurePolygon(polygon).areaM2);
  expect(Math.abs(areaM2 / (fraction * measurePolygon(shape).areaM2) - 1)).toBeLessThan(1e-4);
});

test.each([
  ["one share", [1], "number_out_of_range"],
  ["51 shares", Array(51).fill(1 / 51), "number_out_of_range"],
  ["fractions that sum to 1.1", [0.5, 0.6], "invalid_fractions"],
  ["a NaN fraction", [NaN, 0.5], "invalid_fractions"],
  ["a negative fraction", [-0.5, 1.5], "share_too_small"],
  ["a share under 0.01 m²", [1e-7, 1 - 1e-7], "share_too_small"],
])("refuses %s", (_, fractions, code) => {
  expect(() => splitIntoShares(SQUARE, { fractions, bearingDeg: 0 })).toThrow(expect.objectContaining({ code }));
});

test("refuses a shape with crossing edges", () => {
  const shape = { points: [0, 2, 1, 3].map((index) => SQUARE_100_M[index]), holes: [] };

  expect(() => splitIntoShares(shape, { fractions: [0.5, 0.5], bearingDeg: 0 })).toThrow(
    expect.objectContaining({ code: "self_intersection" }),
  );
});
