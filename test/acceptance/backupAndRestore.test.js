import { act, screen } from "@testing-library/react-native";
import { createTestMeasurement, readLibraryState } from "../support/libraryState";
import { addTestPhoto } from "../support/photos";
import { pressControl, renderApp } from "../support/renderApp";
import { startTestApp } from "../support/startTestApp";

const PHOTO_COLORS = { "North field": "red", "South field": "green", Orchard: "blue" };

test("acceptance 11: a backup brings back 3 measurements and their photos after everything is deleted", async () => {
  const preparedApp = await startTestApp();
  for (const [name, color] of Object.entries(PHOTO_COLORS)) {
    await addTestPhoto(preparedApp, (await createTestMeasurement(preparedApp, name)).id, { color });
  }
  const app = await renderApp(preparedApp.platform);
  const { documentPicker, fileSystem, shareSheet } = app.platform;
  const originalState = await readLibraryState(app);
  await app.navigate("Settings");
  await pressControl(/^Backup/);
  await pressControl("Back up now");
  await screen.findByText("Backup file made");
  await act(() => app.services.library.deleteScope({ projectId: originalState.projects[0].id }));
  expect(fileSystem.listFileUris(`${fileSystem.documentDirectoryUri}photos`)).toEqual([]);

  documentPicker.queueFile(shareSheet.sharedFiles[0].name, shareSheet.sharedFiles[0].bytes);
  await pressControl(/^Restore from a file/);
  await pressControl(/^Replace,/, "radio");
  await pressControl("Replace everything");
  await screen.findByText("3 measurements restored");

  await app.navigate("Folder", { folderId: originalState.folders[0].id });
  for (const name of Object.keys(PHOTO_COLORS)) {
    expect(await screen.findByText(name)).toBeOnTheScreen();
  }
  expect(originalState.photos).toHaveLength(3);
  expect(await readLibraryState(app)).toEqual(originalState);
});
