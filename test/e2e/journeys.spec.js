// Each journey starts from an empty app and acts only through the screens.
import { chunk, range, sum, takeWhile } from "es-toolkit";
import { measurePolygon } from "../../src/utils/geometry/geodesic";
import { createJpegBytes } from "../support/photos";
import { createSquare, offsetPoint } from "../support/shapes";
import { chooseFile, downloadFile } from "./files";
import { readMainFigure, saveDrawing, tapOffsets } from "./mapActions";
import { expect, openLibraryRows, openPreview, pressByKey, test } from "./preview";
import { startSimulatedWalk } from "./simulatedWalk";

const closeRing = (points) => [...points, points[0]].map(({ lat, lng }) => [lng, lat]);
const measureRing = (positions) => measurePolygon({ points: positions.map(([lng, lat]) => ({ lat, lng })) }).areaM2;
const createTextFile = (name, text) => ({ name, mimeType: "text/plain", buffer: Buffer.from(text) });

/** Applies the shoelace formula to each LWPOLYLINE, whose vertices have the group codes 10 and 20. */
function listPolylineAreas(dxfText) {
  const entities = dxfText.split(/^LWPOLYLINE\s+/m).slice(1);
  return entities.map((entity) => {
    const groups = chunk(entity.split(/\r?\n/).map(Number), 2);
    const ownGroups = takeWhile(groups, ([code]) => code !== 0);
    const [xs, ys] = [10, 20].map((axisCode) =>
      ownGroups.filter(([code]) => code === axisCode).map(([, value]) => value),
    );
    return Math.abs(sum(xs.map((x, index) => xs.at(index - 1) * ys[index] - x * ys.at(index - 1)))) / 2;
  });
}

async function importFile(page, file, plotCount) {
  await pressByKey(page, "map.library");
  await chooseFile(page, "library.import", file);
  await pressByKey(page, "import.confirm", { values: { count: plotCount } });
}

/** Presses a locked export format, buys Premium, and resolves with the file that the export then makes. */
async function buyAndDownload(page, format) {
  await pressByKey(page, `export.formats.${format}.title`);
  return downloadFile(page, /^(Buy lifetime|Subscribe) for/);
}

async function openBackupScreen(page) {
  await pressByKey(page, "map.settings");
  await pressByKey(page, "settings.backup");
}

async function exportGeoJson(page) {
  await pressByKey(page, "library.export");
  return JSON.parse((await downloadFile(page, "export.formats.geojson.title")).buffer);
}

test.beforeEach(({ page }) => openPreview(page));

test.describe(() => {
  test.use({ locale: "vi-VN" });

  test("a farmer walks a paddy and reads it in central sào", async ({ page }) => {
    await pressByKey(page, "map.modes.walk", { role: "radio" });
    await pressByKey(page, "walk.start");
    await startSimulatedWalk(page, 100);
    await page.getByText("Walk round 1 ha").waitFor({ state: "attached", timeout: 90_000 });
    await pressByKey(page, "walk.finish");
    await pressByKey(page, "unitPicker.change", { values: { unit: "m²" } });
    await page.getByRole("button", { name: "sào", exact: true }).click();
    await page.getByRole("radio", { name: /^500 m²/ }).click();
    // A hectare is 20 sào of 500 m².
    await expect(page.getByTestId("main-figure")).toHaveText(/^(19|20),\d\d/);
    await saveDrawing(page, "Ruộng trước nhà");

    await openPreview(page);
    await openLibraryRows(page, "Ruộng trước nhà");
    await expect(page.getByText("1 sào = 500 m²").last()).toBeVisible();
    const { features } = await exportGeoJson(page);

    const [ring] = features[0].geometry.coordinates;
    expect(ring.length).toBeLessThan(12);
    expect(Math.abs(measureRing(ring) - 10_000)).toBeLessThan(500);
  });
});

test.describe(() => {
  test.use({ locale: "en-US" });

  test("a roofer measures three facets with a pitch and sends one PDF", async ({ page }) => {
    await pressByKey(page, "location.locate");
    await pressByKey(page, /^Change area unit/);
    await pressByKey(page, /^ft²$/);
    const planAreas = [];
    for (const [index, name] of ["West facet", "Middle facet", "East facet"].entries()) {
      const left = -140 + 100 * index;
      await tapOffsets(page, [
        [left, -50],
        [left + 70, -50],
        [left + 70, 50],
        [left, 50],
      ]);
      planAreas.push(await readMainFigure(page));
      await saveDrawing(page, name);
      await pressByKey(page, "detail.roof.title");
      await pressByKey(page, "detail.roof.notations.rise", { role: "radio" });
      await page.getByRole("textbox", { name: "Rise in 12" }).fill("9");
      await pressByKey(page, "common.save");
      await expect(page.getByText("36.9° · 9 in 12")).toBeVisible();
      await pressByKey(page, "common.back");
    }
    await openLibraryRows(page);
    await pressByKey(page, "common.more");
    await pressByKey(page, "library.export");
    await page.evaluate(() => {
      const { pdfRenderer } = window.preview.platform;
      const { renderPdf } = pdfRenderer;
      pdfRenderer.renderPdf = (request) => renderPdf((window.printRequest = request));
    });

    const file = await buyAndDownload(page, "pdf");

    // The preview's PDF holds pictures of its pages, so the figures are read from the HTML that it printed.
    const html = await page.evaluate(() => window.printRequest.html);
    const areas = html.match(/[\d,]+(?= ft²)/g).map((text) => Number(text.replaceAll(",", "")));
    expect([file.name, file.buffer.toString("latin1", 0, 5)]).toEqual(["General.pdf", "%PDF-"]);
    // A 9 in 12 pitch is a 3-4-5 triangle.
    expect(areas).toContainEqual(expect.closeTo(1.25 * planAreas[0], -1));
    expect(areas).toContainEqual(expect.closeTo(1.25 * sum(planAreas), -1));
  });
});

test("a surveyor imports a KML, splits it and exports DXF", async ({ page }) => {
  const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Lot 7</name><Polygon><outerBoundaryIs>
    <LinearRing><coordinates>${closeRing(createSquare(100)).join(" ")}</coordinates></LinearRing>
    </outerBoundaryIs></Polygon></Placemark></kml>`;
  await importFile(page, createTextFile("lot.kml", kml), 1);
  await pressByKey(page, /^Lot 7,/);
  await pressByKey(page, "detail.gridSplit");
  await page.getByRole("textbox", { name: "Cell size" }).fill("50");
  await expect(page.getByText("4 cells").last()).toBeVisible();
  await pressByKey(page, "split.save.grid");
  await pressByKey(page, "library.export");
  await pressByKey(page, "export.includeSplits.title", { role: "switch" });

  const file = await buyAndDownload(page, "dxf");

  expect(file.name).toBe("Lot 7.dxf");
  const areasM2 = listPolylineAreas(file.buffer.toString());
  expect(areasM2).toEqual([10_000, 2500, 2500, 2500, 2500].map((areaM2) => expect.closeTo(areaM2, 0)));
});

test("a cooperative exports 50 plots as one GeoJSON", async ({ page }) => {
  const plots = range(50).map((index) => ({
    type: "Feature",
    properties: { name: `Member ${index + 1}` },
    geometry: { type: "Polygon", coordinates: [closeRing(createSquare(40 + index, offsetPoint(100 * index, 0)))] },
  }));
  const text = JSON.stringify({ type: "FeatureCollection", features: plots });
  await importFile(page, createTextFile("members.geojson", text), 50);
  await pressByKey(page, "common.more");

  const { features } = await exportGeoJson(page);

  const areasByName = features.map(({ properties, geometry }) => [
    properties.name,
    measureRing(geometry.coordinates[0]),
  ]);
  expect(areasByName).toEqual(range(50).map((index) => [`Member ${index + 1}`, expect.closeTo((40 + index) ** 2, 0)]));
});

test("someone moves to a new phone", async ({ page, browser }) => {
  await tapOffsets(page, [
    [-50, -50],
    [50, -50],
    [50, 50],
  ]);
  await pressByKey(page, /^Change area unit/);
  await pressByKey(page, /^ac$/);
  const areaText = await page.getByTestId("main-figure").textContent();
  await saveDrawing(page, "Home block");
  const buffer = Buffer.from(await createJpegBytes({ width: 3200, height: 2400 }));
  await chooseFile(page, "detail.photos.gallery", { name: "gate.jpg", mimeType: "image/jpeg", buffer });
  await page.getByRole("button", { name: "Photo 1 of 1" }).waitFor();
  await page.getByRole("textbox", { name: "Notes" }).fill("The gate is on the");
  await pressByKey(page, "common.back");
  await openBackupScreen(page);
  const backupFile = await downloadFile(page, "backup.create");

  const newPage = await browser.newPage();
  await openPreview(newPage);
  await openBackupScreen(newPage);
  await chooseFile(newPage, "backup.open", backupFile);
  await pressByKey(newPage, /^(Merge backup|Replace everything)/);
  await expect(newPage.getByText("1 measurement restored")).toBeVisible();
  await openPreview(newPage);
  await newPage.context().setOffline(true);
  await openLibraryRows(newPage, "Home block");

  await expect(newPage.getByRole("textbox", { name: "Notes" })).toHaveValue("The gate is on the");
  const photo = newPage.getByRole("button", { name: "Photo 1 of 1" }).locator("img");
  await expect(photo).toHaveJSProperty("naturalWidth", 1600);
  await expect(newPage.getByText(areaText).last()).toBeVisible();
  await newPage.close();
});
