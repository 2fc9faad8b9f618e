import { findTappedPlot } from "../../../src/utils/geometry/plotHitTest";
import { NO_PADDING } from "../../../src/utils/geometry/viewport";
import { createRing, createSquare, DEFAULT_ORIGIN, offsetPoint } from "../../support/shapes";

// About 1.1 m to a screen point.
const VIEWPORT = { center: DEFAULT_ORIGIN, zoom: 17, width: 390, height: 844, padding: NO_PADDING };

const PLOTS = [
  {
    id: "farm",
    kind: "area",
    areaM2: 630_000,
    points: createSquare(800),
    holes: [createSquare(100, offsetPoint(0, 250))],
  },
  { id: "yard", kind: "area", areaM2: 10_000, points: createSquare(100), holes: [] },
  {
    id: "fence",
    kind: "line",
    areaM2: 0,
    points: createRing([
      [-300, -200],
      [300, -200],
    ]),
    holes: [],
  },
];

test.each([
  ["the smallest of nested areas", 0, 0, "yard"],
  ["the area that contains the tap", 200, 0, "farm"],
  ["a line within a finger's width, inside an area", 0, -190, "fence"],
  ["an area whose outline is just missed", 410, 0, "farm"],
  ["nothing inside a hole", 0, 250, undefined],
  ["nothing far from every plot", 600, 0, undefined],
])("finds %s", (_description, eastM, northM, expectedId) => {
  expect(findTappedPlot(PLOTS, offsetPoint(eastM, northM), VIEWPORT)?.id).toBe(expectedId);
});
