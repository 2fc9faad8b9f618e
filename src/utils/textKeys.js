// Stored in derived columns: a change to either key needs a migration that computes them again.

// Letters that Unicode does not decompose into a base letter and an accent, and typographic quotation marks.
const CHARACTER_REPLACEMENTS = {
  đ: "d",
  ð: "d",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join("")}]`, "g");
const MAX_SEARCH_TERM_COUNT = 50;
const PADDED_DIGIT_COUNT = 10;

/** Removes case, Latin accents, width variants and emoji variation selectors. Thai and kana marks stay. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, "")
    .replace(REPLACED_CHARACTER_PATTERN, (character) => CHARACTER_REPLACEMENTS[character])
    .normalize("NFC");
}

export function splitSearchTerms(searchText) {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
}

/**
 * Returns a key whose binary order is the alphabetical order of `name`, because SQLite on a phone has no Unicode
 * collation. Numbers sort by value. As in a Thai dictionary, a leading vowel follows its consonant and tones are ignored.
 */
export function createSortKey(name) {
  return normalizeSearchText(name)
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, "0"))
    .replace(/\u0e4d\u0e32/g, "\u0e33")
    .replace(/[\u0e47-\u0e4c]/g, "")
    .replace(/([\u0e40-\u0e44])([\u0e01-\u0e2e])/g, "$2$1");
}
