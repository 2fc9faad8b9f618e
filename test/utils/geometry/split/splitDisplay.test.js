import { computeBounds } from "../../../../src/utils/geometry/bounds";
import { measureShape } from "../../../../src/utils/geometry/geodesic";
import { findCellAt, findInteriorPoint } from "../../../../src/utils/geometry/split/cellLookup";
import { computeSplit } from "../../../../src/utils/geometry/split/computeSplit";
import { createSplitDrawing } from "../../../../src/utils/geometry/split/splitDrawing";
import { layOutSplitLabels } from "../../../../src/utils/geometry/split/splitLabelLayout";
import { fitCameraToBounds, NO_PADDING } from "../../../../src/utils/geometry/viewport";
import { createStarShape } from "../../../support/concaveShapes";
import { createSquare, DEFAULT_ORIGIN, SQUARE_100_M } from "../../../support/shapes";

const SQUARE = { points: SQUARE_100_M, holes: [] };
const FRAME = { width: 390, height: 400, padding: NO_PADDING };
const VIEWPORT = { ...FRAME, ...fitCameraToBounds(computeBounds(SQUARE_100_M), FRAME, 36) };

const createGrid = (shape, cellSizeM, rotationDeg = 0) => computeSplit(shape, "grid", { cellSizeM, rotationDeg });
const listLabelTexts = (split, selectedIndex) =>
  layOutSplitLabels(split, VIEWPORT, selectedIndex).map(({ text }) => text);

test("draws a grid of 1,600 cells as one line over one casing, which runs along each edge twice", () => {
  const { polylines } = createSplitDrawing(createGrid(SQUARE, 2.5), VIEWPORT);

  expect(polylines).toHaveLength(2);
  expect(measureShape({ kind: "line", points: polylines[1].points }).perimeterM).toBeCloseTo(2 * 82 * 100, 1);
});

test.each([DEFAULT_ORIGIN, { lat: -16.8, lng: 180 }])("each interior point lies in its own cell at $lng°", (origin) => {
  const outlineFractions = Array(12).fill([0.5, 1]).flat();
  const shape = createStarShape({ origin, radiusM: 100, outlineFractions, holeFractions: [[1, 1, 1, 1]] });
  const { cells } = createGrid(shape, 45, 10);

  expect(cells.map(({ polygons }) => findCellAt(cells, findInteriorPoint(polygons[0])))).toEqual(cells);
});

test("a point in a hole belongs to no cell", () => {
  const { cells } = createGrid({ points: SQUARE_100_M, holes: [createSquare(20)] }, 100);

  expect(findCellAt(cells, DEFAULT_ORIGIN)).toBeUndefined();
});

test("labels every cell of a coarse grid, and only the selected cell of a fine one", () => {
  expect(listLabelTexts(createGrid(SQUARE, 50), null)).toEqual(["1", "2", "3", "4"]);
  expect(listLabelTexts(createGrid(SQUARE, 2.5), 99)).toEqual(["100"]);
});

test("labels the ends of the cuts beside the selected share", () => {
  const split = computeSplit(SQUARE, "shares", { fractions: [0.25, 0.25, 0.25, 0.25], bearingDeg: 0 });

  expect(listLabelTexts(split, 3)).toEqual(["4", "3A", "3B", "1", "2", "3"]);
});
