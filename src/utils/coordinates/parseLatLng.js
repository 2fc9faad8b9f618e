// Finds every way in which the text can be cut into two valid angles, and accepts it only when all of them agree.
import { uniqBy } from "es-toolkit";
import { normalizeAngleText, parseUnsignedAngle } from "./angleText";

const MAX_TEXT_LENGTH = 120;
// A label is shortened to the letter of its axis: Y for latitude and X for longitude.
const AXIS_LABELS = [
  [/\b(LATITUDE|LAT)\b\.? ?[:=]? ?/g, "Y"],
  [/\b(LONGITUDE|LONG|LNG|LON)\b\.? ?[:=]? ?/g, "X"],
];
// Hemispheres in Chinese, Japanese, Korean and Indonesian. "O" is left out: it is east in German and west in Spanish.
const HEMISPHERE_WORDS = [
  [/北[緯纬]|북위|(?<![A-Z])(?:LU|NORTH)\b/g, "N"],
  [/南[緯纬]|남위|(?<![A-Z])(?:LS|SOUTH)\b/g, "S"],
  [/東[経經]|东经|동경|(?<![A-Z])(?:BT|EAST)\b/g, "E"],
  [/西[経經经]|서경|(?<![A-Z])(?:BB|WEST)\b/g, "W"],
];
// Vietnamese writes B (bắc) and Đ (đông). Only this pair is read, because its N (nam) is south.
const VIETNAMESE_HEMISPHERES = [/^([^A-Z]+)B([^A-Z]+)Đ$/, "$1N$2E"];
const COMPONENT_PATTERN = /^([XY]?)([NSEW]?) ?([+-]?)(\d[^A-Z]*?) ?([NSEW]?)$/;
const HEMISPHERE_AXES = { N: "Y", S: "Y", E: "X", W: "X" };

/** Returns `{ valueDeg, axis, notation }` of one half of the text, or null. `axis` is "Y", "X" or "" when unstated. */
function parseComponent(text) {
  const match = COMPONENT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, label, prefix, sign, angleText, suffix] = match;
  const hemisphere = prefix + suffix;
  const axis = HEMISPHERE_AXES[hemisphere] ?? label;
  const magnitudeDeg = parseUnsignedAngle(angleText.replace(/(\d),(\d)/, "$1.$2"));
  const isContradictory = hemisphere.length > 1 || (hemisphere && sign) || (label && label !== axis);
  // Numbers with only spaces between them are minutes and seconds only beside a hemisphere letter.
  const isUnmarkedSexagesimal = !hemisphere && /^[\d.,]+ \d/.test(angleText);
  if (magnitudeDeg === null || isContradictory || isUnmarkedSexagesimal) {
    return null;
  }
  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return {
    valueDeg: isNegative ? 0 - magnitudeDeg : magnitudeDeg,
    axis,
    notation: { hasPrefix: prefix !== "", hasSuffix: suffix !== "", decimalSeparator: /[.,]/.exec(angleText)?.[0] },
  };
}

function areNotationsConsistent(first, second) {
  const separators = [first.decimalSeparator, second.decimalSeparator];
  const mixesSeparators = separators.includes(".") && separators.includes(",");
  return first.hasPrefix === second.hasPrefix && first.hasSuffix === second.hasSuffix && !mixesSeparators;
}

function combineComponents(first, second) {
  if (!first || !second || !areNotationsConsistent(first.notation, second.notation)) {
    return null;
  }
  const axes = first.axis + second.axis;
  if (axes === "XY") {
    return { lat: second.valueDeg, lng: first.valueDeg };
  }
  return axes === "" || axes === "YX" ? { lat: first.valueDeg, lng: second.valueDeg } : null;
}

/** Lists the `[first, second]` texts on either side of each separator and of each hemisphere letter's edges. */
function listSplits(text) {
  const splits = [];
  for (let index = 1; index < text.length; index++) {
    if (/[,;/ 、]/.test(text[index])) {
      splits.push([text.slice(0, index), text.slice(index + 1)]);
    } else if (/[NSEW]/.test(text[index - 1] + text[index])) {
      splits.push([text.slice(0, index), text.slice(index)]);
    }
  }
  return splits;
}

/** Returns the point of a pair of angles, or null when the text has no valid reading or more than one. */
export function parseLatLng(text) {
  const unbracketedText = normalizeAngleText(text)
    .replace(/[.,;。]$/, "")
    .replace(/^\((.*)\)$/, "$1");
  // Some countries' surveys call the northing X, so a typed X or Y is not taken for an axis.
  if (unbracketedText.length > MAX_TEXT_LENGTH || /[XY]/.test(unbracketedText)) {
    return null;
  }
  // "47,5" and "47° 30" also read as a single angle.
  if (parseComponent(unbracketedText)) {
    return null;
  }
  const labelledText = [...AXIS_LABELS, ...HEMISPHERE_WORDS, VIETNAMESE_HEMISPHERES].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    unbracketedText,
  );
  const readings = listSplits(labelledText)
    .map(([first, second]) => combineComponents(parseComponent(first), parseComponent(second)))
    .filter(Boolean);
  const [point, ...otherPoints] = uniqBy(readings, ({ lat, lng }) => `${lat},${lng}`);
  const isValid = point && otherPoints.length === 0 && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  return isValid ? point : null;
}
