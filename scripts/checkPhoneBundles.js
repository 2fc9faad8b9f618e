// Reads the source maps of `expo export --source-maps` in dist/, fails if a bundle holds development code, and prints sizes.
const fs = require("node:fs");
const path = require("node:path");

const EXPORT_DIRECTORY = path.join(__dirname, "..", "dist");
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|node_modules\/(leaflet|react-native-web|better-sqlite3)\//;

function formatFileSizes(relativePaths) {
  const byteCount = relativePaths.reduce((sum, file) => sum + fs.statSync(path.join(EXPORT_DIRECTORY, file)).size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function readExportedJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath), "utf8"));
}

for (const platform of ["android", "ios"]) {
  const { bundle, assets } = readExportedJson("metadata.json").fileMetadata[platform];
  const { sources, sourcesContent } = readExportedJson(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/platform\/map\/MapSurface\.js$/.test(source))) {
    throw new Error(
      `${platform} source map does not list src/platform/map/MapSurface.js, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains development code: ${developmentSources.join(", ")}`);
  }
  const styleSheet = sourcesContent[sources.findIndex((source) => source.endsWith(`.cache/${platform}.js`))];
  if (!styleSheet?.includes("rounded-panel")) {
    throw new Error(`${platform} bundle lacks NativeWind's compiled styles`);
  }
  const assetSize = formatFileSizes(assets.map((asset) => asset.path));
  console.log(`${platform}: no development code; bytecode ${formatFileSizes([bundle])}, assets ${assetSize}`);
}
