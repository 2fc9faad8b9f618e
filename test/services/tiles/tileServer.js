import { once } from "node:events";
import { createServer } from "node:http";
import { TILE_BYTES } from "../../support/tiles";

const TEST_ORIGIN = "https://imagery.example.test";

export function sendTile(response) {
  response.writeHead(200, { "Content-Type": "image/png", "Content-Length": TILE_BYTES.length }).end(TILE_BYTES);
}

/**
 * Starts a tile server on loopback. `respond(response, { tileKey, attempt })` answers each request, where `tileKey` is
 * "z/x/y" and `attempt` counts the requests for that tile from 1. `fetch` maps the test host, and no other, to it.
 */
export async function startTileServer() {
  const tileServer = { requests: [], maxOpenRequestCount: 0, respond: sendTile };
  let openRequestCount = 0;

  const server = createServer((request, response) => {
    const tileKey = request.url.slice(1).replace(".jpg", "");
    tileServer.requests.push({ tileKey, timeMs: Date.now(), userAgent: request.headers["user-agent"] });
    openRequestCount += 1;
    tileServer.maxOpenRequestCount = Math.max(tileServer.maxOpenRequestCount, openRequestCount);
    response.on("close", () => (openRequestCount -= 1));
    const attempt = tileServer.requests.filter((recorded) => recorded.tileKey === tileKey).length;
    tileServer.respond(response, { tileKey, attempt });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(tileServer, {
    fetch(url, options) {
      const { origin, pathname } = new URL(url);
      if (origin !== TEST_ORIGIN) {
        throw new Error(`origin must be ${TEST_ORIGIN}, received ${origin}`);
      }
      return fetch(`http://127.0.0.1:${server.address().port}${pathname}`, options);
    },
    close() {
      server.closeAllConnections();
      return once(server.close(), "close");
    },
  });
}
