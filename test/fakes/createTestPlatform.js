import { memoize, noop } from "es-toolkit";
import { createFakeBilling } from "./fakeBilling";
import { createFakeDevice } from "./fakeDevice";
import { createFakeDocumentPicker } from "./fakeDocumentPicker";
import { createFakeFileSystem } from "./fakeFileSystem";
import { openTestGazetteer } from "./fakeGazetteer";
import { createFakeImageManipulator } from "./fakeImageManipulator";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakePdfRenderer } from "./fakePdfRenderer";
import { createFakePhotoPicker } from "./fakePhotoPicker";
import { createFakeShareSheet } from "./fakeShareSheet";
import { createFakeViewCapture } from "./fakeViewCapture";
import { openSqliteDatabase } from "./sqliteDatabase";

const HIGH_DETAIL_SOURCE = {
  urlTemplate: "https://imagery.example.test/{z}/{x}/{y}.jpg",
  attribution: "Test imagery",
  maxZoom: 19,
  allowsDownloads: true,
};

function createFakeKeyValueStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

function createFakeClipboard() {
  const clipboard = { text: "", setText: async (text) => void (clipboard.text = text) };
  return clipboard;
}

function createFakeHaptics() {
  const playedNames = [];
  const names = ["playTap", "playSelection", "playSuccess", "playError"];
  return { playedNames, ...Object.fromEntries(names.map((name) => [name, () => void playedNames.push(name)])) };
}

function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activeTags,
    activate: async (tag) => void activeTags.add(tag),
    deactivate: async (tag) => void activeTags.delete(tag),
  };
}

/**
 * Returns a platform object that needs neither React Native nor Jest; `renderApp` adds the map. Its storage outlives an
 * app, so starting a second app on the same platform is a restart.
 */
export function createTestPlatform(overrides = {}) {
  const fileSystem = overrides.fileSystem ?? createFakeFileSystem();
  return {
    AdBanner: noop,
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    config: { appVersion: "1.0.0", highDetailSource: HIGH_DETAIL_SOURCE },
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    imageManipulator: createFakeImageManipulator(fileSystem),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    openDatabase: memoize(async () => openSqliteDatabase()),
    openGazetteer: openTestGazetteer,
    pdfRenderer: createFakePdfRenderer(fileSystem),
    photoPicker: createFakePhotoPicker(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    viewCapture: createFakeViewCapture(fileSystem),
    ...overrides,
  };
}
