import { measureEdge } from "../../../src/utils/geometry/geodesic";
import { createSnapTargets, findSnap } from "../../../src/utils/geometry/snapTargets";
import { NO_PADDING } from "../../../src/utils/geometry/viewport";
import { createSquare, DEFAULT_ORIGIN, offsetPoint } from "../../support/shapes";

describe.each([
  ["in Vietnam", DEFAULT_ORIGIN],
  ["across the antimeridian", { lat: -16.8, lng: 180 }],
])("%s", (_title, origin) => {
  const square = createSquare(100, origin);
  const snapTargets = createSnapTargets([[...square, square[0]]]);
  // A screen point is about 0.56 m.
  const viewport = { center: origin, zoom: 18, width: 390, height: 844, padding: NO_PADDING };
  const snapOffset = (eastM, northM) => findSnap(snapTargets, offsetPoint(eastM, northM, origin), viewport);

  test("prefers a corner to a nearer edge, and keeps its exact coordinates", () => {
    expect(snapOffset(44, 51)).toEqual({ kind: "corner", point: square[2] });
  });

  test("drops a perpendicular onto an edge", () => {
    const { kind, point } = snapOffset(20, -54);

    expect(kind).toBe("edge");
    expect(measureEdge(point, offsetPoint(20, -50, origin)).lengthM).toBeLessThan(0.001);
  });

  test("leaves a point that is out of range", () => {
    expect(snapOffset(20, -58)).toBeNull();
  });
});
