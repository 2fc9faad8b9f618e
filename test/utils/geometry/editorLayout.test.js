import fc from "fast-check";
import { createDisplayRings } from "../../../src/utils/geometry/displayRings";
import { layOutEdgeLabels, MAX_EDGE_LABEL_COUNT } from "../../../src/utils/geometry/edgeLabelLayout";
import {
  layOutHandles,
  MAX_MIDPOINT_HANDLE_COUNT,
  MAX_VERTEX_HANDLE_COUNT,
} from "../../../src/utils/geometry/handleLayout";
import { areBoxesOverlapping } from "../../../src/utils/geometry/labelBox";
import { NO_PADDING } from "../../../src/utils/geometry/viewport";
import { createCircle, createRing, createSquare, DEFAULT_ORIGIN, SQUARE_100_M } from "../../support/shapes";

// A screen point is 0.56 m.
const VIEWPORT = { center: DEFAULT_ORIGIN, zoom: 18, width: 390, height: 844, padding: NO_PADDING };

function layOutRing(ring, options) {
  const layout = layOutHandles(createDisplayRings([ring], VIEWPORT, 1500), VIEWPORT, { isClosed: true, ...options });
  const formatLength = (lengthM) => `${Math.round(lengthM)} m`;
  return { ...layout, labels: layOutEdgeLabels(layout, VIEWPORT, { formatLength, obstacles: [] }) };
}

describe("createDisplayRings", () => {
  const circle = createCircle(5000, 20_000);

  test("keeps a small ring as it is", () => {
    expect(createDisplayRings([SQUARE_100_M], VIEWPORT, 1500)[0].points).toBe(SQUARE_100_M);
  });

  test("keeps every vertex in view of a large ring, within the budget", () => {
    const [{ indexes }] = createDisplayRings([circle], { ...VIEWPORT, center: circle[7000] }, 1500);

    expect(indexes.length).toBeLessThanOrEqual(1500);
    expect(indexes).toEqual(expect.arrayContaining(Array.from({ length: 200 }, (_, offset) => 6900 + offset)));
  });

  test("thins a ring on the antimeridian like the same ring elsewhere", () => {
    const [elsewhere, onAntimeridian] = [10, 180].map((lng) => {
      const center = { lat: 21, lng };
      return createDisplayRings([createCircle(5000, 20_000, center)], { ...VIEWPORT, center, zoom: 12 }, 1500)[0];
    });

    expect(onAntimeridian.indexes).toEqual(elsewhere.indexes);
  });

  test("keeps both ends of a long edge", () => {
    const ring = [...circle.slice(0, 10_000), DEFAULT_ORIGIN];

    const [{ indexes }] = createDisplayRings([ring], VIEWPORT, 1500);

    expect(indexes.slice(-2)).toEqual([9999, 10_000]);
  });
});

test("a square has its four labels outside it", () => {
  const { labels } = layOutRing(SQUARE_100_M);

  const isOutside = ({ box }) => Math.max(Math.abs(box.x - 195), Math.abs(box.y - 422)) > 90;
  expect(labels.filter(isOutside).map(({ text }) => text)).toEqual(["100 m", "100 m", "100 m", "100 m"]);
});

test("a line has no closing edge", () => {
  expect(layOutRing(SQUARE_100_M, { isClosed: false }).midpointHandles).toHaveLength(3);
});

test("an edge under 90 points has no midpoint handle", () => {
  expect(layOutRing(createSquare(48)).midpointHandles).toEqual([]);
});

test("the selected vertex keeps its handle in a crowd", () => {
  const selection = { ringIndex: 0, vertexIndex: 333 };

  const { vertexHandles } = layOutRing(createCircle(90, 1000), { selection });

  expect(vertexHandles.map(({ vertex }) => vertex)).toContainEqual(selection);
});

test("any shape has a bounded number of handles and labels, and no two labels or vertex targets overlap", () => {
  const offsetArbitrary = fc.tuple(fc.integer({ min: -130, max: 130 }), fc.integer({ min: -260, max: 260 }));
  const hasOverlap = (boxes) =>
    boxes.some((box, index) => boxes.slice(0, index).some((other) => areBoxesOverlapping(box, other)));

  fc.assert(
    fc.property(fc.array(offsetArbitrary, { maxLength: 300, size: "max" }), (offsetsM) => {
      const { vertexHandles, midpointHandles, labels } = layOutRing(createRing(offsetsM));

      expect(vertexHandles.length).toBeLessThanOrEqual(MAX_VERTEX_HANDLE_COUNT);
      expect(midpointHandles.length).toBeLessThanOrEqual(MAX_MIDPOINT_HANDLE_COUNT);
      expect(labels.length).toBeLessThanOrEqual(MAX_EDGE_LABEL_COUNT);
      expect(hasOverlap(labels.map(({ box }) => box))).toBe(false);
      expect(
        hasOverlap(
          vertexHandles.map(({ position, touchSize }) => ({ ...position, width: touchSize, height: touchSize })),
        ),
      ).toBe(false);
    }),
    { seed: 20270110 },
  );
});
