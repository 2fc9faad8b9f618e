import { escapeRegExp, flattenObject, mapValues, uniq } from "es-toolkit";
import fs from "node:fs";
import { loadTranslations } from "../../src/i18n/loadTranslations";
import { getTranslator } from "../../src/i18n/translator";
import { LANGUAGE_NAMES } from "../../src/utils/languages";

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

test.each([
  ["fr", "0 point"],
  ["de", "0 Punkte"],
])("zero in %s reads %s", (language, expectedText) => {
  expect(getTranslator(language).t("common.pointCount", { count: 0, texts: { count: "0" } })).toBe(expectedText);
});
