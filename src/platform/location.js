import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  // Without this, both systems report nothing while the phone stands still.
  distanceInterval: 0,
  // Declining Android's prompt for network location would reject the watch, although GPS works without it.
  mayShowUserSettingsDialog: false,
};

function convertPermission({ granted, android, ios }) {
  if (!granted) {
    return "denied";
  }
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced" ? "coarse" : "granted";
}

function convertToFix({ coords, timestamp }) {
  // iOS marks an invalid position with a negative accuracy, and Android an unknown accuracy with 0.
  const accuracyM = coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, timestampMs: timestamp };
}

/** A permission is "granted", "coarse" or "denied". */
export const location = {
  areServicesEnabled: () => hasServicesEnabledAsync(),
  getPermission: async () => convertPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestForegroundPermissionsAsync()),

  /** Calls `listener({ lat, lng, accuracyM, timestampMs })` for each fix, and resolves with the function that stops. */
  async watchPosition(listener) {
    const subscription = await watchPositionAsync(WATCH_OPTIONS, (position) => listener(convertToFix(position)));
    return () => subscription.remove();
  },
};
