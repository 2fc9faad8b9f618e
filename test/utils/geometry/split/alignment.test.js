import { range } from "es-toolkit";
import { computeAlignedBearing, computeAlignedRotation } from "../../../../src/utils/geometry/split/alignment";
import { createRectangle } from "../../../support/concaveShapes";
import { createRing } from "../../../support/shapes";

const createStrip = (bearingDeg) => ({ points: createRectangle(40, 200, { bearingDeg }), holes: [] });

test.each([
  [0, 0],
  [30.25, 30.25],
  [120, 30],
  [80, 350],
  [89.5, 89.5],
])("a longest side at %d° aligns the grid at %d°", (bearingDeg, expectedRotationDeg) => {
  expect(computeAlignedRotation(createStrip(bearingDeg))).toBe(expectedRotationDeg);
});

test("cuts can run along or across the longest side", () => {
  expect(computeAlignedBearing(createStrip(120), 0)).toBe(120);
  expect(computeAlignedBearing(createStrip(120), 90)).toBe(30);
});

test("a side with many vertices counts as one side", () => {
  const walkedSide = range(0, 201, 5).map((eastM) => [eastM, (eastM % 10) / 20]);
  const points = createRing([...walkedSide, [120, 70]]);

  expect(computeAlignedBearing({ points, holes: [] }, 0)).toBe(90);
});
