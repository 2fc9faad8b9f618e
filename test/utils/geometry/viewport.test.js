import { computeMetersPerPoint, createScreenProjection, fitCameraToBounds } from "../../../src/utils/geometry/viewport";

const FRAME = { width: 400, height: 800, padding: { top: 100, right: 0, bottom: 300, left: 0 } };
const VIEWPORT = { center: { lat: 47, lng: 179.999 }, zoom: 15, ...FRAME };

test("the camera's center lies at the center of the padded rectangle", () => {
  expect(createScreenProjection(VIEWPORT).project(VIEWPORT.center)).toEqual({ x: 200, y: 300 });
});

test("unproject inverts project across the antimeridian", () => {
  const { project, unproject } = createScreenProjection(VIEWPORT);

  expect(unproject(project({ lat: 47.001, lng: -179.999 }))).toEqual({
    lat: expect.closeTo(47.001, 9),
    lng: expect.closeTo(-179.999, 9),
  });
});

test("one point covers 156,543 m at zoom 0 on the equator", () => {
  expect(computeMetersPerPoint({ center: { lat: 0, lng: 0 }, zoom: 0 })).toBeCloseTo(156_543.034, 2);
});

test("fitted bounds touch the margin on their limiting side", () => {
  const camera = fitCameraToBounds({ south: 47, west: 8, north: 47.001, east: 8.01 }, FRAME, 20);

  expect(createScreenProjection({ ...camera, ...FRAME }).project({ lat: 47, lng: 8 }).x).toBeCloseTo(20, 4);
});

test("the bounds of a single point fit at a finite zoom", () => {
  expect(fitCameraToBounds({ south: 47, west: 8, north: 47, east: 8 }, FRAME, 20).zoom).toBe(20);
});
