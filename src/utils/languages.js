/** Each language's name in that language, keyed by the value of the setting `language`. */
export const LANGUAGE_NAMES = {
  en: "English",
  vi: "Tiếng Việt",
  ja: "日本語",
  ko: "한국어",
  zh: "中文",
  es: "Español",
  fr: "Français",
  pt: "Português",
  id: "Bahasa Indonesia",
  fil: "Filipino",
  th: "ไทย",
  de: "Deutsch",
};

// Android reports these legacy ISO 639 codes.
const LANGUAGE_ALIASES = { in: "id", tl: "fil" };

/** Returns the supported language of a BCP 47 tag, or undefined. */
function findLanguage(languageTag) {
  const [subtag] = languageTag.toLowerCase().split("-");
  const language = LANGUAGE_ALIASES[subtag] ?? subtag;
  return language in LANGUAGE_NAMES ? language : undefined;
}

/** Returns the first supported language of the device's `locales`, which are in order of preference. */
export function chooseInitialLanguage(locales) {
  return locales.map(({ languageTag }) => findLanguage(languageTag)).find(Boolean) ?? "en";
}

/** Returns the tag that formats numbers and dates: the device's variant of `language` (es-MX) when it has one. */
export function chooseFormatLocale(language, locales) {
  const deviceLocale = locales.find(({ languageTag }) => findLanguage(languageTag) === language);
  const region = deviceLocale?.languageTag.match(/-([A-Z]{2}|\d{3})(?:-|$)/)?.[1];
  return region ? `${language}-${region}` : language;
}
