/** `premiumFeature` names the feature that a format asks for, and `showsMap` marks those that hold a map picture. */
export const EXPORT_FORMATS = {
  pdf: { extension: "pdf", mimeType: "application/pdf", premiumFeature: "pdfExport", showsMap: true },
  png: { extension: "png", mimeType: "image/png", showsMap: true },
  csv: { extension: "csv", mimeType: "text/csv" },
  kml: { extension: "kml", mimeType: "application/vnd.google-earth.kml+xml" },
  gpx: { extension: "gpx", mimeType: "application/gpx+xml" },
  geojson: { extension: "geojson", mimeType: "application/geo+json" },
  shapefile: { extension: "zip", mimeType: "application/zip", premiumFeature: "shapefileExport" },
  dxf: { extension: "dxf", mimeType: "image/vnd.dxf", premiumFeature: "dxfExport" },
};
