// The gazetteer stores these keys, so a change here needs `npm run build:gazetteer`. That script loads this module in
// plain Node, which requires the import's extension.
import { normalizeSearchText } from "./textKeys.js";

const APOSTROPHE_PATTERN = /['`ʻʼʿ]/g;
// White space, and ASCII, general and CJK punctuation.
const SEPARATOR_PATTERN = /[\s\0-/:-@[-`{-~\u2000-\u206f、。・]+/;

/** Returns the words of `text` without case, accents or punctuation. */
export function splitPlaceWords(text) {
  return normalizeSearchText(text).replace(APOSTROPHE_PATTERN, "").split(SEPARATOR_PATTERN).filter(Boolean);
}

/** The key has no spaces, so that "Ha Noi" finds Hanoi. */
export function createPlaceKey(name) {
  return splitPlaceWords(name).join("");
}
