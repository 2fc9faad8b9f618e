import { convertFromUtm, convertToUtm } from "../../../src/utils/coordinates/utm";
import { measureEdge } from "../../../src/utils/geometry/geodesic";
import { utmCases } from "../../fixtures/geographicLib.json";

describe.each(utmCases)("at $point.lat, $point.lng", ({ point, utm }) => {
  test("convertToUtm agrees with GeoConvert within 1 cm", () => {
    const { zone, hemisphere, eastingM, northingM } = convertToUtm(point);

    expect([zone, hemisphere]).toEqual([utm.zone, utm.hemisphere]);
    expect(Math.hypot(eastingM - utm.eastingM, northingM - utm.northingM)).toBeLessThan(0.01);
  });

  test("convertFromUtm agrees with GeoConvert within 1 cm", () => {
    expect(measureEdge(convertFromUtm(utm), point).lengthM).toBeLessThan(0.01);
  });
});

test.each([84.01, 90, -80.01, -90])("convertToUtm returns null at latitude %d", (lat) => {
  expect(convertToUtm({ lat, lng: 10 })).toBeNull();
});

test.each([{ zone: 61 }, { zone: 1.5 }, { eastingM: 50_000 }, { northingM: -1 }, { northingM: 9_900_000 }])(
  "convertFromUtm returns null for %o",
  (changes) => {
    expect(convertFromUtm({ zone: 48, hemisphere: "N", eastingM: 500_000, northingM: 0, ...changes })).toBeNull();
  },
);
