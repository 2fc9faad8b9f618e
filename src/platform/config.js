import Constants from "expo-constants";

/** Returns the values that app.config.js fixed at build time. `highDetailSource` is null when the build has none. */
export function readConfig() {
  const { version, extra } = Constants.expoConfig;
  return { appVersion: version, highDetailSource: extra.highDetailSource ?? null };
}
