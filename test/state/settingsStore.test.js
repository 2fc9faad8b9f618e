import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeDevice } from "../fakes/fakeDevice";
import { startTestApp } from "../support/startTestApp";

async function startWithStoredSettings(storedText) {
  const platform = createTestPlatform();
  await platform.keyValueStorage.setItem("settings", storedText);
  return (await startTestApp(platform)).stores.settings.getState();
}

test.each([
  ["en-US", "US", { areaUnit: "acre", lengthUnit: "ft" }],
  ["th-TH", "TH", { areaUnit: "rai", lengthUnit: "m", language: "th" }],
  ["en", null, { areaUnit: "hectare", lengthUnit: "m" }],
])("the first settings follow the device's locale %s", async (languageTag, regionCode, expectedSettings) => {
  const { stores } = await startTestApp(
    createTestPlatform({ device: createFakeDevice([{ languageTag, regionCode }]) }),
  );

  expect(stores.settings.getState()).toMatchObject(expectedSettings);
});

test("a selected unit moves to the front of the recent units", async () => {
  const { stores } = await startTestApp();

  stores.settings.getState().selectAreaUnit("acre");

  expect(stores.settings.getState().recentAreaUnits).toEqual(["acre", "hectare", "m2"]);
});

test("a damaged setting falls back to its default and leaves the others", async () => {
  const storedText = JSON.stringify({ version: 1, state: { areaUnit: "furlong", lengthUnit: "ft" } });

  expect(await startWithStoredSettings(storedText)).toMatchObject({ areaUnit: "hectare", lengthUnit: "ft" });
});

test("settings that are not JSON fall back to the defaults", async () => {
  expect(await startWithStoredSettings('{"state":{"are')).toMatchObject({ areaUnit: "hectare" });
});

test("a setting that cannot be written is reported", async () => {
  const { platform, stores } = await startTestApp();
  platform.keyValueStorage.setItem = () => Promise.reject(new Error("database or disk is full"));

  await stores.settings.getState().updateSettings({ lengthUnit: "ft" });

  expect(stores.overlays.getState().toast.error.code).toBe("disk_full");
});
