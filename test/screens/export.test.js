import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { computeSplit } from "../../src/utils/geometry/split/computeSplit";
import { PRODUCT_IDS } from "../../src/utils/premium/entitlement";
import { createExportedMeasurement } from "../support/exportScenario";
import { createPremiumPlatform } from "../support/premium";
import { findMap, pressControl, renderApp } from "../support/renderApp";
import { createSquare } from "../support/shapes";

async function openExport({ platform, fields = [{}], prepare } = {}) {
  const app = await renderApp(platform);
  const measurements = [];
  for (const measurementFields of fields) {
    measurements.push(await createExportedMeasurement(app, measurementFields));
  }
  await act(async () => prepare?.(app, measurements));
  await app.navigate("Export", { scope: { measurementIds: measurements.map(({ id }) => id) } });
  await screen.findByText("Export");
  return { ...app, sharedFiles: app.platform.shareSheet.sharedFiles };
}

const waitForExport = () => screen.findByText("File created");
const getReportHtml = ({ platform }) => platform.pdfRenderer.renderedDocuments[0].html;

test("marks exactly PDF, Shapefile and DXF as Premium for a free user", async () => {
  await openExport();

  const rows = await screen.findAllByRole("button", { name: "Premium" });

  expect(rows.map(({ props }) => props.accessibilityLabel.split(",")[0])).toEqual(["PDF report", "Shapefile", "DXF"]);
});

test("continues with the chosen format after a purchase", async () => {
  const app = await openExport();
  await pressControl(/^DXF/);

  await act(() => app.platform.billing.purchase(PRODUCT_IDS.lifetime));
  await waitFor(() => expect(app.stores.entitlement.getState().premium).toBe(true));
  await act(async () => app.navigation.getCurrentRoute().name === "Premium" && app.navigation.goBack());

  await waitForExport();
  expect(app.sharedFiles.map(({ name }) => name)).toEqual(["North field.dxf"]);
});

test("a double press exports once", async () => {
  const { sharedFiles } = await openExport();
  const row = await screen.findByRole("button", { name: /^KML/ });

  await act(async () => [1, 2].forEach(() => fireEvent.press(row)));

  await waitForExport();
  expect(sharedFiles).toHaveLength(1);
});

test("says that GPX leaves out exclusions when a plot has one", async () => {
  await openExport({ fields: [{ holes: [createSquare(20)] }] });

  expect(await screen.findByText(/exclusions are left out/)).toBeOnTheScreen();
});

test("includes a saved grid once the user turns it on", async () => {
  const saveGrid = ({ services }, [plot]) =>
    services.splits.saveSplit(plot, computeSplit(plot, "grid", { cellSizeM: 50, rotationDeg: 0 }));
  const { sharedFiles } = await openExport({ prepare: saveGrid });

  fireEvent(await screen.findByRole("switch"), "valueChange", true);
  await pressControl(/^GeoJSON/);

  await waitForExport();
  expect(JSON.parse(new TextDecoder().decode(sharedFiles[0].bytes)).features).toHaveLength(5);
});

test("asks before a DXF of plots that lie too far apart for true lengths", async () => {
  const fields = [{}, { points: createSquare(100, { lat: 10, lng: 106 }) }];
  const { sharedFiles } = await openExport({ platform: createPremiumPlatform(), fields });

  await pressControl(/^DXF/);
  expect(sharedFiles).toEqual([]);
  await pressControl("Export anyway");

  await waitForExport();
  expect(sharedFiles.map(({ name }) => name)).toEqual(["2 measurements.dxf"]);
});

test("puts the map's snapshot and its attribution into the PDF", async () => {
  const app = await openExport({ platform: createPremiumPlatform() });

  await pressControl(/^PDF report/);
  await findMap();

  await waitForExport();
  expect(getReportHtml(app)).toContain('src="data:image/jpeg;base64,');
  expect(getReportHtml(app)).toContain("Map data © Google");
});

test("draws an outline in the PDF when there is no imagery", async () => {
  const app = await openExport({
    platform: createPremiumPlatform(),
    prepare: ({ platform }) => platform.network.setOnline(false),
  });

  await pressControl(/^PDF report/);
  await findMap();

  await waitForExport();
  expect(getReportHtml(app)).toContain("<svg");
  expect(getReportHtml(app)).not.toContain("<img");
});

test("captures a PNG of the map with the name and the area", async () => {
  const { sharedFiles } = await openExport({
    prepare: ({ stores }) => stores.settings.getState().updateSettings({ areaUnit: "cong" }),
  });

  await pressControl(/^PNG picture/);
  await findMap();
  const card = await screen.findByTestId("picture-card");

  expect(card).toHaveTextContent(/North field10\.00 công1 công = 1,000 m²/);

  fireEvent(card, "layout");
  fireEvent(screen.getByTestId("picture-snapshot"), "load");
  await waitForExport();
  expect(sharedFiles.map(({ name }) => name)).toEqual(["North field.png"]);
});

test("cancelling while the map loads returns to the formats and shares nothing", async () => {
  const { sharedFiles } = await openExport();
  await pressControl(/^PNG picture/);

  await pressControl("Cancel");

  expect(await screen.findByRole("button", { name: /^PNG picture/ })).toBeEnabled();
  expect(sharedFiles).toEqual([]);
});

test("says so when the disk is full", async () => {
  await openExport({ prepare: ({ platform }) => platform.fileSystem.setDiskFull(true) });

  await pressControl(/^KML/);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test("an empty scope leads to the map", async () => {
  const { navigation } = await openExport({ fields: [] });

  await pressControl("Draw on the map");

  expect(navigation.getCurrentRoute().name).toBe("Map");
});
