import { AppState, BackHandler } from "react-native";
import { clipboard } from "../../src/platform/clipboard";
import { readConfig } from "../../src/platform/config";
import { createDevice } from "../../src/platform/device";
import { haptics } from "../../src/platform/haptics";
import { keepAwake } from "../../src/platform/keepAwake";
import { network } from "../../src/platform/network";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { version: "1.2.3", extra: {} } } }));
jest.mock("expo-clipboard/build/ExpoClipboard", () => ({ __esModule: true, default: { setStringAsync: jest.fn() } }));
jest.mock("expo-haptics/src/ExpoHaptics", () => ({ __esModule: true, default: { impactAsync: jest.fn() } }));
jest.mock("../../node_modules/expo-keep-awake/src/ExpoKeepAwake", () => ({
  __esModule: true,
  default: { activate: jest.fn(), deactivate: jest.fn() },
}));
jest.mock("expo-network/build/ExpoNetwork", () => ({
  __esModule: true,
  default: { getNetworkStateAsync: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.mock("expo-localization/build/ExpoLocalization", () => ({
  getLocales: () => [{ languageTag: "vi-VN", regionCode: "VN", currencyCode: "VND" }],
}));

const nativeClipboard = jest.requireMock("expo-clipboard/build/ExpoClipboard").default;
const nativeHaptics = jest.requireMock("expo-haptics/src/ExpoHaptics").default;
const nativeKeepAwake = jest.requireMock("../../node_modules/expo-keep-awake/src/ExpoKeepAwake").default;
const nativeNetwork = jest.requireMock("expo-network/build/ExpoNetwork").default;

test("the clipboard receives the text unchanged", async () => {
  await clipboard.setText("47.024815,-99.163902");

  expect(nativeClipboard.setStringAsync).toHaveBeenCalledWith("47.024815,-99.163902", {});
});

test("a haptic that the device cannot play does not reject", async () => {
  nativeHaptics.impactAsync.mockRejectedValueOnce(new Error("no vibrator"));

  await expect(haptics.playTap()).resolves.toBeUndefined();
  expect(nativeHaptics.impactAsync).toHaveBeenCalledWith("light");
});

test("keep-awake passes its tag to both calls", async () => {
  await keepAwake.activate("walk");
  await keepAwake.deactivate("walk");

  expect([nativeKeepAwake.activate.mock.lastCall, nativeKeepAwake.deactivate.mock.lastCall]).toEqual([
    ["walk"],
    ["walk"],
  ]);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])("the network state %j is online: %s", async (state, isOnline) => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValueOnce(state);

  expect(await network.getIsOnline()).toBe(isOnline);
});

test("a network event reaches the connectivity listener", () => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);

  nativeNetwork.addListener.mock.lastCall[1]({ isConnected: false, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test("a build without a high-detail source reports null", () => {
  expect(readConfig()).toEqual({ appVersion: "1.2.3", highDetailSource: null });
});

test("locales hold the language tag and the region", () => {
  expect(createDevice().getLocales()).toEqual([{ languageTag: "vi-VN", regionCode: "VN" }]);
});

test("the inactive app state is neither foreground nor background", () => {
  const listener = jest.fn();
  createDevice().subscribeToAppState(listener);

  ["inactive", "background", "active"].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("a back button listener consumes the press", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const listener = jest.fn();
  createDevice().subscribeToBackButton(listener);

  expect(addEventListener.mock.lastCall[1]()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
