const THAI_ZERO_CODE = "๐".charCodeAt(0);

// The separators that group digits, for each decimal separator. Spaces and apostrophes are removed beforehand.
const NUMBER_PATTERNS = [
  { decimalSeparator: ".", groupSeparator: ",", pattern: /^[+-]?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})?(\.\d*)?$/ },
  { decimalSeparator: ",", groupSeparator: ".", pattern: /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+)?(,\d*)?$/ },
];

function normalizeDigits(text) {
  return text
    .normalize("NFKC")
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE))
    .replace(/−/g, "-")
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, "$1")
    .trim();
}

/**
 * Reads a typed number that has a decimal point or a decimal comma, with or without digit grouping.
 * Returns `{ value }`, or `{ errorCode }` of "number_required", "number_invalid" or "number_ambiguous".
 * "1,296" has two readings: it is a decimal where `localeDecimalSeparator` is the comma, and ambiguous elsewhere.
 */
export function parseDecimal(text, localeDecimalSeparator) {
  const digits = normalizeDigits(text);
  if (digits === "") {
    return { errorCode: "number_required" };
  }
  const readings = NUMBER_PATTERNS.filter(({ pattern }) => pattern.test(digits))
    .map(({ decimalSeparator, groupSeparator }) =>
      Number(digits.replaceAll(groupSeparator, "").replace(decimalSeparator, ".")),
    )
    .filter(Number.isFinite);
  if (readings.length === 0) {
    return { errorCode: "number_invalid" };
  }
  if (new Set(readings).size === 1) {
    return { value: readings[0] };
  }
  return digits.includes(localeDecimalSeparator)
    ? { value: Number(digits.replace(localeDecimalSeparator, ".")) }
    : { errorCode: "number_ambiguous" };
}
