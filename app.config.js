const { version } = require("./package.json");
const { readHighDetailSource } = require("./scripts/readHighDetailSource");
const { readPermissionTexts } = require("./scripts/readPermissionTexts");
const { permissions } = require("./src/i18n/locales/en.json");

const APPLICATION_ID = "app.hektami";
const BRAND_COLOR = "#1D4ED8";
const INTER_FONTS = ["500Medium", "600SemiBold", "700Bold", "800ExtraBold"].map((name) => ({
  path: `./node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
  weight: parseInt(name, 10),
}));

// Libraries and the Expo template declare these, and the app uses none of them. WRITE_EXTERNAL_STORAGE stays: the camera
// needs it on Android 9 and earlier.
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_BACKGROUND_LOCATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.gms.permission.AD_ID",
];

const releaseVariables = process.env.APP_VARIANT === "development" ? [] : ["HIGH_DETAIL_URL_TEMPLATE"];

module.exports = {
  name: "Hektami",
  slug: "hektami",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: readPermissionTexts(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-foreground.png",
      backgroundImage: "./assets/adaptive-background.png",
      monochromeImage: "./assets/adaptive-monochrome.png",
    },
  },
  extra: { highDetailSource: readHighDetailSource(process.env) },
  plugins: [
    [
      "./plugins/withRequiredVariables",
      {
        android: ["GOOGLE_MAPS_ANDROID_API_KEY", ...releaseVariables],
        ios: ["GOOGLE_MAPS_IOS_API_KEY", ...releaseVariables],
      },
    ],
    "./plugins/withICloudBackupExclusion",
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, and App Store Connect refuses such a build without this text (ITMS-90683).
        motionUsagePermission: permissions.motion,
      },
    ],
    [
      "expo-image-picker",
      { cameraPermission: permissions.camera, photosPermission: permissions.photos, microphonePermission: false },
    ],
    [
      "expo-font",
      {
        android: { fonts: [{ fontFamily: "Inter", fontDefinitions: INTER_FONTS }] },
        ios: { fonts: INTER_FONTS.map(({ path }) => path) },
      },
    ],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BRAND_COLOR }],
    "expo-iap",
    // A right-to-left layout, as on a phone set to Arabic, swaps `left` and `right`, which mirrors the map's handles.
    ["expo-localization", { supportsRTL: false }],
    "expo-sqlite",
  ],
};
