import { escape } from "es-toolkit";

const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** Escapes `text` for XML or HTML content and attribute values, and drops the characters that XML 1.0 forbids. */
export function escapeMarkup(text) {
  return escape(text.replace(INVALID_XML_CHARACTER_PATTERN, ""));
}

/** Returns an element that holds `text`, or nothing when `text` is empty. */
export function createTextElement(tagName, text) {
  return text ? `<${tagName}>${escapeMarkup(text)}</${tagName}>` : "";
}
