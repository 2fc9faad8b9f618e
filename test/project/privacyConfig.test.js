import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { difference, partition, uniq } from "es-toolkit";
import { dependencies } from "../../package.json";
import withICloudBackupExclusion from "../../plugins/withICloudBackupExclusion";
import { introspectConfig, KEY_VARIABLES, SOURCE_VARIABLES } from "../support/introspectConfig";

const TEMPLATE_APP_DELEGATE_PATH = "package/ios/HelloWorld/AppDelegate.swift";

let config;

beforeAll(() => {
  config = JSON.parse(introspectConfig({ ...SOURCE_VARIABLES, ...KEY_VARIABLES }).stdout);
});

const getAndroidManifest = () => config._internal.modResults.android.manifest.manifest;
const getPermissionName = ({ $: attributes }) => attributes["android:name"];

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function listAndroidPermissions() {
  const [removed, declared] = partition(
    getAndroidManifest()["uses-permission"],
    ({ $ }) => $["tools:node"] === "remove",
  );
  return { removedNames: removed.map(getPermissionName), declaredNames: declared.map(getPermissionName) };
}

async function applyExclusionPlugin(contents) {
  const { mods } = withICloudBackupExclusion({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents, language: "swift" } });
  return modResults.contents;
}

test("Android has exactly these permissions, those of the libraries included", () => {
  const { removedNames, declaredNames } = listAndroidPermissions();

  expect(difference(uniq([...declaredNames, ...listLibraryPermissions()]), removedNames).sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.android.vending.BILLING",
  ]);
});

test("Android removes background location, the microphone and the advertising ID, whichever library asks", () => {
  expect(listAndroidPermissions().removedNames).toEqual(
    expect.arrayContaining([
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.RECORD_AUDIO",
      "com.google.android.gms.permission.AD_ID",
    ]),
  );
});

test("Android's automatic backup is off", () => {
  expect(getAndroidManifest().application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS has exactly these usage descriptions, no background mode and no entitlement", () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(usageKeys.sort()).toEqual([
    "NSCameraUsageDescription",
    // expo-dev-client adds this one, and a build phase that strips it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    // The app never asks for it. App Store Connect requires it, because expo-location links Core Motion.
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(entitlements).toEqual({});
});

test("iOS excludes the document directory from iCloud at launch", async () => {
  const template = execFileSync("tar", ["-xzOf", "node_modules/expo/template.tgz", TEMPLATE_APP_DELEGATE_PATH]);

  const contents = await applyExclusionPlugin(template.toString());

  expect(config.plugins).toContain("./plugins/withICloudBackupExclusion");
  expect(contents).toMatch(
    /didFinishLaunchingWithOptions launchOptions[^]*documentDirectory[^]*isExcludedFromBackup = true[^]*return super\.application\(application, didFinish/,
  );
  expect(await applyExclusionPlugin(contents)).toBe(contents);
});

test("a prebuild fails rather than omit the exclusion from an AppDelegate of another form", async () => {
  await expect(applyExclusionPlugin("class AppDelegate {}")).rejects.toThrow("Failed to match");
});
