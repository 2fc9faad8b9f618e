import { mapValues } from "es-toolkit";
import { AppError } from "../utils/AppError";
import { createDateFormats } from "./dateFormats";
import { createMeasurementFormats } from "./measurementFormats";
import { createNumberFormats } from "./numberFormats";
import { getTranslator } from "./translator";

/** Returns `t` and the formatting functions for the language and units in `settings`. */
export function createLocalizer(settings, formatLocale = settings.language) {
  const translator = getTranslator(settings.language);

  /** Numbers in `values` are formatted for the language, and `values.count` selects the plural form. */
  function t(key, values = {}) {
    const texts = mapValues(values, (value) =>
      typeof value === "number" ? numberFormats.formatNumber(value, 2) : value,
    );
    return translator.t(key, { count: values.count, texts });
  }

  /** Returns the user's text for any thrown value. */
  function formatError(error) {
    return error instanceof AppError ? t(`errors.${error.code}`, error.details) : t("errors.unexpected");
  }

  const numberFormats = createNumberFormats(formatLocale, t);

  return {
    language: settings.language,
    t,
    formatError,
    ...numberFormats,
    ...createMeasurementFormats(settings, t, numberFormats),
    ...createDateFormats(formatLocale, t),
  };
}
