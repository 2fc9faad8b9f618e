// Each file is required on first use, so that start-up evaluates only the user's language.
const LOADERS = {
  en: () => require("./locales/en.json"),
  vi: () => require("./locales/vi.json"),
  ja: () => require("./locales/ja.json"),
  ko: () => require("./locales/ko.json"),
  zh: () => require("./locales/zh.json"),
  es: () => require("./locales/es.json"),
  fr: () => require("./locales/fr.json"),
  pt: () => require("./locales/pt.json"),
  id: () => require("./locales/id.json"),
  fil: () => require("./locales/fil.json"),
  th: () => require("./locales/th.json"),
  de: () => require("./locales/de.json"),
};

export function loadTranslations(language) {
  return LOADERS[language]();
}
