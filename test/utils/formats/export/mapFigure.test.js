import { DOMParser } from "@xmldom/xmldom";
import { createLocalizer } from "../../../../src/i18n/createLocalizer";
import { renderMapFigure } from "../../../../src/utils/formats/export/figure/mapFigure";
import { computeBounds, mergeBounds } from "../../../../src/utils/geometry/bounds";
import { computeDestination } from "../../../../src/utils/geometry/geodesic";
import { NO_PADDING } from "../../../../src/utils/geometry/viewport";
import { createDefaultSettings } from "../../../../src/utils/schemas/settingsSchema";
import { createSquare, DEFAULT_ORIGIN, offsetPoint } from "../../../support/shapes";
import { ANTIMERIDIAN_PLOT, createMeasurement, PLOT_WITH_HOLE } from "./sampleMeasurements";

const WIDTH = 700;
const HEIGHT = 500;
const localizer = createLocalizer(createDefaultSettings([{ languageTag: "en-AU", regionCode: "AU" }]));

async function readFigure(measurements, options) {
  const bounds = mergeBounds(measurements.map(({ points }) => computeBounds(points)));
  const svg = await renderMapFigure(measurements, { bounds, width: WIDTH, localizer, lengthUnit: "m", ...options });
  const document = new DOMParser().parseFromString(svg, "image/svg+xml");
  const [firstRingData] = document.getElementsByTagName("path")[0].getAttribute("d").split("Z");
  return {
    texts: [...document.getElementsByTagName("text")].map(({ textContent }) => textContent),
    positions: firstRingData.match(/[-\d.]+ [-\d.]+/g).map((pair) => pair.split(" ").map(Number)),
  };
}

test("numbers the vertices of the outline and of a hole, and adds a scale bar and a north arrow", async () => {
  const { texts } = await readFigure([PLOT_WITH_HOLE], { numbersVertices: true });

  expect(texts).toEqual(expect.arrayContaining(["1", "2", "3", "4", "1.1", "1.4", "100 m", "20 m", "N"]));
});

test("numbers a dense ring at intervals", async () => {
  const points = Array.from({ length: 300 }, (_, index) => computeDestination(DEFAULT_ORIGIN, 1.2 * index, 200));

  const { texts } = await readFigure([createMeasurement({ points })], { numbersVertices: true });

  const numbers = texts.filter((text) => /^\d+$/.test(text));
  expect(numbers[0]).toBe("1");
  expect(numbers.length).toBeGreaterThan(15);
  expect(numbers.length).toBeLessThan(40);
});

test("numbers several plots in their order", async () => {
  const measurements = [0, 200].map((eastM) => createMeasurement({ points: createSquare(100, offsetPoint(eastM, 0)) }));

  const { texts } = await readFigure(measurements);

  expect(texts.slice(0, 2)).toEqual(["1", "2"]);
});

test.each([
  ["a 3 m roof", createMeasurement({ points: createSquare(3) })],
  ["a plot across the antimeridian", ANTIMERIDIAN_PLOT],
])("an outline drawing of %s fills the figure", async (_description, measurement) => {
  const { positions } = await readFigure([measurement]);

  expect(positions.every(([x, y]) => x > 0 && x < WIDTH && y > 0 && y < HEIGHT)).toBe(true);
  expect(positions[0][1] - positions[3][1]).toBeGreaterThan(0.7 * HEIGHT);
});

test("over a snapshot, vertices lie where the map shows them", async () => {
  // At zoom 10 the world is 262,144 points wide, so 0.1° is 72.8 points, and the figure has twice the map's size.
  const center = { lat: 0, lng: 0 };
  const mapViewport = { center, zoom: 10, width: WIDTH / 2, height: HEIGHT / 2, padding: NO_PADDING };
  const line = createMeasurement({ kind: "line", points: [center, { lat: 0, lng: 0.1 }] });

  const { positions } = await readFigure([line], { mapViewport });

  expect(positions).toEqual([
    [350, 250],
    [495.6, 250],
  ]);
});
