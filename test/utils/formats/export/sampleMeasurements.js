import { measureShape } from "../../../../src/utils/geometry/geodesic";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../../support/shapes";

export const HOSTILE_NAME = 'Ruộng "A" <&> 田';
export const TAVEUNI = { lat: -16.8, lng: 179.9999 };

export function createMeasurement(overrides = {}) {
  const measurement = {
    name: "North field",
    note: "",
    kind: "area",
    color: "amber",
    points: SQUARE_100_M,
    holes: [],
    roofPitchDeg: null,
    accuracyM: null,
    source: "drawn",
    ...overrides,
  };
  return { ...measurement, ...measureShape(measurement) };
}

export const PLOT_WITH_HOLE = createMeasurement({ name: HOSTILE_NAME, holes: [createSquare(20)] });

export const FENCE = createMeasurement({
  name: "Fence",
  kind: "line",
  points: createRing([
    [0, 0],
    [30, 0],
    [30, 40],
  ]),
});

export const ANTIMERIDIAN_PLOT = createMeasurement({
  name: "Taveuni",
  points: createSquare(100, TAVEUNI),
  holes: [createSquare(10, offsetPoint(30, 0, TAVEUNI))],
});

export const ANTIMERIDIAN_LINE = createMeasurement({
  name: "Taveuni path",
  kind: "line",
  points: createSquare(100, TAVEUNI).slice(0, 3),
});

/** The 100 m square with its four quarters as a saved grid. */
export const PLOT_WITH_GRID = {
  ...createMeasurement(),
  split: {
    kind: "grid",
    parameters: { cellSizeM: 50, rotationDeg: 0 },
    cells: createRing([
      [-25, 25],
      [25, 25],
      [-25, -25],
      [25, -25],
    ]).map((center, index) => ({ index, polygons: [{ points: createSquare(50, center), holes: [] }], areaM2: 2500 })),
    cuts: [],
  },
};
