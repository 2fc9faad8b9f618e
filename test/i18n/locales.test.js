import { escapeRegExp, flattenObject, mapValues, uniq } from "es-toolkit";
import fs from "node:fs";
import { loadTranslations } from "../../src/i18n/loadTranslations";
import { getTranslator } from "../../src/i18n/translator";
import { EXPORT_FORMATS } from "../../src/utils/formats/export/exportFormats";
import { LANGUAGE_NAMES } from "../../src/utils/languages";
import { COORDINATE_FORMATS, LIBRARY_SORT_ORDERS, MAP_STYLES } from "../../src/utils/schemas/settingsSchema";
import { PLOT_COLORS } from "../../src/utils/theme";
import { AREA_UNIT_GROUPS, AREA_UNITS, LOCAL_UNIT_SIZES } from "../../src/utils/units/areaUnits";
import { LENGTH_UNITS } from "../../src/utils/units/lengthUnits";

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const ENGLISH = flattenObject(loadTranslations("en"));
const KEYS = uniq(Object.keys(ENGLISH).map((key) => key.replace(/\.(one|other)$/, "")));

const SOURCE_TEXT = fs
  .readdirSync("src", { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .map((file) => fs.readFileSync(`src/${file}`, "utf8"))
  .join("\n");
const SOURCE_WORDS = new Set(SOURCE_TEXT.match(/\w+/g));

// A template such as `units.names.${code}` uses the keys whose variable parts are words of the source.
const KEY_TEMPLATE_PATTERNS = SOURCE_TEXT.match(/(?<=`)[a-z]\w*\.[\w.]*\$\{[^`\s]*(?=`)/g).map(
  (template) =>
    new RegExp(
      `^${template
        .split(/\$\{.*?\}/)
        .map(escapeRegExp)
        .join("(\\w+)")}$`,
    ),
);

function isKeyUsed(key) {
  const matchesTemplate = (pattern) =>
    key
      .match(pattern)
      ?.slice(1)
      .every((word) => SOURCE_WORDS.has(word));
  return SOURCE_TEXT.includes(`"${key}"`) || KEY_TEMPLATE_PATTERNS.some(matchesTemplate);
}

function listPlaceholders(text) {
  return uniq(text.match(/\{\{\w+\}\}/g) ?? []).sort();
}

test("there are twelve languages", () => {
  expect(LANGUAGES).toHaveLength(12);
});

test.each(LANGUAGES)("%s has the keys and placeholders of English", (language) => {
  const translations = flattenObject(loadTranslations(language));

  expect(mapValues(translations, listPlaceholders)).toEqual(mapValues(ENGLISH, listPlaceholders));
});

test("every key is used", () => {
  // app.config.js reads the permission texts.
  expect(KEYS.filter((key) => !key.startsWith("permissions.") && !isKeyUsed(key))).toEqual([]);
});

test("every key that the source names exists", () => {
  const namedKeys = SOURCE_TEXT.match(/(?<=\b(t|translate)\(")[\w.]+(?=")/g);

  expect(namedKeys.filter((key) => !KEYS.includes(key))).toEqual([]);
});

test("every error code that the source names has a text", () => {
  const codes = SOURCE_TEXT.match(/(?<=(new AppError\(\s*|\b(code|errorCode): )")[a-z]+(_[a-z]+)+(?=")/g);

  expect(codes.filter((code) => !KEYS.includes(`errors.${code}`))).toEqual([]);
});

test.each([
  ["units.names", AREA_UNITS.map(({ code }) => code)],
  ["units.symbols", AREA_UNITS.map(({ code }) => code)],
  ["units.groups", AREA_UNIT_GROUPS],
  ["units.regions", [...AREA_UNITS, ...Object.values(LOCAL_UNIT_SIZES).flat()].flatMap(({ region }) => region ?? [])],
  ["units.lengthNames", Object.keys(LENGTH_UNITS)],
  ["units.lengthSymbols", Object.keys(LENGTH_UNITS)],
  ["library.colors", Object.keys(PLOT_COLORS)],
  ["library.sortOrders", LIBRARY_SORT_ORDERS],
  ["mapStyles.names", MAP_STYLES],
  ["settings.coordinateFormats", COORDINATE_FORMATS],
  ["export.formats", Object.keys(EXPORT_FORMATS).map((format) => `${format}.progress`)],
])("%s has a text for every value of its table", (prefix, values) => {
  expect(values.filter((value) => !KEYS.includes(`${prefix}.${value}`))).toEqual([]);
});

test.each([
  ["fr", "0 point"],
  ["de", "0 Punkte"],
])("zero in %s reads %s", (language, expectedText) => {
  expect(getTranslator(language).t("common.pointCount", { count: 0, texts: { count: "0" } })).toBe(expectedText);
});
