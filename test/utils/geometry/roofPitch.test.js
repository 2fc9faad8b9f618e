import { computeSlopedArea, convertPitchToRise, convertRiseToPitch } from "../../../src/utils/geometry/roofPitch";

// By Pythagoras, a rise of 5, 9 or 16 over a run of 12 has a rafter of 13, 15 or 20.
test.each([
  [0, 120],
  [5, 130],
  [9, 150],
  [16, 200],
])("a rise of %d in 12 turns 120 m² into %d m²", (rise, expectedAreaM2) => {
  expect(computeSlopedArea(120, convertRiseToPitch(rise))).toBeCloseTo(expectedAreaM2, 9);
});

test("45° is a rise of 12 in 12", () => {
  expect(convertPitchToRise(45)).toBeCloseTo(12, 12);
});
