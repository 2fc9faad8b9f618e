import { layOutPlotLabels } from "../../../src/utils/geometry/plotLabelLayout";
import { NO_PADDING } from "../../../src/utils/geometry/viewport";
import { createSquare, DEFAULT_ORIGIN, offsetPoint } from "../../support/shapes";

// A screen point is 0.56 m, and the origin is at (195, 422).
const VIEWPORT = { center: DEFAULT_ORIGIN, zoom: 18, width: 390, height: 844, padding: NO_PADDING };

function createPlot(name, sideM, eastM = 0, northM = 0) {
  return { id: name, name, kind: "area", points: createSquare(sideM, offsetPoint(eastM, northM)) };
}

test("puts the name of a large plot at its center", () => {
  const [{ box }] = layOutPlotLabels([createPlot("North field", 100)], VIEWPORT);

  expect(box).toMatchObject({ x: expect.closeTo(195, 0), y: expect.closeTo(422, 0) });
});

test("puts the name of a plot of 36 screen points below it", () => {
  const [{ box }] = layOutPlotLabels([createPlot("North field", 20)], VIEWPORT);

  expect(box.y - box.height / 2).toBeGreaterThan(422 + 18);
});

test("puts the name of a small plot above it when another small plot lies below", () => {
  const [{ box }] = layOutPlotLabels([createPlot("North field", 20), createPlot("Garden", 20, 0, -22)], VIEWPORT);

  expect(box.y + box.height / 2).toBeLessThan(422 - 18);
});

test("leaves out a name that overlaps an earlier one", () => {
  const labels = layOutPlotLabels([createPlot("Farm", 150), createPlot("Field", 100)], VIEWPORT);

  expect(labels.map(({ text }) => text)).toEqual(["Farm"]);
});

test("reserves a full em for each Japanese character", () => {
  const [{ box }] = layOutPlotLabels([createPlot("北の田んぼと畑", 100)], VIEWPORT);

  expect(box.width).toBeGreaterThan(7 * 12);
});
