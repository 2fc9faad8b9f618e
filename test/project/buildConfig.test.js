import { readHighDetailSource } from "../../scripts/readHighDetailSource";
import { introspectConfig, KEY_VARIABLES, SOURCE_VARIABLES } from "../support/introspectConfig";

test.each(Object.keys(KEY_VARIABLES))("a native build without %s fails and names it", (variableName) => {
  const { status, stderr } = introspectConfig({ ...SOURCE_VARIABLES, ...KEY_VARIABLES, [variableName]: "" });

  expect(status).toBe(1);
  expect(stderr).toContain(`This build needs ${variableName} in the environment`);
});

test("a release build without a high-detail source fails and names the variable", () => {
  expect(introspectConfig(KEY_VARIABLES).stderr).toContain("This build needs HIGH_DETAIL_URL_TEMPLATE");
});

test("a development build needs only the map keys", () => {
  const { stdout } = introspectConfig({ ...KEY_VARIABLES, APP_VARIANT: "development" });

  expect(JSON.parse(stdout)._internal.modResults.ios.infoPlist.GMSApiKey).toBe("ios-key");
});

test("a high-detail source allows no downloads by default", () => {
  expect(readHighDetailSource(SOURCE_VARIABLES)).toMatchObject({ maxZoom: 19, allowsDownloads: false });
});

test.each([
  ["HIGH_DETAIL_URL_TEMPLATE", "http://imagery.example.test/{z}/{x}/{y}"],
  ["HIGH_DETAIL_URL_TEMPLATE", "https://imagery.example.test/{z}/{x}"],
  ["HIGH_DETAIL_ATTRIBUTION", ""],
  ["HIGH_DETAIL_MAX_ZOOM", "deep"],
  ["HIGH_DETAIL_ALLOWS_DOWNLOADS", "yes"],
])("%s=%j is refused by name", (variableName, value) => {
  expect(() => readHighDetailSource({ ...SOURCE_VARIABLES, [variableName]: value })).toThrow(variableName);
});

test("the layout stays left-to-right on a phone set to a right-to-left language", () => {
  const { android, ios } = JSON.parse(introspectConfig({ ...KEY_VARIABLES, ...SOURCE_VARIABLES }).stdout)._internal
    .modResults;

  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string.find(({ $ }) => $.name === "ExpoLocalization_supportsRTL")._).toBe("false");
});
