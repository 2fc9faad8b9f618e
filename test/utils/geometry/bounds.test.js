import { computeBounds, computeBoundsCenter, mergeBounds } from "../../../src/utils/geometry/bounds";

const ANTIMERIDIAN_PATH = [
  { lat: -17, lng: -179 },
  { lat: -16, lng: 178 },
];

test("bounds across the antimeridian span the short way round", () => {
  expect(computeBounds(ANTIMERIDIAN_PATH)).toEqual({ south: -17, west: 178, north: -16, east: 181 });
});

test("the center of bounds across the antimeridian is a valid longitude", () => {
  expect(computeBoundsCenter({ south: 0, west: 179, north: 2, east: 183 })).toEqual({ lat: 1, lng: -179 });
});

test("merges bounds that lie on either side of the antimeridian", () => {
  const merged = mergeBounds([
    { south: 0, west: -179, north: 1, east: -178 },
    { south: 2, west: 178, north: 3, east: 179 },
  ]);

  expect(merged).toEqual({ south: 0, west: 178, north: 3, east: 182 });
});
