import { parseLatLng } from "./parseLatLng";
import { findLink, parseMapLink } from "./parseMapLink";

const MAX_TEXT_LENGTH = 4000;

/**
 * Reads a pasted latitude and longitude, `geo:` URI or map link. Returns a point, or null when `text` is not a valid
 * coordinate or could mean more than one.
 */
export function parseCoordinate(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const link = findLink(text);
  return link ? parseMapLink(link) : parseLatLng(text);
}
