const fs = require("node:fs");
const path = require("node:path");

const LOCALE_DIRECTORY = path.join(__dirname, "..", "src", "i18n", "locales");

// iOS names a localization by script or region where the app's language code is not enough.
const IOS_LANGUAGE_TAGS = { zh: "zh-Hans" };

/** Returns the `locales` field of the app config: iOS's permission texts in every language. Android has its own. */
function readPermissionTexts() {
  return Object.fromEntries(
    fs.readdirSync(LOCALE_DIRECTORY).map((fileName) => {
      const language = path.basename(fileName, ".json");
      const { permissions } = JSON.parse(fs.readFileSync(path.join(LOCALE_DIRECTORY, fileName), "utf8"));
      const ios = {
        NSLocationWhenInUseUsageDescription: permissions.location,
        NSMotionUsageDescription: permissions.motion,
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
      };
      return [IOS_LANGUAGE_TAGS[language] ?? language, { ios }];
    }),
  );
}

module.exports = { readPermissionTexts };
