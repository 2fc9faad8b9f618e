import { spawnSync } from "node:child_process";

export const SOURCE_VARIABLES = {
  HIGH_DETAIL_URL_TEMPLATE: "https://imagery.example.test/{z}/{x}/{y}.jpg",
  HIGH_DETAIL_ATTRIBUTION: "Test imagery",
};
export const KEY_VARIABLES = { GOOGLE_MAPS_ANDROID_API_KEY: "android-key", GOOGLE_MAPS_IOS_API_KEY: "ios-key" };

/** Runs the config plugins, as a native build does. */
export function introspectConfig(variables) {
  const env = { PATH: process.env.PATH, EXPO_NO_DOTENV: "1", EXPO_OFFLINE: "1", ...variables };
  const commandArguments = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  return spawnSync(process.execPath, commandArguments, { env, encoding: "utf8" });
}
