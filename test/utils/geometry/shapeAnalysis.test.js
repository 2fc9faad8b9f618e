import { range } from "es-toolkit";
import { Geodesic } from "geographiclib-geodesic";
import { computeDestination, measurePolygon, measureSignedRing } from "../../../src/utils/geometry/geodesic";
import { analyzeShape } from "../../../src/utils/geometry/shapeAnalysis";

function createCircle(center, radiusM, vertexCount = 1200) {
  return range(vertexCount).map((index) => computeDestination(center, (360 * index) / vertexCount, radiusM));
}

const CENTER = { lat: 21, lng: 105 };

afterEach(() => jest.restoreAllMocks());

test.each([
  ["a clockwise outline", { points: createCircle(CENTER, 500), holes: [] }],
  ["a counter-clockwise outline", { points: createCircle(CENTER, 500).reverse(), holes: [] }],
  ["an outline with a hole", { points: createCircle(CENTER, 500), holes: [createCircle(CENTER, 100, 8)] }],
  ["an outline smaller than its hole", { points: createCircle(CENTER, 99), holes: [createCircle(CENTER, 200, 8)] }],
  ["an outline across the antimeridian", { points: createCircle({ lat: -17, lng: 180 }, 500), holes: [] }],
  ["an outline round the south pole", { points: createCircle({ lat: -90, lng: 0 }, 500), holes: [] }],
  ["an outline the size of a continent", { points: createCircle(CENTER, 5e6), holes: [] }],
])("finds the signed area of %s from its stored figures", async (_title, shape) => {
  const expected = measureSignedRing(shape.points);

  const [outline] = (await analyzeShape({ ...shape, figures: measurePolygon(shape) })).ringFigures;

  expect(outline.signedAreaM2 / expected.signedAreaM2).toBeCloseTo(1, 6);
  expect(outline.perimeterM).toBeCloseTo(expected.perimeterM, 4);
});

test("measures no edge of a large outline whose figures are stored", async () => {
  const shape = { points: createCircle(CENTER, 500), holes: [] };
  const figures = measurePolygon(shape);
  const solveInverse = jest.spyOn(Geodesic.WGS84, "Inverse");

  await analyzeShape({ ...shape, figures });

  expect(solveInverse).not.toHaveBeenCalled();
});

test("measures the outline when the stored area does not belong to it", async () => {
  const points = createCircle(CENTER, 500);

  const { ringFigures } = await analyzeShape({ points, holes: [], figures: { areaM2: 1000, perimeterM: 1 } });

  expect(ringFigures[0].perimeterM).toBeCloseTo(2 * Math.PI * 500, 1);
});
