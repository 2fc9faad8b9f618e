const { createMetroConfig } = require("../scripts/createMetroConfig");
const { handleTileRequest } = require("./server/tileDirectory");

const config = createMetroConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

const { enhanceMiddleware } = config.server;
config.server.enhanceMiddleware = (metroMiddleware, server) => {
  const middleware = enhanceMiddleware(metroMiddleware, server);
  return (request, response, next) => handleTileRequest(request, response, () => middleware(request, response, next));
};

module.exports = config;
