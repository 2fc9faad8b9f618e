import { chooseFormatLocale, chooseInitialLanguage } from "../../src/utils/languages";

function createLocales(...languageTags) {
  return languageTags.map((languageTag) => ({ languageTag }));
}

test.each([
  ["vi-VN", "vi"],
  ["in-ID", "id"],
  ["tl-PH", "fil"],
  ["zh-Hant-TW", "zh"],
  ["sw-KE", "en"],
])("the device language %s starts the app in %s", (languageTag, expectedLanguage) => {
  expect(chooseInitialLanguage(createLocales(languageTag))).toBe(expectedLanguage);
});

test("an unsupported first language gives way to the device's second", () => {
  expect(chooseInitialLanguage(createLocales("ca-ES", "es-ES"))).toBe("es");
});

test("numbers follow the device's variant of the chosen language", () => {
  expect(chooseFormatLocale("es", createLocales("en-US", "es-MX"))).toBe("es-MX");
});

test("numbers ignore the region of another language", () => {
  expect(chooseFormatLocale("de", createLocales("en-US"))).toBe("de");
});
