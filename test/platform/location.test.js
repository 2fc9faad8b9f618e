import nativeModule from "expo-location/build/ExpoLocation";
import { Platform } from "react-native";
import { location } from "../../src/platform/location";

afterEach(() => jest.restoreAllMocks());

/** Returns the native module's answer, in which each system describes its precision in its own way. */
function createPermissionResponse(granted, isPrecise) {
  return Platform.select({
    ios: { granted, ios: { scope: granted ? "whenInUse" : "none", accuracy: isPrecise ? "full" : "reduced" } },
    android: { granted, android: { accuracy: isPrecise ? "fine" : "coarse" } },
  });
}

async function startWatch() {
  const addListener = jest.spyOn(nativeModule, "addListener").mockReturnValue({ remove: jest.fn() });
  const watchImplementation = jest.spyOn(nativeModule, "watchPositionImplAsync").mockResolvedValue();
  const onFix = jest.fn();
  const stopWatch = await location.watchPosition(onFix);
  const [watchId, options] = watchImplementation.mock.lastCall;
  const [, emitEvent] = addListener.mock.calls.findLast(([eventName]) => eventName === "Expo.locationChanged");
  const emitPosition = (accuracy) =>
    emitEvent({ watchId, location: { coords: { latitude: 21, longitude: 105.8, accuracy }, timestamp: 1234 } });
  return { watchId, options, onFix, stopWatch, emitPosition };
}

describe.each([
  ["getPermission", "getForegroundPermissionsAsync"],
  ["requestPermission", "requestForegroundPermissionsAsync"],
])("%s", (methodName, nativeMethodName) => {
  test.each([
    ["granted", true, true],
    ["coarse", true, false],
    ["denied", false, false],
  ])("resolves with %s", async (expectedPermission, granted, isPrecise) => {
    jest.spyOn(nativeModule, nativeMethodName).mockResolvedValue(createPermissionResponse(granted, isPrecise));

    expect(await location[methodName]()).toBe(expectedPermission);
  });
});

test("areServicesEnabled reports the system switch", async () => {
  jest.spyOn(nativeModule, "hasServicesEnabledAsync").mockResolvedValue(false);

  expect(await location.areServicesEnabled()).toBe(false);
});

test("a watch asks for the highest accuracy every second, also while standing still", async () => {
  const { options, stopWatch } = await startWatch();
  stopWatch();

  expect(options).toEqual({ accuracy: 5, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false });
});

test.each([
  [3.5, 3.5],
  [-1, null],
  [0, null],
])("a position with the accuracy %d becomes a fix with accuracyM %p", async (accuracy, accuracyM) => {
  const { onFix, stopWatch, emitPosition } = await startWatch();

  emitPosition(accuracy);
  stopWatch();

  expect(onFix.mock.calls).toEqual([[{ lat: 21, lng: 105.8, accuracyM, timestampMs: 1234 }]]);
});

test("stopping removes the native watch", async () => {
  const removeWatch = jest.spyOn(nativeModule, "removeWatchAsync");
  const { watchId, stopWatch } = await startWatch();

  stopWatch();

  expect(removeWatch).toHaveBeenCalledWith(watchId);
});
