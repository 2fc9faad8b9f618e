import { asyncNoop, range } from "es-toolkit";
import fc from "fast-check";
import { decodeShape, encodeShape } from "../../src/db/shapeEncoding";
import { createSquare, SQUARE_100_M } from "../support/shapes";

const createDegreesArbitrary = (limitDeg) =>
  fc.double({ min: -limitDeg, max: limitDeg, noNaN: true }).map((degrees) => degrees + 0);
const ringArbitrary = fc.array(fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) }), {
  minLength: 3,
});

const LARGE_SHAPE = {
  points: range(10_000).map((index) => ({ lat: index / 1000, lng: 0 - index / 500 })),
  holes: [
    [
      { lat: 1, lng: 2 },
      { lat: 3, lng: 4 },
      { lat: 5, lng: 6 },
    ],
  ],
};

const computeShapeHash = async (shape) => (await encodeShape(shape, asyncNoop)).hash;
const encodeAndDecode = async (shape) => decodeShape((await encodeShape(shape, asyncNoop)).text, asyncNoop);

test("any shape survives storage bit for bit", async () => {
  await fc.assert(
    fc.asyncProperty(ringArbitrary, fc.array(ringArbitrary, { maxLength: 3 }), async (points, holes) => {
      expect(await encodeAndDecode({ points, holes })).toEqual({ points, holes });
    }),
    { seed: 1 },
  );
});

test("a ring of several slices survives storage", async () => {
  expect(await encodeAndDecode(LARGE_SHAPE)).toEqual(LARGE_SHAPE);
});

test("the hash of a ring of several slices is the one that database version 1 stores", async () => {
  expect(await computeShapeHash(LARGE_SHAPE)).toBe("5af1168054ba1ebe");
});

test("the hash tells apart a moved vertex, another order and another division into rings", async () => {
  const hole = createSquare(10);
  const [first, ...rest] = SQUARE_100_M;
  const shapes = [
    { points: SQUARE_100_M },
    { points: [{ ...first, lat: first.lat + 1e-14 }, ...rest] },
    { points: [...rest, first] },
    { points: SQUARE_100_M, holes: [hole] },
    { points: [...SQUARE_100_M, ...hole] },
  ];

  expect(new Set(await Promise.all(shapes.map(computeShapeHash))).size).toBe(shapes.length);
});

test("the hash treats -0 as 0", async () => {
  expect(await computeShapeHash({ points: [{ lat: -0, lng: -0 }] })).toBe(
    await computeShapeHash({ points: [{ lat: 0, lng: 0 }] }),
  );
});
