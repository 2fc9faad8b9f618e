import fc from "fast-check";
import { computeShapeHash, flattenShape, unflattenShape } from "../../src/db/shapeEncoding";
import { createSquare, SQUARE_100_M } from "../support/shapes";

const createDegreesArbitrary = (limitDeg) =>
  fc.double({ min: -limitDeg, max: limitDeg, noNaN: true }).map((degrees) => degrees + 0);
const ringArbitrary = fc.array(fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) }), {
  minLength: 3,
});

test("any shape survives storage bit for bit", () => {
  fc.assert(
    fc.property(ringArbitrary, fc.array(ringArbitrary, { maxLength: 3 }), (points, holes) => {
      expect(unflattenShape(JSON.parse(JSON.stringify(flattenShape({ points, holes }))))).toEqual({ points, holes });
    }),
    { seed: 1 },
  );
});

test("the hash tells apart a moved vertex, another order and another division into rings", () => {
  const hole = createSquare(10);
  const [first, ...rest] = SQUARE_100_M;
  const shapes = [
    { points: SQUARE_100_M },
    { points: [{ ...first, lat: first.lat + 1e-14 }, ...rest] },
    { points: [...rest, first] },
    { points: SQUARE_100_M, holes: [hole] },
    { points: [...SQUARE_100_M, ...hole] },
  ];

  expect(new Set(shapes.map(computeShapeHash)).size).toBe(shapes.length);
});

test("the hash treats -0 as 0", () => {
  expect(computeShapeHash({ points: [{ lat: -0, lng: -0 }] })).toBe(computeShapeHash({ points: [{ lat: 0, lng: 0 }] }));
});
