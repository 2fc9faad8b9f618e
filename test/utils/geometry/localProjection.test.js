import { computeDestination, measureEdge, measurePolygon } from "../../../src/utils/geometry/geodesic";
import { createLocalProjection } from "../../../src/utils/geometry/localProjection";
import { createSquare } from "../../support/shapes";

const ORIGINS = [
  { lat: 0, lng: 0 },
  { lat: 21, lng: 105.8 },
  { lat: -45, lng: 170 },
  { lat: 60, lng: 179.9999 },
  { lat: 89.99, lng: -30 },
];
const BEARINGS_DEG = [0, 37, 90, 135, 180, 250, 315];

describe.each(ORIGINS)("local projection at $lat, $lng", (origin) => {
  const { project, unproject } = createLocalProjection(origin);

  test("keeps the geodesic's length and bearing to 1 ppm over 10 km", () => {
    for (const bearingDeg of BEARINGS_DEG) {
      const { x, y } = project(computeDestination(origin, bearingDeg, 10_000));
      const bearingRad = (bearingDeg * Math.PI) / 180;

      expect(Math.hypot(x - 10_000 * Math.sin(bearingRad), y - 10_000 * Math.cos(bearingRad))).toBeLessThan(0.01);
    }
  });

  test("keeps the area of a square to 10 ppm at a distance of 500 km", () => {
    for (const bearingDeg of BEARINGS_DEG) {
      const square = createSquare(1000, computeDestination(origin, bearingDeg, 500_000));
      const [a, b, c, d] = square.map(project);
      const planarAreaM2 = ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;

      expect(Math.abs(planarAreaM2 / measurePolygon({ points: square }).areaM2 - 1)).toBeLessThan(1e-5);
    }
  });

  test.each([0, 100, 500_000])("unproject inverts project to 0.1 µm at a distance of %d m", (distanceM) => {
    for (const bearingDeg of BEARINGS_DEG) {
      const point = computeDestination(origin, bearingDeg, distanceM);

      expect(measureEdge(point, unproject(project(point))).lengthM).toBeLessThan(1e-7);
    }
  });
});
