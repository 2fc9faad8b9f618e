// Serves the exported preview in dev/dist to Playwright, on the loopback port given as the first argument.
const http = require("node:http");
const path = require("node:path");
const serveStatic = require("serve-static");
const { handleTileRequest } = require("./tileDirectory");

const handleFileRequest = serveStatic(path.join(__dirname, "..", "dist"), { dotfiles: "allow" });

http
  .createServer((request, response) =>
    handleTileRequest(request, response, () =>
      handleFileRequest(request, response, () => response.writeHead(404).end()),
    ),
  )
  .listen(Number(process.argv[2]), "127.0.0.1");
