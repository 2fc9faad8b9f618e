// Packages that publish only ES modules or untranspiled React Native code.
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "nativewind",
  "@exodus",
  "clipper2-ts",
  "encoding-sniffer",
  "flatbush",
  "flatqueue",
  "geodesy",
  "p-limit",
  "react-error-boundary",
  "robust-predicates",
  "uuid",
  "yocto-queue",
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`];

function matchTestsIn(...directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);
}

function createPhoneProject(platformName, testMatch) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch,
    transformIgnorePatterns,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "\\.(css|db)$": "<rootDir>/test/support/emptyModule.js" },
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpPhoneEnvironment.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: matchTestsIn("utils", "i18n", "db", "services", "state", "project"),
      transformIgnorePatterns,
    },
    createPhoneProject("ios", matchTestsIn("platform", "components", "screens", "acceptance")),
    createPhoneProject("android", matchTestsIn("platform", "components")),
  ],
};
