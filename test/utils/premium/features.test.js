import { isFeatureLocked, PREMIUM_FEATURES } from "../../../src/utils/premium/features";

test("Premium gates the three exports, offline maps, custom layers and ads, and nothing else", () => {
  const features = [...PREMIUM_FEATURES, "kmlExport", undefined];

  expect(features.filter((feature) => isFeatureLocked(feature, { premium: false }))).toEqual([
    "pdfExport",
    "shapefileExport",
    "dxfExport",
    "offlineMaps",
    "customLayers",
    "noAds",
  ]);
  expect(features.filter((feature) => isFeatureLocked(feature, { premium: true }))).toEqual([]);
});
