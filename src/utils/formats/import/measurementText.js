import { MAX_MEASUREMENT_NAME_LENGTH, MAX_NOTE_LENGTH } from "../../schemas/librarySchemas";

const ELLIPSIS = "…";
// SQLite ends a text at NUL, and XML cannot hold the other control characters.
const CONTROL_CHARACTER_PATTERN = /[^\t\n\r -\uFFFF]/g;

export function cleanText(text) {
  return text.replace(CONTROL_CHARACTER_PATTERN, "").trim();
}

/** Cuts `text` to `maxLength` UTF-16 units, including an ellipsis, and never inside a surrogate pair. */
export function shortenText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  return (
    text
      .slice(0, maxLength - ELLIPSIS.length)
      .replace(/[\uD800-\uDBFF]$/, "")
      .trimEnd() + ELLIPSIS
  );
}

/** Returns `{ name, note, isTextShortened }` within the library's limits. `number` tells plots of one name apart. */
export function createMeasurementText({ name, description, number }) {
  const suffix = name && number ? ` (${number})` : "";
  const shortName = shortenText(name, MAX_MEASUREMENT_NAME_LENGTH - suffix.length);
  const noteParts = shortName === name ? [description] : [name, description];
  // Cut before joining, because each part of a multi-part feature would otherwise copy megabytes of text.
  const fullNote = noteParts
    .filter(Boolean)
    .map((text) => text.slice(0, MAX_NOTE_LENGTH + 1))
    .join("\n\n");
  const note = shortenText(fullNote, MAX_NOTE_LENGTH);
  return { name: shortName + suffix, note, isTextShortened: shortName !== name || note !== fullNote };
}
