const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.join(__dirname, "..");

/** Returns the Metro configuration of one Expo project root: the app, dev/ or dev/phone/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated when it is first used, so start-up does not pay for the screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    // NativeWind's default is 14 on a phone, which would make text smaller than in the preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
