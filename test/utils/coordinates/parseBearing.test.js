import { parseBearing } from "../../../src/utils/coordinates/parseBearing";
import { computeDestination, measureEdge } from "../../../src/utils/geometry/geodesic";
import { courseCases } from "../../fixtures/geographicLib.json";

test.each([
  ["135", 135],
  ["135,5°", 135.5],
  ["135 30", 135.5],
  ["360", 0],
  ["N45E", 45],
  ["S 45° E", 135],
  ["s 45 30 w", 225.5],
  ["N. 10 deg. 30' W.", 349.5],
  ["North 10 degrees 30 minutes 36 seconds East", 10.51],
  ["N 0 W", 0],
  ["S 90 E", 90],
  ["due west", 270],
  ["S", 180],
])("reads %s as %d°", (text, expectedDeg) => {
  expect(parseBearing(text)).toBeCloseTo(expectedDeg, 9);
});

test.each(["", "361", "-5", "N 91 E", "N 45", "E 45 N", "45°60′", "45.5°30′", "NE"])("refuses %j", (text) => {
  expect(parseBearing(text)).toBeNull();
});

test.each(courseCases)(
  "$bearingText for $distanceM m from $start.lat, $start.lng agrees with GeodSolve within 1 cm",
  ({ start, bearingText, distanceM, end }) => {
    expect(measureEdge(computeDestination(start, parseBearing(bearingText), distanceM), end).lengthM).toBeLessThan(
      0.01,
    );
  },
);
