import { render, screen, waitFor } from "@testing-library/react-native";
import JSZip from "jszip";
import App from "../../App";
import { MIGRATIONS } from "../../src/db/migrations";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { FakeMapSurface } from "../fakes/FakeMapSurface";
import { pressControl } from "../support/renderApp";

function createUnreadablePlatform() {
  const platform = createTestPlatform({ MapSurface: FakeMapSurface });
  const openDatabase = jest.spyOn(platform, "openDatabase").mockRejectedValue(new Error("file is not a database"));
  const repairDatabase = () => openDatabase.mockImplementation(createTestPlatform().openDatabase);
  return { platform, repairDatabase };
}

test("a database from a newer app asks for an update and not for a reinstall", async () => {
  const platform = createTestPlatform();
  await (await platform.openDatabase("hektami.db")).execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  render(<App platform={platform} />);

  expect(await screen.findByText(/saved by a newer version of Hektami/)).toBeOnTheScreen();
  expect(screen.queryByText(/Reinstall/)).toBeNull();
});

test("a retry says when it fails, and opens the app when it works", async () => {
  const { platform, repairDatabase } = createUnreadablePlatform();
  render(<App platform={platform} />);
  await pressControl("Try again");
  expect(await screen.findByText("They still can't be opened.")).toBeOnTheScreen();
  repairDatabase();

  await pressControl("Try again");

  expect(await screen.findByTestId("map-canvas")).toBeOnTheScreen();
});

test("shares a copy of the unreadable database and the photos, and keeps the originals", async () => {
  const { platform } = createUnreadablePlatform();
  const { fileSystem, shareSheet } = platform;
  const paths = ["SQLite/hektami.db", "photos/a.jpg"];
  const uris = paths.map((path) => fileSystem.documentDirectoryUri + path);
  await Promise.all(uris.map((uri) => fileSystem.writeBytes(uri, Uint8Array.of(1, 2, 3))));
  render(<App platform={platform} />);

  await pressControl("Save a copy of my files");
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));

  expect(Object.keys((await JSZip.loadAsync(shareSheet.sharedFiles[0].bytes)).files)).toEqual(paths);
  expect(fileSystem.listFileUris(fileSystem.documentDirectoryUri)).toEqual(uris);
});
