import { DOMParser } from "@xmldom/xmldom";
import { noop } from "es-toolkit";

const KNOWN_MARKUP_PATTERN =
  /<\/?(?:a|b|br|div|em|font|h\d|html|i|img|li|p|span|strong|table|td|tr|u)(?:[\s/][^<>]*)?>|&#?\w+;/i;
const HIDDEN_PATTERN = /<(head|script|style)\b[^]*?(?:<\/\1\s*>|$)|<!--[^]*?(?:-->|$)/gi;
const LINE_BREAK_PATTERN = /<br(?:[\s/][^<>]*)?>|<\/(?:div|h\d|li|p|tr)\s*>/gi;
const CELL_BOUNDARY_PATTERN = /<\/t[dh]\s*>\s*<t[dh](?:\s[^<>]*)?>/gi;
const TAG_PATTERN = /<[/!?]?[a-z][^<>]*>/gi;
// A line break between two tags is layout, and one within text is the author's.
const TAG_GAP_PATTERN = />\s+</g;

function decodeEntities(text) {
  const parser = new DOMParser({ locator: false, onError: noop });
  return parser.parseFromString(`<p>${text.replaceAll("<", "&lt;")}</p>`, "text/html").documentElement.textContent;
}

/**
 * Returns a KML description as plain text, with a line for each paragraph and table row. Tags are stripped by pattern
 * because descriptions are rarely well-formed. Text without HTML, such as "pH < 6", is returned as it is.
 */
export function convertHtmlToText(html) {
  if (!KNOWN_MARKUP_PATTERN.test(html)) {
    return html;
  }
  const text = html
    .replace(HIDDEN_PATTERN, "")
    .replace(CELL_BOUNDARY_PATTERN, ": ")
    .replace(TAG_GAP_PATTERN, (gap) => (gap.includes("\n") ? "><" : gap))
    .replace(LINE_BREAK_PATTERN, "\n")
    .replace(TAG_PATTERN, "");
  return (text.includes("&") ? decodeEntities(text) : text).trim();
}
