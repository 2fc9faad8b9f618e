import { attempt } from "es-toolkit";
import { parseLatLng } from "./parseLatLng";

const LINK_PATTERN = /\b(?:https?:\/\/|geo:|(?:www|maps)\.)\S+/i;
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

// Parameters that hold a marker or a destination, as coordinates or as an address.
const MARKER_PARAMETERS = ["q", "query", "coordinate", "destination", "daddr"];
// Parameters that hold the center of the view.
const CENTER_PARAMETERS = ["ll", "center", "cp"];
// These services write the longitude first, or shift coordinates into GCJ-02 or BD-09, hundreds of metres from WGS84.
const UNSUPPORTED_HOST_PATTERN = /^(?:\w+:\/\/)?(?:[\w-]+\.)*(?:yandex|2gis|amap|baidu|qq)\./i;

const PIN_PATTERN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, "g");
const CENTER_PATTERNS = [
  new RegExp(`/@${DEGREES},${DEGREES}(?:[,/?]|$)`),
  new RegExp(String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}(?:[&/]|$)`),
];

/** Decodes a URL component, in which "+" is a space. Malformed escapes give an empty string. */
function decodeComponent(text = "") {
  const [, decodedText] = attempt(() => decodeURIComponent(text.replaceAll("+", " ")));
  return decodedText ?? "";
}

function readParameter(link, name) {
  return decodeComponent(new RegExp(`[?&#]${name}=([^&#]*)`).exec(link)?.[1]);
}

/** Reads a value such as "loc:1.5,2.5", "1.5~2.5" or "1.5,2.5(Label)". In a link, a comma is never a decimal comma. */
function parseValue(text) {
  const angleText = text.replace(/^loc:|\(.*\)$/g, "").replace(/[,~]/g, ";");
  return parseLatLng(angleText);
}

function parseMatch(match) {
  return match ? parseValue(`${match[1]},${match[2]}`) : null;
}

function parseGeoUri(link) {
  if (/;crs=(?!wgs84)/i.test(link)) {
    return null;
  }
  const query = readParameter(link, "q");
  const point = parseMatch(new RegExp(`^geo:${DEGREES},${DEGREES}(?:[,;?]|$)`, "i").exec(link));
  // Android writes geo:0,0?q=… when the position is in the query.
  const isUnset = query !== "" && point?.lat === 0 && point?.lng === 0;
  return parseValue(query) ?? (isUnset ? null : point);
}

function parseWebLink(link) {
  const candidates = [
    // A Google Maps link lists the places visited before; the last one is its pin.
    parseMatch([...link.matchAll(PIN_PATTERN)].at(-1)),
    parseValue(`${readParameter(link, "mlat")},${readParameter(link, "mlon")}`),
    ...MARKER_PARAMETERS.map((name) => parseValue(readParameter(link, name))),
    parseValue(decodeComponent(/\/maps\/(?:place|search)\/([^/?]+)/.exec(link)?.[1])),
    ...CENTER_PARAMETERS.map((name) => parseValue(readParameter(link, name))),
    ...CENTER_PATTERNS.map((pattern) => parseMatch(pattern.exec(link))),
  ];
  return candidates.find(Boolean) ?? null;
}

/** Returns the first web link or `geo:` URI in `text`, or undefined. */
export function findLink(text) {
  return LINK_PATTERN.exec(text)?.[0];
}

/** Returns the marker of a map link, or else the center of its view, or null. The link is never requested. */
export function parseMapLink(link) {
  if (UNSUPPORTED_HOST_PATTERN.test(link)) {
    return null;
  }
  return /^geo:/i.test(link) ? parseGeoUri(link) : parseWebLink(link);
}
