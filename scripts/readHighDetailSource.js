const DEFAULT_MAX_ZOOM = 19;

/** Returns the high-detail imagery source that the environment describes, or undefined when it names none. */
function readHighDetailSource(environment) {
  const urlTemplate = environment.HIGH_DETAIL_URL_TEMPLATE?.trim();
  if (!urlTemplate) {
    return undefined;
  }
  const hasPlaceholders = [/\{z\}/, /\{x\}/, /\{-?y\}/].every((pattern) => pattern.test(urlTemplate));
  if (!urlTemplate.startsWith("https://") || !hasPlaceholders) {
    throw new Error("HIGH_DETAIL_URL_TEMPLATE must start with https:// and contain {z}, {x} and {y} or {-y}");
  }
  const attribution = environment.HIGH_DETAIL_ATTRIBUTION?.trim();
  if (!attribution) {
    throw new Error("HIGH_DETAIL_ATTRIBUTION must be set together with HIGH_DETAIL_URL_TEMPLATE");
  }
  const maxZoom = Number(environment.HIGH_DETAIL_MAX_ZOOM || DEFAULT_MAX_ZOOM);
  if (!Number.isInteger(maxZoom) || maxZoom < 10 || maxZoom > 21) {
    throw new Error(
      `HIGH_DETAIL_MAX_ZOOM must be an integer from 10 to 21, received ${environment.HIGH_DETAIL_MAX_ZOOM}`,
    );
  }
  const allowsDownloads = environment.HIGH_DETAIL_ALLOWS_DOWNLOADS || "false";
  if (!["true", "false"].includes(allowsDownloads)) {
    throw new Error(`HIGH_DETAIL_ALLOWS_DOWNLOADS must be true or false, received ${allowsDownloads}`);
  }
  return { urlTemplate, attribution, maxZoom, allowsDownloads: allowsDownloads === "true" };
}

module.exports = { readHighDetailSource };
