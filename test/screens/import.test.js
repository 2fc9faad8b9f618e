import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppError } from "../../src/utils/AppError";
import {
  createPolygonFeature,
  formatGeoJson,
  formatKml,
  formatKmlPolygon,
  formatPlacemark,
} from "../support/importFiles";
import { pressControl, renderApp } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

const VALID_FILE = formatGeoJson([createPolygonFeature([SQUARE_100_M])]);
const MARKER = formatPlacemark("Well", "<Point><coordinates>105,21</coordinates></Point>");

async function openImport(content) {
  const app = await renderApp();
  app.platform.documentPicker.queueFile("Survey.kml", content);
  await app.navigate("Import");
  return app;
}

test("the preview shows the count, the destination, warnings and what is left out", async () => {
  const bowTie = formatKmlPolygon([0, 2, 1, 3].map((index) => SQUARE_100_M[index]));

  await openImport(
    formatKml(
      formatPlacemark("x".repeat(121), formatKmlPolygon(SQUARE_100_M)) + formatPlacemark("Bow", bowTie) + MARKER,
    ),
  );

  expect(await screen.findByText("2 plots found")).toBeOnTheScreen();
  expect(await screen.findByText("My Project › General")).toBeOnTheScreen();
  for (const text of ["Edges cross", "Text shortened", "Single points, which have no area", "Well"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ["<html></html>", "Couldn't read this file"],
  [formatKml(MARKER), "No plots in this file"],
  [formatGeoJson([], { crs: "EPSG:32648" }), "Can't place this file on the map"],
])("a refused file has its own message, and another can be chosen (%#)", async (content, message) => {
  const app = await openImport(content);
  expect(await screen.findByText(message)).toBeOnTheScreen();

  app.platform.documentPicker.queueFile("Farm.json", VALID_FILE);
  await pressControl("Choose another file");

  expect(await screen.findByText("1 plot found")).toBeOnTheScreen();
});

test("an import from a folder goes into that folder and returns to it", async () => {
  const app = await renderApp();
  await app.services.library.createProject("Client", "Surveys");
  const [{ folders }] = await app.services.library.listProjectTree();
  const folderId = folders[0].id;
  await app.navigate("Folder", { folderId });
  app.platform.documentPicker.queueFile("Lot 7.json", VALID_FILE);

  await app.navigate("Import", { folderId });
  await pressControl("Import 1 plot");

  expect(await screen.findByRole("button", { name: /Lot 7/ })).toBeOnTheScreen();
  expect(app.navigation.getRootState().routes).toMatchObject([
    { name: "Map" },
    { name: "Folder", params: { folderId } },
  ]);
});

test("a double press imports once", async () => {
  const app = await openImport(VALID_FILE);
  const button = await screen.findByRole("button", { name: "Import 1 plot" });

  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

  await screen.findByText("1 plot imported");
  expect(await app.services.library.listMeasurements({})).toHaveLength(1);
});

test("a failed save is shown, and the preview stays for another try", async () => {
  const app = await openImport(VALID_FILE);
  jest
    .spyOn(app.services.library, "createMeasurements")
    .mockRejectedValueOnce(new AppError("disk_full", "disk is full"));

  await pressControl("Import 1 plot");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await pressControl("Import 1 plot");

  await waitFor(async () => expect(await app.services.library.listMeasurements({})).toHaveLength(1));
});
