import { memoize } from "es-toolkit";
import { I18n, useMakePlural as createPluralizer } from "i18n-js";
import * as pluralRules from "make-plural/plurals";
import { loadTranslations } from "./loadTranslations";

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

// One pass, so that a user's text that itself contains a placeholder stays as typed.
function interpolateTexts(_i18n, message, { texts }) {
  return message.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => texts[name]);
}

/** Returns the I18n instance of `language`. Plural rules come from make-plural, because Hermes has no Intl.PluralRules. */
export const getTranslator = memoize((language) => {
  const i18n = new I18n({ [language]: loadTranslations(language) }, { locale: language, missingBehavior: "error" });
  i18n.pluralization.register(language, createPluralizer({ pluralizer: pluralRules[language], includeZero: false }));
  i18n.interpolate = interpolateTexts;
  return i18n;
});
