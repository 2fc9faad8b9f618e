// A DXF file is a sequence of groups, each a numeric code on one line and its value on the next.

const LINE_BREAK = "\r\n";
const MAX_VALUE_LENGTH = 250;
const MTEXT_ESCAPES = { "\\": "\\\\", "{": "\\{", "}": "\\}", "^": "^ " };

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

function encodeCharacter(character) {
  const formatCodeUnit = (unit) => `\\U+${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}`;
  return MTEXT_ESCAPES[character] ?? character.replace(/[^ -~]/g, formatCodeUnit);
}

/**
 * Returns the groups of an MTEXT's content, in ASCII. AutoCAD, ezdxf and GDAL all decode `\U+XXXX` there, whereas GDAL
 * leaves it undecoded in a TEXT and misreads UTF-8.
 */
export function listTextGroups(text) {
  const characters = [...text.replace(/\p{Cc}+/gu, " ")];
  // "%%d" is a control code, which an empty formatting group between the percent signs breaks up.
  const codes = characters.map((character, index) =>
    character === "%" && characters[index + 1] === "%" ? "%{}" : encodeCharacter(character),
  );
  const values = [""];
  for (const code of codes) {
    if (values.at(-1).length + code.length > MAX_VALUE_LENGTH) {
      values.push("");
    }
    values[values.length - 1] += code;
  }
  return values.flatMap((value, index) => [index === values.length - 1 ? 1 : 3, value]);
}
