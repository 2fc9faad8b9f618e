import { noop } from "es-toolkit";
import { getLocales } from "expo-localization";
import { simulation } from "../simulation";

/** The tab's visibility is the app state, and the Escape key is Android's back button. */
export function createPreviewDevice() {
  const backButtonListeners = [];
  window.addEventListener("keydown", ({ key }) => key === "Escape" && backButtonListeners.at(-1)?.(), true);

  return {
    operatingSystem: "ios",
    getLocales,
    hideSplashScreen: noop,
    // The simulated user grants every permission in the system settings.
    openSystemSettings: async () =>
      simulation.setState({
        locationPermission: "granted",
        areLocationServicesEnabled: true,
        cameraPermission: "granted",
      }),
    subscribeToAppState(listener) {
      const handleChange = () => listener(!document.hidden);
      document.addEventListener("visibilitychange", handleChange);
      return () => document.removeEventListener("visibilitychange", handleChange);
    },
    subscribeToBackButton(listener) {
      backButtonListeners.push(listener);
      return () => void backButtonListeners.splice(backButtonListeners.indexOf(listener), 1);
    },
  };
}
