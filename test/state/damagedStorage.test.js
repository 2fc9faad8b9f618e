import { setDraftContent } from "../../src/db/draftRepository";
import { createTestMeasurement } from "../support/libraryState";
import { startTestApp } from "../support/startTestApp";

const DAMAGED_VALUES = [
  "",
  "\u0000\uFFFD",
  '{"state":{"language":"v',
  "null",
  "[]",
  '{"state":7,"version":1}',
  '{"state":{"language":7,"areaUnit":"none","lastBackupAt":"soon","points":[{}],"camera":1},"version":1}',
];

async function expectWorkingRestart(platform) {
  const { services, stores } = await startTestApp(platform);

  expect(stores.settings.getState()).toMatchObject({ language: "en", areaUnit: "hectare" });
  expect(stores.draft.getState().points).toEqual([]);
  expect(stores.backup.getState().lastBackupAt).toBeNull();
  expect(await services.backup.countLibraryContents()).toMatchObject({ measurementCount: 1 });
}

async function startAppWithMeasurement() {
  const app = await startTestApp();
  await createTestMeasurement(app, "North field");
  return app;
}

test.each(DAMAGED_VALUES)("starts with its library when every stored setting is %j", async (value) => {
  const { platform } = await startAppWithMeasurement();
  platform.keyValueStorage.getItem = async () => value;

  await expectWorkingRestart(platform);
});

test("starts with its library when the settings cannot be read", async () => {
  const { platform } = await startAppWithMeasurement();
  platform.keyValueStorage.getItem = () => Promise.reject(new Error("Row too big to fit into CursorWindow"));

  await expectWorkingRestart(platform);
});

test.each(DAMAGED_VALUES)("starts with its library when both drafts are %j", async (value) => {
  const { platform, services } = await startAppWithMeasurement();
  await services.database.runTransaction(async (transaction) => {
    await setDraftContent(transaction, "drawing", value);
    await setDraftContent(transaction, "edit", value);
  });

  await expectWorkingRestart(platform);
});

test("starts with its library on a full disk", async () => {
  const { platform } = await startAppWithMeasurement();
  platform.fileSystem.setDiskFull(true);
  platform.keyValueStorage.setItem = () => Promise.reject(new Error("database or disk is full"));

  await expectWorkingRestart(platform);
});
