import { AppError } from "../AppError";
import { buildCapabilitiesUrl, buildGetMapUrl, readWmsParameter } from "./wmsUrl";
import { buildXyzUrl, listMissingPlaceholders } from "./xyzUrl";

const MAX_URL_LENGTH = 2000;
const SAMPLE_TILE = { z: 0, x: 0, y: 0 };

/** Returns the address of one tile of a layer or a source of either kind. */
export function buildTileUrl({ kind, url, wmsLayer }, tile) {
  return kind === "wms" ? buildGetMapUrl(url, wmsLayer, tile) : buildXyzUrl(url, tile);
}

/** Returns "xyz" or "wms" when the address shows its kind, and otherwise null. */
export function detectLayerKind(url) {
  if (listMissingPlaceholders(url).length === 0) {
    return "xyz";
  }
  return /wms/i.test(url) || readWmsParameter(url, "request") ? "wms" : null;
}

/** Returns the server's name, without a subdomain placeholder, or "" when the address has none. */
export function readHostName(url) {
  return url.match(/^\w+:\/\/(?:[^/?#]*\}\.)?([^/?#:]*)/)?.[1] ?? "";
}

/** Removes what copying tends to add: surrounding spaces and quotes, line breaks and a fragment. */
export function normalizeLayerUrl(text) {
  return text
    .trim()
    .replace(/^["'<]|["'>]$|[\r\n\t]/g, "")
    .replace(/#.*/, "")
    .replace(/^https:/i, "https:");
}

function isValidAuthority(authority) {
  const [, host, port = 443] = authority.match(/^(.*?)(?::(\d+))?$/);
  const isHostName = host.split(".").every((label) => /^[\w\u00a1-\uffff-]+$/.test(label));
  return (isHostName || /^\[[\da-f:]+\]$/i.test(host)) && port <= 65_535;
}

function findUrlProblem({ kind, url }) {
  if (url === "") {
    return { code: "layer_url_required" };
  }
  if (url.length > MAX_URL_LENGTH) {
    return { code: "text_too_long", details: { maxLength: MAX_URL_LENGTH } };
  }
  if (!url.startsWith("https://")) {
    return { code: "layer_url_not_https" };
  }
  if (/\s/.test(url)) {
    return { code: "layer_url_has_space" };
  }
  const missingPlaceholders = listMissingPlaceholders(url);
  if (kind === "xyz" && missingPlaceholders.length > 0) {
    return { code: "layer_url_missing_placeholder", details: { placeholders: missingPlaceholders.join(" ") } };
  }
  if (kind === "wms" && missingPlaceholders.length === 0) {
    return { code: "layer_url_not_wms" };
  }
  const requestUrl = kind === "wms" ? buildCapabilitiesUrl(url) : buildXyzUrl(url, SAMPLE_TILE);
  const [placeholder] = requestUrl.match(/\{[^{}/]*\}?|\}|%7B\w+%7D/i) ?? [];
  if (placeholder) {
    return { code: "layer_url_unknown_placeholder", details: { placeholder } };
  }
  const [authority] = requestUrl.slice("https://".length).split(/[/?#]/);
  if (authority.includes("@")) {
    return { code: "layer_url_has_credentials" };
  }
  return isValidAuthority(authority) ? null : { code: "layer_url_invalid_host" };
}

/** Returns an AppError that names the wrong part of a normalized `url`, or null when it is valid for `kind`. */
export function validateLayerUrl(layer) {
  const problem = findUrlProblem(layer);
  // The address stays out of the message, because it may hold an API key.
  return problem && new AppError(problem.code, `url is not valid for kind ${layer.kind}: ${problem.code}`, problem);
}
