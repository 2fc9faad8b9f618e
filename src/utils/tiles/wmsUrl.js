import { TILE_SIZE_PX } from "./tileGrid";

const MERCATOR_HALF_EXTENT_M = 20_037_508.342789244;
const DISPLAYABLE_FORMAT_PATTERN = /^image\/(png|jpeg|webp|vnd\.jpeg-png)/i;

// Every request sets these itself. Any other parameter of the address, such as an API key or MapServer's `map`, is kept.
const REQUEST_PARAMETER_NAMES =
  /^(service|request|version|acceptversions|layers|styles|format|transparent|exceptions|srs|crs|bbox|width|height)$/i;

/** The address is split as text: URLSearchParams would encode the parameters again, which breaks signed keys. */
function splitAddress(url) {
  const [, baseUrl, query] = url.match(/^([^?#]*)\??([^#]*)/);
  return { baseUrl, parameters: query.split(/&(?:amp;)?/).filter(Boolean) };
}

/** Returns the decoded value of the parameter `name`, written in any letter case, or undefined. */
export function readWmsParameter(url, name) {
  const parameter = splitAddress(url).parameters.find((text) => text.toLowerCase().startsWith(`${name}=`));
  return new URLSearchParams(parameter).values().next().value;
}

function buildRequestUrl(url, requestParameters) {
  const { baseUrl, parameters } = splitAddress(url);
  const retainedParameters = parameters.filter((text) => !REQUEST_PARAMETER_NAMES.test(text.split("=")[0]));
  const encodedParameters = Object.entries({ SERVICE: "WMS", ...requestParameters }).map(
    ([name, value]) => `${name}=${encodeURIComponent(value).replace(/%2C|%3A|%2F/g, decodeURIComponent)}`,
  );
  return `${baseUrl}?${[...retainedParameters, ...encodedParameters].join("&")}`;
}

function readVersion(url) {
  return readWmsParameter(url, "version")?.startsWith("1.1") ? "1.1.1" : "1.3.0";
}

function computeMercatorBounds({ z, x, y }) {
  const convertToMeters = (gridLine) => ((2 * gridLine) / 2 ** z - 1) * MERCATOR_HALF_EXTENT_M;
  return [convertToMeters(x), -convertToMeters(y + 1), convertToMeters(x + 1), -convertToMeters(y)];
}

export function buildCapabilitiesUrl(url) {
  return buildRequestUrl(url, { REQUEST: "GetCapabilities", VERSION: readVersion(url) });
}

export function buildGetMapUrl(url, wmsLayer, tile) {
  const version = readVersion(url);
  const format = readWmsParameter(url, "format") ?? "";
  // A style belongs to the layer that the address was copied for.
  const styles = readWmsParameter(url, "layers") === wmsLayer ? readWmsParameter(url, "styles") : "";
  return buildRequestUrl(url, {
    REQUEST: "GetMap",
    VERSION: version,
    LAYERS: wmsLayer,
    STYLES: styles ?? "",
    FORMAT: DISPLAYABLE_FORMAT_PATTERN.test(format) ? format : "image/png",
    TRANSPARENT: "TRUE",
    [version === "1.3.0" ? "CRS" : "SRS"]: "EPSG:3857",
    BBOX: computeMercatorBounds(tile).join(","),
    WIDTH: TILE_SIZE_PX,
    HEIGHT: TILE_SIZE_PX,
  });
}
