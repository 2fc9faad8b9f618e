import fc from "fast-check";
import { formatCoordinate, formatCoordinateForClipboard } from "../../../src/utils/coordinates/formatCoordinate";

const SYDNEY = { lat: -33.8688, lng: 151.2093 };

// The DMS and UTM texts are GeoConvert's results.
test.each([
  ["decimal", "−33.868800, 151.209300"],
  ["dms", "33°52′07.68″S 151°12′33.48″E"],
  ["utm", "56S 334368.6 6250948.3"],
])("formats a point as %s", (coordFormat, expectedText) => {
  expect(formatCoordinate(SYDNEY, coordFormat)).toBe(expectedText);
});

test("DMS carries rounded seconds into minutes and degrees", () => {
  expect(formatCoordinate({ lat: 10.9999999, lng: -20.4999999 }, "dms")).toBe("11°00′00.00″N 20°30′00.00″W");
});

test("DMS never shows 60 minutes or seconds just below a whole minute", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5400 }), fc.double({ min: 0, max: 3e-6, noNaN: true }), (minutes, gapDeg) => {
      const angleDeg = minutes / 60 - gapDeg;
      expect(formatCoordinate({ lat: angleDeg, lng: -2 * angleDeg }, "dms")).not.toMatch(/[°′]60/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a negative angle that rounds to zero has no sign", () => {
  const point = { lat: -1e-9, lng: -1e-9 };

  expect(formatCoordinate(point, "decimal")).toBe("0.000000, 0.000000");
  expect(formatCoordinate(point, "dms")).toBe("0°00′00.00″N 0°00′00.00″E");
});

test("UTM falls back to decimal degrees near a pole", () => {
  expect(formatCoordinate({ lat: -89.5, lng: 10 }, "utm")).toBe("−89.500000, 10.000000");
});

test("the clipboard format has an ASCII minus and no space", () => {
  expect(formatCoordinateForClipboard(SYDNEY)).toBe("-33.868800,151.209300");
});
