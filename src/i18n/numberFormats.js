import { memoize } from "es-toolkit";
import { parseDecimal } from "../utils/parseDecimal";

const BYTE_UNITS = [
  { key: "units.bytes.gigabytes", byteCount: 1e9 },
  { key: "units.bytes.megabytes", byteCount: 1e6 },
  { key: "units.bytes.kilobytes", byteCount: 1e3 },
];

export function createNumberFormats(formatLocale, translate) {
  // Constructing an Intl.NumberFormat crosses into native code on Hermes, so each one is kept.
  const createFormat = (options) => new Intl.NumberFormat(formatLocale, options);
  const getFixedFormat = memoize((digitCount) =>
    createFormat({ minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }),
  );
  const getTrimmedFormat = memoize((digitCount) => createFormat({ maximumFractionDigits: digitCount }));

  /** Formats with at most `maxFractionDigits` decimals and no trailing zeros. */
  function formatNumber(value, maxFractionDigits = 0) {
    return getTrimmedFormat(maxFractionDigits).format(value);
  }

  function formatFixed(value, fractionDigits) {
    return getFixedFormat(fractionDigits).format(value);
  }

  /** Formats with two decimals, none from 1,000 up, and three significant digits below 1. */
  function formatMagnitude(value) {
    if (value >= 999.995) {
      return formatFixed(value, 0);
    }
    if (value >= 1 || value === 0) {
      return formatFixed(value, 2);
    }
    const exponent = Math.floor(Math.log10(Number(value.toPrecision(3))));
    return formatFixed(value, Math.min(2 - exponent, 12));
  }

  function formatBytes(totalByteCount) {
    const { key, byteCount } = BYTE_UNITS.find((unit) => totalByteCount >= unit.byteCount) ?? BYTE_UNITS.at(-1);
    const value = totalByteCount / byteCount;
    return translate(key, { value: formatNumber(value, value < 10 ? 1 : 0) });
  }

  const decimalSeparator = formatNumber(1.5, 1).charAt(1);

  return {
    formatNumber,
    formatFixed,
    formatMagnitude,
    formatBytes,
    formatBearing: (bearingDeg, fractionDigits = 0) =>
      `${formatFixed(Number(bearingDeg.toFixed(fractionDigits)) % 360, fractionDigits)}°`,
    /** Formats a number field's initial text, without the grouping that could make it ambiguous. */
    formatNumberInput: (value, maxFractionDigits = 2) =>
      String(Number(value.toFixed(maxFractionDigits))).replace(".", decimalSeparator),
    /** Returns `{ value }`, or `{ error }` with the text to show beside the field. */
    parseNumberInput(text, { min = -Infinity, max = Infinity, isInteger = false } = {}) {
      const { value, errorCode } = parseDecimal(text, decimalSeparator);
      if (errorCode) {
        return { error: translate(`errors.${errorCode}`, { text }) };
      }
      if (value < min || value > max) {
        const limits = { min: formatNumber(min, 4), max: formatNumber(max, 4) };
        return { error: translate("errors.number_out_of_range", limits) };
      }
      return isInteger && !Number.isInteger(value) ? { error: translate("errors.number_not_integer") } : { value };
    },
  };
}
