import { range } from "es-toolkit";
import { createThumbnailPath } from "../../../src/utils/geometry/thumbnailPath";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../support/shapes";

const SQUARE_PATH = "M0 100L100 100L100 0L0 0Z";

test.each([
  ["at 70° north", { lat: 70, lng: 20 }],
  ["across the antimeridian", { lat: -16, lng: 180 }],
])("draws a square %s as a square", (_description, center) => {
  expect(createThumbnailPath({ points: createSquare(100, center) })).toBe(SQUARE_PATH);
});

test("draws a hole as a second subpath", () => {
  expect(createThumbnailPath({ points: SQUARE_100_M, holes: [createSquare(20)] })).toBe(
    `${SQUARE_PATH}M40 60L60 60L60 40L40 40Z`,
  );
});

test("leaves a line open and centers it", () => {
  expect(
    createThumbnailPath({
      kind: "line",
      points: createRing([
        [-50, 0],
        [50, 0],
      ]),
    }),
  ).toBe("M0 50L100 50");
});

test("draws coincident points at the center", () => {
  expect(createThumbnailPath({ kind: "line", points: [SQUARE_100_M[0], SQUARE_100_M[0]] })).toBe("M50 50L50 50");
});

test("stays short for 20,000 vertices", () => {
  const points = range(20_000).map((index) =>
    offsetPoint(500 * Math.cos(index * 1e-4 * Math.PI), 500 * Math.sin(index * 1e-4 * Math.PI)),
  );

  expect(createThumbnailPath({ points }).length).toBeLessThan(400);
});
