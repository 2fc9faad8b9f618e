const fs = require("node:fs");
const path = require("node:path");

const TILE_PATH_PATTERN = /^\/tiles\/(\d+\/\d+\/\d+\.jpg)$/;

function readZoomRange(directory) {
  const zooms = fs.readdirSync(directory).map(Number).filter(Number.isInteger);
  return { minZoom: Math.min(...zooms), maxZoom: Math.max(...zooms) };
}

/** Connect middleware that serves the `{z}/{x}/{y}.jpg` files in the directory that PREVIEW_TILE_DIRECTORY names. */
function handleTileRequest(request, response, next) {
  const { PREVIEW_TILE_DIRECTORY, INIT_CWD = "." } = process.env;
  // npm runs a workspace's script in that workspace; INIT_CWD is where the developer typed the command.
  const directory = PREVIEW_TILE_DIRECTORY ? path.resolve(INIT_CWD, PREVIEW_TILE_DIRECTORY) : null;

  if (request.url === "/tiles/zoom-range") {
    response.end(JSON.stringify(directory && readZoomRange(directory)));
    return;
  }
  const tilePath = request.url.match(TILE_PATH_PATTERN)?.[1];
  if (!tilePath || !directory) {
    next();
    return;
  }
  fs.readFile(path.join(directory, tilePath), (error, bytes) => {
    response.writeHead(error ? 404 : 200, { "Content-Type": "image/jpeg" }).end(bytes);
  });
}

module.exports = { handleTileRequest };
