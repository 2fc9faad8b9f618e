/** Everything that Premium unlocks. Whatever is not listed here is free. */
export const PREMIUM_FEATURES = ["pdfExport", "shapefileExport", "dxfExport", "offlineMaps", "customLayers", "noAds"];

export function isFeatureLocked(feature, entitlement) {
  return !entitlement.premium && PREMIUM_FEATURES.includes(feature);
}
