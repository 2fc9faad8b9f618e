import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { DEFAULT_FOLDER_ID } from "../../src/utils/schemas/librarySchemas";
import { renderAppWithPlots, typeText } from "../support/library";
import { findMap, pressControl, renderApp, tapMap } from "../support/renderApp";
import { createRing, createSquare, offsetPoint } from "../support/shapes";

const openDefaultFolder = (app) => app.navigate("Folder", { folderId: DEFAULT_FOLDER_ID });
const getListedNames = () => screen.getByTestId("library-list").props.data.map(({ name }) => name);

test("an empty library says so and leads to the map", async () => {
  const app = await renderApp();
  await app.navigate("Library");
  await screen.findByText("No measurements yet — draw one on the map.");

  await pressControl("Draw on the map");

  expect(app.navigation.getCurrentRoute().name).toBe("Map");
});

test("each level shows its count and area, and a line shows its length", async () => {
  const fence = {
    name: "Fence",
    kind: "line",
    points: createRing([
      [0, 0],
      [300, 400],
    ]),
  };
  const app = await renderAppWithPlots([{ name: "North field" }, fence]);
  await app.navigate("Library");

  await pressControl("My Project, 1.00 ha, 2 measurements");
  await pressControl("General, 1.00 ha, 2 measurements");

  expect(await screen.findByRole("button", { name: "Fence, 500 m, Today" })).toBeOnTheScreen();
  expect(screen.getByTestId("ad-slot")).toBeOnTheScreen();
});

test("a search in a folder can be widened to the whole library", async () => {
  const app = await renderAppWithPlots([{ name: "North field" }]);
  const { folder } = await app.services.library.createProject("Lease", "Hay");
  await app.services.library.createMeasurement({ name: "Đồng cỏ", points: createSquare(50), folderId: folder.id });
  await openDefaultFolder(app);

  await typeText("Search", "dong co");
  await screen.findByText("No name or note matches. Try fewer words.");
  await pressControl("Search the whole library");

  expect(await screen.findByRole("button", { name: "Đồng cỏ, 0.250 ha, Lease › Hay, Today" })).toBeOnTheScreen();
});

test("the chosen sort order applies at once", async () => {
  const app = await renderAppWithPlots([{ name: "Acre" }, { name: "Big", points: createSquare(300) }]);
  await openDefaultFolder(app);

  await pressControl("Sort");
  await pressControl("Largest first", "radio");

  await waitFor(() => expect(getListedNames()).toEqual(["Big", "Acre"]));
});

test("a long folder loads page by page", async () => {
  const app = await renderAppWithPlots(range(45).map((index) => ({ name: `Plot ${index}` })));
  await openDefaultFolder(app);
  await waitFor(() => expect(getListedNames()).toHaveLength(30));

  await act(async () => fireEvent(screen.getByTestId("library-list"), "endReached"));

  await waitFor(() => expect(getListedNames()).toEqual(range(45).map((index) => `Plot ${index}`)));
});

test("Show on map draws the folder's plots together, and a tap opens one", async () => {
  const eastCenter = offsetPoint(300, 0);
  const app = await renderAppWithPlots([{ name: "West" }, { name: "East", points: createSquare(100, eastCenter) }]);
  await openDefaultFolder(app);
  await pressControl("Show on map");
  await findMap();
  await screen.findByText("East");
  expect(screen.getByText("West")).toBeOnTheScreen();

  await tapMap(eastCenter);

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: "Detail",
    params: { measurementId: app.plots[1].id },
  });
});

test("Show on map says that it is loading until the plots are read", async () => {
  const app = await renderAppWithPlots([{ name: "West" }]);
  let resolvePlots;
  app.services.library.listMeasurements = () => new Promise((resolve) => (resolvePlots = resolve));
  await app.navigate("LibraryMap", { scope: {} });
  await findMap();
  expect(screen.getByText(/^Loading/)).toBeOnTheScreen();

  await act(async () => resolvePlots(app.plots));

  await screen.findByText("West");
  expect(screen.queryByText(/^Loading/)).toBeNull();
});

test("a map of more plots than it can draw shows the nearest, and says so", async () => {
  const createPlot = (index) => ({ name: `Plot ${index}`, points: createSquare(20, offsetPoint(30 * index, 0)) });
  const app = await renderAppWithPlots(range(160).map(createPlot));
  await app.navigate("LibraryMap", { scope: {} });
  await findMap();

  await screen.findByText("Showing the nearest 150. Zoom in to see the rest.");

  const { polygons } = (await findMap()).props.drawing;
  const isDrawn = ({ id }) => polygons.some(({ key }) => key.startsWith(id));
  expect([0, 80, 159].map((index) => isDrawn(app.plots[index]))).toEqual([false, true, false]);
});
