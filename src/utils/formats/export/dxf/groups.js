// A DXF file is a sequence of groups, each a numeric code on one line and its value on the next.

const LINE_BREAK = "\r\n";

/** `groups` is a flat list in which codes and values alternate. */
export function formatGroups(...groups) {
  return groups.join(LINE_BREAK) + LINE_BREAK;
}

export function formatSection(name, content) {
  return formatGroups(0, "SECTION", 2, name) + content + formatGroups(0, "ENDSEC");
}

export function formatMeters(valueM) {
  return valueM.toFixed(6);
}

/**
 * Encodes `text` in ASCII. A line break would end the value, and a caret, a backslash or two percent signs would start
 * a control code. Other characters become `\U+XXXX`, which readers decode whatever their code page.
 */
export function encodeText(text) {
  return text
    .replace(/\p{Cc}+/gu, " ")
    .replace(/%{2,}/g, (percentSigns) => "%%%".repeat(percentSigns.length))
    .replaceAll("^", "^ ")
    .replace(/[^ -[\]-~]/g, (unit) => `\\U+${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}`);
}
