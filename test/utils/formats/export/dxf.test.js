import { chunk } from "es-toolkit";
import { serializeDxf } from "../../../../src/utils/formats/export/dxf/dxf";
import { createCircle, createRing, createSquare } from "../../../support/shapes";
import { createMeasurement, FENCE, PLOT_WITH_GRID, PLOT_WITH_HOLE, TAVEUNI } from "./sampleMeasurements";

/** Resolves with the file's objects, each `{ type, listValues(code) }`. */
async function readObjects(measurements) {
  const objects = [];
  for (const [code, value] of chunk((await serializeDxf(measurements)).split("\r\n"), 2)) {
    if (code === "0") {
      objects.push({ type: value, groups: [] });
    } else {
      objects.at(-1).groups.push({ code: Number(code), value });
    }
  }
  return objects.map(({ type, groups }) => ({
    type,
    listValues: (code) => groups.filter((group) => group.code === code).map(({ value }) => value),
  }));
}

async function readEntities(type, measurements) {
  return (await readObjects(measurements)).filter((object) => object.type === type);
}

const expectMeters = (valuesM) => valuesM.map((valueM) => expect.closeTo(valueM, 3));

test.each([
  ["the equator", { lat: 0, lng: 10 }],
  ["60°N", { lat: 60, lng: 10 }],
  ["the antimeridian", TAVEUNI],
])("draws a 100 m square at %s in true metres round its centroid", async (_location, center) => {
  const [polyline] = await readEntities("LWPOLYLINE", [createMeasurement({ points: createSquare(100, center) })]);

  expect(polyline.listValues(10).map(Number)).toEqual([-50, 50, 50, -50].map((x) => expect.closeTo(x, 2)));
  expect(polyline.listValues(20).map(Number)).toEqual([-50, -50, 50, 50].map((y) => expect.closeTo(y, 2)));
});

test("puts the origin at the area's centroid, not at the center of the bounds", async () => {
  const points = createRing([
    [0, 0],
    [30, 0],
    [0, 60],
  ]);

  const [polyline] = await readEntities("LWPOLYLINE", [createMeasurement({ points })]);

  expect(polyline.listValues(10).map(Number)).toEqual(expectMeters([-10, 20, -10]));
  expect(polyline.listValues(20).map(Number)).toEqual(expectMeters([-20, -20, 40]));
});

test("puts the origin at the centroid of a ring of 10,000 vertices", async () => {
  const [polyline] = await readEntities("LWPOLYLINE", [{ name: "Lake", points: createCircle(100, 10_000) }]);

  const firstVertex = [10, 20].map((code) => Number(polyline.listValues(code)[0]));
  expect(firstVertex).toEqual([100, 0].map((valueM) => expect.closeTo(valueM, 2)));
});

test("closes rings, leaves a line open, and gives each kind its layer", async () => {
  const polylines = await readEntities("LWPOLYLINE", [PLOT_WITH_HOLE, FENCE, PLOT_WITH_GRID]);

  expect(polylines.map(({ listValues }) => `${listValues(8)} ${listValues(70)}`)).toEqual([
    "OUTLINES 1",
    "HOLES 1",
    "LINES 0",
    "OUTLINES 1",
    ...Array(4).fill("SPLIT 1"),
  ]);
});

test("places the label of a plot outside its central hole", async () => {
  const [label] = await readEntities("MTEXT", [PLOT_WITH_HOLE]);

  const offsetM = Math.max(...[10, 20].map((code) => Math.abs(label.listValues(code)[0])));
  expect(offsetM).toBeGreaterThan(10);
  expect(offsetM).toBeLessThan(50);
});

test("a line break in a name cannot start a group", async () => {
  const objects = await readObjects([createMeasurement({ name: "a\r\n0\r\nEOF" })]);

  expect(objects.filter(({ type }) => type === "EOF")).toHaveLength(1);
  expect(objects.find(({ type }) => type === "MTEXT").listValues(1)).toEqual(["a 0 EOF"]);
});

test("gives every object its own handle, below $HANDSEED", async () => {
  const [header, ...objects] = await readObjects([PLOT_WITH_GRID, FENCE]);

  const handles = objects
    .flatMap(({ listValues }) => [...listValues(5), ...listValues(105)])
    .map((text) => parseInt(text, 16));
  expect(new Set(handles).size).toBe(handles.length);
  expect(Math.max(...handles)).toBeLessThan(parseInt(header.listValues(5)[0], 16));
});
