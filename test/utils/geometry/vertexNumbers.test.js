import { layOutVertexNumbers } from "../../../src/utils/geometry/vertexNumbers";
import { NO_PADDING } from "../../../src/utils/geometry/viewport";
import { createRing, DEFAULT_ORIGIN } from "../../support/shapes";

// About 1.1 m to a screen point.
const VIEWPORT = { center: DEFAULT_ORIGIN, zoom: 17, width: 390, height: 320, padding: NO_PADDING };

const listNumbers = (offsetsM) => layOutVertexNumbers(createRing(offsetsM), VIEWPORT).map(({ number }) => number);

test("skips a number that would cover an earlier one", () => {
  expect(
    listNumbers([
      [0, 0],
      [5, 0],
      [100, 0],
      [100, 100],
    ]),
  ).toEqual([1, 3, 4]);
});

test("skips a vertex outside the view", () => {
  expect(
    listNumbers([
      [0, 0],
      [5000, 0],
      [0, 100],
    ]),
  ).toEqual([1, 3]);
});
