// Reads angles as people type and paste them. Shared by coordinates and bearings.

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)?$`,
);

// Bidirectional marks and zero-width spaces, which arrive with text copied from web pages.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` in capitals with single spaces, ASCII digits and minus, and only °, ' and " as angle marks. */
export function normalizeAngleText(text) {
  // The marks are replaced first, because NFKC turns º into o, and ˚ and ´ into a space with a combining mark.
  return text
    .replace(/[º˚*度도]/g, "°")
    .replace(/[´`‘’ʹʼ′分분]/g, "'")
    .replace(/''|[“”„ʺ″秒초]/g, '"')
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[−‐‒–—]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toUpperCase();
}

/**
 * Reads an unsigned angle in degrees, degrees and minutes, or degrees, minutes and seconds from normalized text with
 * decimal points. Returns null unless minutes and seconds are below 60 and only the last number has a fraction.
 */
export function parseUnsignedAngle(text) {
  const numbers = ANGLE_PATTERN.exec(text)?.slice(1).filter(Boolean);
  if (!numbers || numbers.slice(0, -1).some((number) => number.includes("."))) {
    return null;
  }
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}
