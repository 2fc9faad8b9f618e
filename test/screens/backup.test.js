import { act, screen } from "@testing-library/react-native";
import { createBackupBytes, editBackupBytes } from "../support/backups";
import { createTestMeasurement, seedLibrary } from "../support/libraryState";
import { renderMap } from "../support/mapScreen";
import { findMap, pressControl, renderApp } from "../support/renderApp";
import { startTestApp } from "../support/startTestApp";

let backupBytes;

beforeAll(async () => {
  const app = await startTestApp();
  await seedLibrary(app);
  backupBytes = await createBackupBytes(app);
});

async function openBackupScreen(prepareLibrary = (app) => createTestMeasurement(app, "Local field")) {
  const preparedApp = await startTestApp();
  await prepareLibrary(preparedApp);
  const app = await renderApp(preparedApp.platform);
  await app.navigate("Backup");
  await screen.findByLabelText(/^Measurements, /);
  return app;
}

async function pickFile({ platform }, content) {
  platform.documentPicker.queueFile("farm.zip", content);
  await pressControl(/^Restore from a file/);
}

test("shows what the backup will hold, and when the last one was made", async () => {
  const { platform } = await openBackupScreen(seedLibrary);
  expect(await screen.findByLabelText("Measurements, 3")).toBeOnTheScreen();
  expect(screen.getByText("None yet")).toBeOnTheScreen();

  await pressControl("Back up now");

  expect(await screen.findByText("Backup file made")).toBeOnTheScreen();
  expect(screen.queryByText("None yet")).toBeNull();
  expect(platform.shareSheet.sharedFiles).toHaveLength(1);
});

test("an empty library ends with the restore button", async () => {
  await openBackupScreen(() => {});

  expect(screen.getAllByRole("button").at(-1)).toHaveAccessibleName("Restore from a file");
  expect(screen.getByRole("button", { name: "Back up now" })).toBeOnTheScreen();
});

test("says how much space a backup needs on a full disk", async () => {
  const { platform } = await openBackupScreen();
  platform.fileSystem.setDiskFull(true);

  await pressControl("Back up now");

  expect(await screen.findByText(/Free 3 MB, then try again/)).toBeOnTheScreen();
});

test("says why a file is refused", async () => {
  await pickFile(await openBackupScreen(), "<kml/>");

  expect(await screen.findByText(/isn't a Hektami backup/)).toBeOnTheScreen();
});

test("merges, shows the new counts, and says when a second merge has nothing to add", async () => {
  const app = await openBackupScreen();
  await pickFile(app, backupBytes);
  await pressControl("Merge backup");
  expect(await screen.findByText("3 measurements restored")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Measurements, 4")).toBeOnTheScreen();

  await pickFile(app, backupBytes);
  await pressControl("Merge backup");

  expect(await screen.findByText("This phone already has everything in that backup.")).toBeOnTheScreen();
});

test("a replace asks with the counts of what goes, and Cancel keeps it", async () => {
  const app = await openBackupScreen();
  await pickFile(app, backupBytes);
  await pressControl(/^Replace,/, "radio");
  await pressControl("Replace everything");
  expect(await screen.findByText(/Measurements: 1\s+Projects: 1\s+Folders: 1$/)).toBeOnTheScreen();

  await pressControl("Cancel");

  expect(await app.services.library.listMeasurements({})).toMatchObject([{ name: "Local field" }]);
});

test("reports a missing photo before and after the restore", async () => {
  const app = await openBackupScreen();
  await pickFile(app, await editBackupBytes(backupBytes, (data, zip) => zip.remove(data.photos[0].localUri)));
  expect(await screen.findByText(/^1 photo is missing from this file/)).toBeOnTheScreen();

  await pressControl("Merge backup");

  expect(await screen.findByText(/^1 photo was missing from the file/)).toBeOnTheScreen();
});

test("Android's back button leaves the preview of a file and deletes its copy", async () => {
  const app = await openBackupScreen();
  const { device, fileSystem } = app.platform;
  await pickFile(app, backupBytes);
  await screen.findByText("farm.zip");

  await act(async () => device.pressBackButton());

  expect(screen.getByRole("button", { name: "Back up now" })).toBeOnTheScreen();
  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
});

test("a library screen under the Backup screen shows the restored library", async () => {
  const app = await renderApp();
  await app.navigate("Library");
  await app.navigate("Backup");
  await pickFile(app, backupBytes);
  await pressControl("Merge backup");
  await screen.findByText("3 measurements restored");

  await pressControl("Back");

  expect(await screen.findByText("Ruộng nhà")).toBeOnTheScreen();
});

test("the Map screen no longer shows the edit of a plot that a replace removed", async () => {
  const app = await renderMap();
  await act(async () => app.stores.draft.getState().startEditing(await createTestMeasurement(app, "Local field")));
  expect(await screen.findByRole("button", { name: "Cancel editing" })).toBeOnTheScreen();
  await app.navigate("Backup");
  await pickFile(app, backupBytes);
  await pressControl(/^Replace,/, "radio");
  await pressControl("Replace everything");
  await pressControl("Delete and replace");
  await screen.findByText("3 measurements restored");

  await pressControl("Back");

  await findMap();
  expect(screen.queryByRole("button", { name: "Cancel editing" })).toBeNull();
  expect(screen.queryByText(/Local field/)).toBeNull();
});
