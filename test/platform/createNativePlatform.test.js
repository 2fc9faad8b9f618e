import "./nativeMap";
import { omit } from "es-toolkit";
import { createTestPlatform } from "../fakes/createTestPlatform";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { version: "1.2.3", extra: {} } } }));
jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => ({ __esModule: true, default: {} }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const { createNativePlatform } = require("../../src/platform/createNativePlatform");

/** Returns the type of each adapter and of each of its members, keyed by path. */
function listMemberTypes(platform) {
  return Object.entries(platform).flatMap(([adapterName, adapter]) => [
    [adapterName, typeof adapter],
    ...Object.entries(adapter).map(([memberName, member]) => [`${adapterName}.${memberName}`, typeof member]),
  ]);
}

test("has every adapter that the tests' platform has", () => {
  const expectedNames = Object.keys({ ...omit(createTestPlatform(), ["AdBanner"]), MapSurface: null });

  expect(Object.keys(createNativePlatform()).sort()).toEqual(expectedNames.sort());
});

test("the tests' platform fakes every member of the app's own adapters", () => {
  const adapters = omit(createNativePlatform(), ["MapSurface", "config", "keyValueStorage"]);

  expect(Object.fromEntries(listMemberTypes(createTestPlatform()))).toMatchObject(
    Object.fromEntries(listMemberTypes(adapters)),
  );
});
