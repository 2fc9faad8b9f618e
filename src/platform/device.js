import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AppState, BackHandler, Linking, Platform } from "react-native";

/** Each `subscribeTo…` returns the function that unsubscribes. */
export function createDevice() {
  SplashScreen.preventAutoHideAsync();

  return {
    operatingSystem: Platform.OS,
    getLocales: () => getLocales().map(({ languageTag, regionCode }) => ({ languageTag, regionCode })),
    hideSplashScreen: () => SplashScreen.hide(),
    openSystemSettings: () => Linking.openSettings(),

    /** Calls `listener(isForeground)`. iOS's "inactive", which a permission prompt causes too, counts as neither. */
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state !== "inactive") {
          listener(state === "active");
        }
      });
      return () => subscription.remove();
    },

    /** Gives Android's back button to `listener` instead of the navigator. */
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
