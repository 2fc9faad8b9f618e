import { memoize } from "es-toolkit";
import { I18n } from "i18n-js";
import { loadTranslations } from "./loadTranslations";

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

// One pass, so that a user's text that itself contains a placeholder stays as typed.
function interpolateTexts(_i18n, message, { texts }) {
  return message.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => texts[name]);
}

// i18n-js's default rule, "one" for exactly 1, suits every other language of the app and needs no Intl.PluralRules.
function selectFrenchPluralForm(_i18n, count) {
  return [count < 2 ? "one" : "other"];
}

export const getTranslator = memoize((language) => {
  const i18n = new I18n({ [language]: loadTranslations(language) }, { locale: language, missingBehavior: "error" });
  i18n.pluralization.register("fr", selectFrenchPluralForm);
  i18n.interpolate = interpolateTexts;
  return i18n;
});
