const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.join(__dirname, "..");

/** Returns the Metro configuration of one Expo project root: the app, dev/ or dev/phone/. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    configPath: path.join(REPOSITORY_ROOT, "tailwind.config.js"),
    // NativeWind's default is 14 on a phone, which would make text smaller than in the preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
