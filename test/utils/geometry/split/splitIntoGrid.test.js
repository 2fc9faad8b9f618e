import { sumBy } from "es-toolkit";
import { computeBounds, computeBoundsCenter } from "../../../../src/utils/geometry/bounds";
import { measureEdge, measurePolygon } from "../../../../src/utils/geometry/geodesic";
import { chooseInitialCellSize, splitIntoGrid } from "../../../../src/utils/geometry/split/splitIntoGrid";
import { createRectangle, createStarShape, createUShape } from "../../../support/concaveShapes";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../../support/shapes";

const SQUARE = { points: SQUARE_100_M, holes: [] };

const listAreas = (cells) => cells.map(({ areaM2 }) => Number(areaM2.toFixed(1)));

function getSplitError(shape, parameters) {
  try {
    splitIntoGrid(shape, parameters);
  } catch (error) {
    return error;
  }
  throw new Error("expected splitIntoGrid to throw");
}

function expectCellCenters(cells, expectedOffsetsM) {
  const distancesM = cells.map(({ polygon }, index) => {
    const center = computeBoundsCenter(computeBounds(polygon));
    return Math.round(measureEdge(center, offsetPoint(...expectedOffsetsM[index])).lengthM);
  });
  expect(distancesM).toEqual(expectedOffsetsM.map(() => 0));
}

test.each([
  { lat: 0, lng: 0 },
  { lat: 21, lng: 105.8 },
  { lat: -45, lng: 170 },
  { lat: 60, lng: 25 },
  { lat: -16.8, lng: 180 },
  { lat: 85, lng: -40 },
])("a 100 m square at $lat, $lng gives four cells with 50 m sides", (center) => {
  const cells = splitIntoGrid({ points: createSquare(100, center), holes: [] }, { cellSizeM: 50, rotationDeg: 0 });

  expect(listAreas(cells)).toEqual([2500, 2500, 2500, 2500]);
  for (const { polygon } of cells) {
    const sideLengthsM = polygon.map((point, index) => measureEdge(point, polygon.at(index - 1)).lengthM.toFixed(2));
    expect(sideLengthsM).toEqual(["50.00", "50.00", "50.00", "50.00"]);
    expect(polygon.every(({ lng }) => Math.abs(lng) <= 180)).toBe(true);
  }
});

test("numbers cells left to right, then top to bottom", () => {
  const cells = splitIntoGrid(SQUARE, { cellSizeM: 50, rotationDeg: 0 });

  expect(cells.map(({ index }) => index)).toEqual([0, 1, 2, 3]);
  // prettier-ignore
  expectCellCenters(cells, [[-25, 25], [25, 25], [-25, -25], [25, -25]]);
});

test("a rotation of 90° starts the grid at the north-east corner", () => {
  const cells = splitIntoGrid(SQUARE, { cellSizeM: 60, rotationDeg: 90 });

  // prettier-ignore
  expectCellCenters(cells, [[20, 20], [20, -30], [-30, 20], [-30, -30]]);
});

test("rotation is clockwise", () => {
  const shape = { points: createRectangle(40, 60, { bearingDeg: 30 }), holes: [] };

  expect(listAreas(splitIntoGrid(shape, { cellSizeM: 20, rotationDeg: 30 }))).toEqual(Array(6).fill(400));
});

test.each([
  { widthM: 100.24, cellSizeM: 50, expectedAreas: [500, 502.4] },
  { widthM: 100.26, cellSizeM: 50, expectedAreas: [500, 500, 2.6] },
  { widthM: 400.49, cellSizeM: 200, expectedAreas: [2000, 2004.9] },
  { widthM: 400.51, cellSizeM: 200, expectedAreas: [2000, 2000, 5.1] },
])("overhang limit: a width of $widthM m at $cellSizeM m", ({ widthM, cellSizeM, expectedAreas }) => {
  const shape = { points: createRectangle(widthM, 10), holes: [] };

  expect(listAreas(splitIntoGrid(shape, { cellSizeM, rotationDeg: 0 }))).toEqual(expectedAreas);
  expect(splitIntoGrid(shape, { cellSizeM, rotationDeg: 90 })).toHaveLength(expectedAreas.length);
});

test.each([
  { widthM: 1.009, expectedCount: 1 },
  { widthM: 1.011, expectedCount: 2 },
])("drops cells under 0.01 m²: a width of $widthM m at 1 m", ({ widthM, expectedCount }) => {
  const shape = { points: createRectangle(widthM, 1), holes: [] };

  expect(splitIntoGrid(shape, { cellSizeM: 1, rotationDeg: 0 })).toHaveLength(expectedCount);
});

test("a square that the outline cuts in two gives one cell for each piece", () => {
  const cells = splitIntoGrid(createUShape(), { cellSizeM: 80, rotationDeg: 180 });

  expect(listAreas(cells)).toEqual([4900, 800, 300, 200, 100]);
});

test("pieces that meet in one point on a grid line are separate cells", () => {
  // prettier-ignore
  const points = createRing([[-25, -50], [25, -50], [25, 50], [0, 0], [-25, 50]]);

  expect(listAreas(splitIntoGrid({ points, holes: [] }, { cellSizeM: 50, rotationDeg: 0 }))).toEqual([625, 625, 2500]);
});

test("a hole inside one square stays a hole of that cell", () => {
  const shape = { points: SQUARE_100_M, holes: [createSquare(10, offsetPoint(25, 25))] };

  const cells = splitIntoGrid(shape, { cellSizeM: 50, rotationDeg: 0 });

  expect(listAreas(cells)).toEqual([2500, 2400, 2500, 2500]);
  expect(cells.map(({ holes }) => holes.length)).toEqual([0, 1, 0, 0]);
});

test("squares that a hole covers give no cells", () => {
  const shape = { points: SQUARE_100_M, holes: [createSquare(60)] };

  expect(listAreas(splitIntoGrid(shape, { cellSizeM: 20, rotationDeg: 0 }))).toEqual(Array(16).fill(400));
});

test("ignores winding and repeated vertices", () => {
  const shape = { points: [...SQUARE_100_M, SQUARE_100_M[0]].reverse(), holes: [createSquare(20)] };

  expect(listAreas(splitIntoGrid(shape, { cellSizeM: 50, rotationDeg: 0 }))).toEqual(Array(4).fill(2400));
});

test("follows the geodesics of edges that are hundreds of kilometres long", () => {
  const shape = { points: createRectangle(600_000, 200_000, { origin: { lat: 55, lng: 10 } }), holes: [] };

  const cells = splitIntoGrid(shape, { cellSizeM: 10_000, rotationDeg: 20 });

  expect(sumBy(cells, ({ areaM2 }) => areaM2) / measurePolygon(shape).areaM2).toBeCloseTo(1, 5);
});

describe("cell limit", () => {
  test("accepts 2,000 cells and refuses 2,001", () => {
    const parameters = { cellSizeM: 10, rotationDeg: 0 };

    expect(splitIntoGrid({ points: createRectangle(400, 500), holes: [] }, parameters)).toHaveLength(2000);
    expect(getSplitError({ points: createRectangle(290, 690), holes: [] }, parameters).code).toBe("too_many_cells");
  });

  test("accepts a thin diagonal strip whose bounding box has 250,000 squares", () => {
    const shape = { points: createRectangle(0.5, 707, { bearingDeg: 45 }), holes: [] };

    expect(splitIntoGrid(shape, { cellSizeM: 1, rotationDeg: 0 }).length).toBeLessThan(2000);
  });

  test.each([
    ["100 km²", { points: createSquare(10_000), holes: [] }],
    ["a 50 km strip", { points: createRectangle(0.03, 50_000, { bearingDeg: 30 }), holes: [] }],
    ["a star", createStarShape({ radiusM: 900, outlineFractions: Array(60).fill([0.5, 1]).flat() })],
  ])("refuses 1 m cells on %s, with a size that fits", (_, shape) => {
    const { code, details } = getSplitError(shape, { cellSizeM: 1, rotationDeg: 0 });

    expect(code).toBe("too_many_cells");
    const { length } = splitIntoGrid(shape, { cellSizeM: details.suggestedCellSizeM, rotationDeg: 0 });
    expect(length).toBeGreaterThan(500);
  });

  test("suggests no size when 10 km cells are too many", () => {
    const error = getSplitError({ points: createSquare(500_000), holes: [] }, { cellSizeM: 500, rotationDeg: 0 });

    expect(error.details.suggestedCellSizeM).toBeNull();
  });
});

test("refuses more than 20,000 vertices, counting those of holes, before it checks for crossings", () => {
  const hole = Array(19_997).fill(SQUARE_100_M[0]);

  const error = getSplitError({ points: SQUARE_100_M, holes: [hole] }, { cellSizeM: 50, rotationDeg: 0 });

  expect(error).toMatchObject({ code: "split_too_many_points", details: { limit: 20_000 } });
});

test.each([
  ["self_intersection", [0, 2, 1, 3].map((index) => SQUARE_100_M[index])],
  ["split_shape_too_small", createSquare(0.05)],
  ["split_shape_too_small", SQUARE_100_M.slice(0, 2)],
  ["split_shape_too_large", createSquare(1_000_000)],
])("refuses a shape with the code %s", (expectedCode, points) => {
  expect(getSplitError({ points, holes: [] }, { cellSizeM: 50, rotationDeg: 0 }).code).toBe(expectedCode);
});

test.each([
  { cellSizeM: 0.99, rotationDeg: 0 },
  { cellSizeM: 10_001, rotationDeg: 0 },
  { cellSizeM: NaN, rotationDeg: 0 },
  { cellSizeM: 50, rotationDeg: -1 },
  { cellSizeM: 50, rotationDeg: 360 },
])("refuses cellSizeM $cellSizeM with rotationDeg $rotationDeg", (parameters) => {
  expect(getSplitError(SQUARE, parameters).code).toBe("number_out_of_range");
});

test.each([
  [0.5, 1],
  [10_000, 25],
  [278_400, 140],
  [1e12, 10_000],
])("the initial cell size for %d m² is %d m", (areaM2, expectedSizeM) => {
  expect(chooseInitialCellSize(areaM2)).toBe(expectedSizeM);
});
