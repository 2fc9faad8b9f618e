import { DOMParser } from "@xmldom/xmldom";
import { delay } from "es-toolkit";
import { computeSplit } from "../../../src/utils/geometry/split/computeSplit";
import { createExportedMeasurement, exportScope } from "../../support/exportScenario";
import { addTestPhoto } from "../../support/photos";
import { createCircle, createSquare, SQUARE_100_M } from "../../support/shapes";
import { startTestApp } from "../../support/startTestApp";

let app;

beforeEach(async () => {
  app = await startTestApp();
  app.stores.settings.getState().updateSettings({ areaUnit: "hectare", lengthUnit: "m" });
});

async function readReport({ folderId }, request) {
  await exportScope(app, { folderId }, { format: "pdf", ...request });
  const document = new DOMParser().parseFromString(app.platform.pdfRenderer.renderedDocuments.at(-1).html, "text/html");
  const listElements = (tagName, parent = document) => [...parent.getElementsByTagName(tagName)];
  const listTexts = (tagName, parent) => listElements(tagName, parent).map(({ textContent }) => textContent);
  const readFact = (term) => [
    term.textContent,
    [...term.nextSibling.childNodes].map(({ textContent }) => textContent).join("; "),
  ];
  return {
    listElements,
    listTexts,
    facts: Object.fromEntries(listElements("dt").map(readFact)),
    tables: listElements("table").map((table) => ({
      header: listTexts("th", table),
      rows: listElements("tr", table.lastChild).map((row) => listTexts("td", row)),
    })),
  };
}

test("gives the area in the chosen unit and in m², the perimeter, the point count and each edge", async () => {
  const { facts, tables } = await readReport(await createExportedMeasurement(app));

  expect(facts).toMatchObject({ Area: "1.00 ha", "Square metres": "10,000.00 m²", Perimeter: "400 m", Points: "4" });
  expect(tables[0].rows[1]).toEqual([
    "2",
    SQUARE_100_M[1].lat.toFixed(9),
    SQUARE_100_M[1].lng.toFixed(9),
    "3",
    "100.00 m",
    "0.00°",
  ]);
});

test("gives gross, excluded and net area, and a table for the hole", async () => {
  const { facts, tables } = await readReport(await createExportedMeasurement(app, { holes: [createSquare(50)] }));

  expect(facts).toMatchObject({ "Gross area": "1.00 ha", "Excluded area": "0.250 ha", "Net area": "0.750 ha" });
  expect(tables[1].rows.map(([number]) => number)).toEqual(["1.1", "1.2", "1.3", "1.4"]);
});

test("gives the roof pitch, the sloped area and the GPS accuracy", async () => {
  const measurement = await createExportedMeasurement(app, { roofPitchDeg: 45, source: "gps", accuracyM: 12.5 });

  const { facts } = await readReport(measurement);

  expect(facts).toMatchObject({
    "Roof pitch": "45° (12 in 12)",
    "Sloped area": "1.41 ha",
    "Typical GPS accuracy": "±12.5 m",
  });
});

test("gives the compound area and the local size of a varying unit", async () => {
  app.stores.settings.getState().updateSettings({ areaUnit: "sao", unitSizes: { sao: 400 } });

  const { facts } = await readReport(await createExportedMeasurement(app));

  expect(facts.Area).toBe("25.00 sào; 2 mẫu 5 sào; 1 sào = 400 m²");
});

test("gives a line its length, no area and no closing edge", async () => {
  const { facts, tables } = await readReport(await createExportedMeasurement(app, { kind: "line" }));

  expect(facts.Length).toBe("300 m");
  expect(facts).not.toHaveProperty("Area");
  expect(tables[0].rows.at(-1).slice(3)).toEqual(["", "", ""]);
});

test("adds a UTM column when UTM is the coordinate format", async () => {
  app.stores.settings.getState().updateSettings({ coordFormat: "utm" });
  const points = [3, 3.001].map((lng) => ({ lat: 0, lng }));

  const { tables } = await readReport(await createExportedMeasurement(app, { kind: "line", points }));

  expect(tables[0].rows[0][3]).toBe("31N 500000.0 0.0");
});

test("writes 300 points as page-sized tables that each have the header", async () => {
  const { tables } = await readReport(await createExportedMeasurement(app, { points: createCircle(900, 300) }));

  expect(tables.map(({ rows }) => rows.length)).toEqual([...Array(7).fill(40), 20]);
  expect(tables.map(({ header }) => header[0])).toEqual(Array(8).fill("Point"));
});

test("opens a report of several with a summary, whose total area omits lines", async () => {
  await createExportedMeasurement(app, { name: "Fence", kind: "line" });

  const { facts, tables, listTexts } = await readReport(await createExportedMeasurement(app));

  expect(listTexts("h1")).toEqual(["General", "1. Fence", "2. North field"]);
  expect(facts).toMatchObject({ "Total area": "1.00 ha", "Length of lines": "300 m" });
  expect(tables[0].rows).toEqual([
    ["1", "Fence", "–", "–", "300 m", "4"],
    ["2", "North field", "1.00 ha", "10,000.00", "400 m", "4"],
  ]);
});

test("totals the sloped area in the summary, counting a plot without a pitch as flat", async () => {
  await createExportedMeasurement(app, { name: "Gable", roofPitchDeg: 60 });

  const { listTexts, tables } = await readReport(await createExportedMeasurement(app));

  expect(listTexts("b").slice(0, 3)).toEqual(["2.00 ha", expect.stringMatching(/ m²$/), "3.00 ha"]);
  expect(tables[0].header[4]).toBe("Sloped area");
  expect(tables[0].rows.map((row) => row[4])).toEqual(["2.00 ha", "1.00 ha"]);
});

test("lists saved shares and the cuts between them", async () => {
  const measurement = await createExportedMeasurement(app);
  const parameters = { method: "percentages", fractions: [0.25, 0.75], bearingDeg: 0 };
  await app.services.splits.saveSplit(measurement, computeSplit(measurement, "shares", parameters));

  const [, shareTable, cutTable] = (await readReport(measurement)).tables;

  expect(shareTable.rows.map((row) => [row[1], row[3]])).toEqual([
    ["0.250 ha", "25"],
    ["0.750 ha", "75"],
  ]);
  expect(cutTable.rows.map((row) => [row[1], row.at(-1)])).toEqual([
    ["1A", "100.00 m"],
    ["1B", ""],
  ]);
});

test("lists the cells of a saved grid", async () => {
  const measurement = await createExportedMeasurement(app);
  await app.services.splits.saveSplit(
    measurement,
    computeSplit(measurement, "grid", { cellSizeM: 50, rotationDeg: 0 }),
  );

  const [, gridTable] = (await readReport(measurement)).tables;

  expect(gridTable.rows.flat().filter((text) => text === "0.250 ha")).toHaveLength(4);
});

test("keeps markup in a name and a note as text", async () => {
  const text = '<script>alert("1")</script> & {{count}}';

  const { listElements, listTexts } = await readReport(
    await createExportedMeasurement(app, { name: text, note: text }),
  );

  expect(listElements("script")).toEqual([]);
  expect(listTexts("h1")).toEqual([text]);
  expect(listElements("p").find((element) => element.getAttribute("class") === "note").textContent).toBe(text);
});

test("inlines photos, reports one whose file is missing, and deletes the reduced copies", async () => {
  const { fileSystem, shareSheet } = app.platform;
  const measurement = await createExportedMeasurement(app);
  await addTestPhoto(app, measurement.id);
  await fileSystem.deleteEntry((await addTestPhoto(app, measurement.id)).uri);

  const { listElements, listTexts } = await readReport(measurement);

  expect(listElements("img").map((image) => image.getAttribute("src"))).toEqual([
    expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
  ]);
  expect(listTexts("figcaption")).toContain("This photo couldn't be read.");
  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([shareSheet.sharedFiles[0].uri]);
});

test("refuses more than 10,000 points before it captures a map", async () => {
  const measurement = await createExportedMeasurement(app, { points: createCircle(900, 10_001) });
  const stage = { captureMap: jest.fn() };

  await expect(readReport(measurement, { stage })).rejects.toMatchObject({ code: "report_too_many_points" });

  expect(stage.captureMap).not.toHaveBeenCalled();
});

test("a cancellation does not wait for the renderer, and deletes the file that it finishes later", async () => {
  const { fileSystem, pdfRenderer } = app.platform;
  const { folderId } = await createExportedMeasurement(app);
  const controller = new AbortController();
  const { renderPdf } = pdfRenderer;
  let finishRendering;
  pdfRenderer.renderPdf = async (document) => {
    await delay(0);
    controller.abort();
    await new Promise((resolve) => (finishRendering = resolve));
    return renderPdf(document);
  };

  const result = exportScope(app, { folderId }, { format: "pdf" }, { signal: controller.signal });
  await expect(result).rejects.toMatchObject({ code: "cancelled" });
  finishRendering();
  await delay(0);

  expect(pdfRenderer.renderedDocuments).toHaveLength(1);
  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
});
