import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { DEFAULT_FOLDER_ID, DEFAULT_PROJECT_ID } from "../../src/utils/schemas/librarySchemas";
import { answerDialog, renderAppWithPlots, typeText } from "../support/library";
import { addTestPhoto } from "../support/photos";
import { pressControl, renderApp } from "../support/renderApp";

async function startSelection(inputs) {
  const app = await renderAppWithPlots(inputs);
  await app.navigate("Folder", { folderId: DEFAULT_FOLDER_ID });
  const row = await screen.findByRole("button", { name: new RegExp(`^${inputs[0].name},`) });
  await act(async () => fireEvent(row, "longPress"));
  return app;
}

test("a name past the limit is explained and kept, and a double press creates one project", async () => {
  const app = await renderApp();
  await app.navigate("Library");
  await pressControl("New project");
  await typeText("Name", "n".repeat(81));
  await pressControl("Create");
  await screen.findByText("Use at most 80 characters.");
  expect(screen.getByText("81 of 80")).toBeOnTheScreen();

  await typeText("Name", "River farm");
  const createButton = await screen.findByRole("button", { name: "Create" });
  await act(async () => [1, 2].forEach(() => fireEvent.press(createButton)));

  await screen.findByRole("heading", { name: "River farm" });
  expect(await app.services.library.listProjectTree()).toMatchObject([{ name: "River farm" }]);
});

test("deleting a project confirms with the counts, and returns to the library", async () => {
  const app = await renderAppWithPlots([{ name: "North" }, { name: "South" }]);
  await addTestPhoto(app, app.plots[0].id);
  await app.navigate("Library");
  await app.navigate("Project", { projectId: DEFAULT_PROJECT_ID });
  await pressControl("More");
  await pressControl("Delete project");
  await screen.findByText("This can't be undone. It also deletes:\n1 folder\n2 measurements\n1 photo");

  await answerDialog("Delete “My Project”?", "Delete");

  expect(await screen.findByText("No measurements yet — draw one on the map.")).toBeOnTheScreen();
  expect(app.navigation.getCurrentRoute().name).toBe("Library");
});

test("a selection moves to a folder that is created on the way", async () => {
  const app = await startSelection([{ name: "North" }, { name: "South" }, { name: "West" }]);
  await pressControl(/^South,/, "checkbox");

  await pressControl("Move");
  await pressControl("New folder");
  await typeText("Name", "Sold");
  await pressControl("Create");

  await screen.findByText("Moved 2 measurements");
  await waitFor(() => expect(screen.queryByText("North")).toBeNull());
  const [{ folders }] = await app.services.library.listProjectTree();
  expect(folders).toMatchObject([
    { name: "General", measurementCount: 1 },
    { name: "Sold", measurementCount: 2 },
  ]);
});

test("Select all reaches the rows that are not loaded yet", async () => {
  const app = await startSelection(range(35).map((index) => ({ name: `Plot ${index}` })));
  await pressControl("Select all");
  await screen.findByText("35 selected");

  await pressControl("Delete");
  await answerDialog("Delete 35 measurements?", "Delete");

  await screen.findByText("No measurements yet — draw one on the map.");
  expect(await app.services.library.getLibrarySummary()).toMatchObject({ measurementCount: 0 });
});

test("a duplicate appears in the list", async () => {
  await startSelection([{ name: "North" }]);

  await pressControl("Edit");
  await pressControl("Duplicate");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: "North copy, 1.00 ha, Today" })).toBeOnTheScreen();
});

test("Android's back button ends a selection before it leaves the folder", async () => {
  const app = await startSelection([{ name: "North" }]);

  await act(async () => app.platform.device.pressBackButton());

  expect(screen.queryByText("1 selected")).toBeNull();
  expect(app.navigation.getCurrentRoute().name).toBe("Folder");
});
