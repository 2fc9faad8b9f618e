import { noop } from "es-toolkit";
import { createListeners } from "./listeners";

/** The default region measures in hectares and metres. */
export function createFakeDevice(locales = [{ languageTag: "en-AU", regionCode: "AU" }]) {
  const appStateListeners = createListeners();
  const backButtonListeners = createListeners();
  const device = {
    operatingSystem: "ios",
    getLocales: () => locales,
    hideSplashScreen: noop,
    openSystemSettings: async () => void (device.systemSettingsOpenCount += 1),
    subscribeToAppState: appStateListeners.subscribe,
    subscribeToBackButton: backButtonListeners.subscribe,

    systemSettingsOpenCount: 0,
    setForeground: appStateListeners.emit,
    pressBackButton: () => void backButtonListeners.getLast()?.(),
  };
  return device;
}
