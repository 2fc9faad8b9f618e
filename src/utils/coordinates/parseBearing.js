import { normalizeAngleText, parseUnsignedAngle } from "./angleText";

const CARDINAL_BEARINGS_DEG = { N: 0, E: 90, S: 180, W: 270 };
const QUADRANT_PATTERN = /^([NS])\.? ?(\d[^A-Z]*?) ?([EW])\.?$/;

function normalizeBearingText(text) {
  return normalizeAngleText(text)
    .replace(/\b(?:DUE )?(NORTH|SOUTH|EAST|WEST|[NSEW])\b/g, (_match, direction) => direction[0])
    .replace(/ ?DEG(?:REES?)?\b\.?/, "°")
    .replace(/ ?MIN(?:UTES?)?\b\.?/, "'")
    .replace(/ ?SEC(?:ONDS?)?\b\.?/, '"')
    .replace(/(\d),(\d)/, "$1.$2")
    .replace(/(\d)-(?=\d)/g, "$1 ");
}

/**
 * Reads an azimuth ("135.5", "135°30′") or a quadrant bearing ("S 44°30′ E", "S44-30-00E", "due east").
 * Returns degrees clockwise from north in [0, 360), or null.
 */
export function parseBearing(text) {
  const bearingText = normalizeBearingText(text);
  if (bearingText in CARDINAL_BEARINGS_DEG) {
    return CARDINAL_BEARINGS_DEG[bearingText];
  }
  const [, meridian, angleText = bearingText, side] = QUADRANT_PATTERN.exec(bearingText) ?? [];
  const angleDeg = parseUnsignedAngle(angleText);
  if (angleDeg === null || angleDeg > (meridian ? 90 : 360)) {
    return null;
  }
  if (!meridian) {
    return angleDeg % 360;
  }
  const isClockwise = (meridian === "N") === (side === "E");
  return (CARDINAL_BEARINGS_DEG[meridian] + (isClockwise ? angleDeg : 360 - angleDeg)) % 360;
}
