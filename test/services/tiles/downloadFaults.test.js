import { RESERVED_FREE_BYTES } from "../../../src/utils/tiles/regionEstimate";
import { listRegionTiles } from "../../../src/utils/tiles/regionTiles";
import {
  createRegionInput,
  downloadTestRegion,
  IMAGERY_SOURCE_ID,
  listTileFilePaths,
  TILE_BYTES,
  waitForDownload,
  waitUntil,
} from "../../support/tiles";
import { startTileServices } from "./startTileServices";
import { sendTile, startTileServer } from "./tileServer";

const TILE_KEYS = listRegionTiles(createRegionInput()).map(({ z, x, y }) => `${z}/${x}/${y}`);
const FAULTY_TILE_KEY = TILE_KEYS[2];

const FAULTS = {
  "status 429": { code: "tile_server_busy", respond: (response) => response.writeHead(429).end() },
  "status 500": { code: "tile_server_error", respond: (response) => response.writeHead(500).end("<h1>Error</h1>") },
  "a hang before the headers": { code: "tile_unreachable", respond: () => {} },
  "a hang in the body": { code: "tile_unreachable", respond: (response) => response.write(TILE_BYTES.slice(0, 60)) },
  "a cut connection": {
    code: "tile_unreachable",
    respond(response) {
      response.writeHead(200, { "Content-Length": TILE_BYTES.length });
      response.write(TILE_BYTES.slice(0, 60), () => response.destroy());
    },
  },
};
const PERMANENT_FAULTS = {
  "status 403": { code: "tile_access_denied", respond: (response) => response.writeHead(403).end() },
  "XML with status 200": {
    code: "tile_not_image",
    respond: (response) => response.writeHead(200, { "Content-Type": "image/png" }).end("<ServiceExceptionReport/>"),
  },
  "half an image with status 200": {
    code: "tile_not_image",
    respond: (response) => response.end(TILE_BYTES.slice(0, 60)),
  },
};

let server;

beforeEach(async () => {
  server = await startTileServer();
});
afterEach(() => server.close());

function startServices(options) {
  return startTileServices({ respond: server.fetch, ...options });
}

function injectFault(respondWithFault, isFaulty = ({ tileKey }) => tileKey === FAULTY_TILE_KEY) {
  server.respond = (response, request) => (isFaulty(request) ? respondWithFault : sendTile)(response);
}

function listRequests(tileKey) {
  return server.requests.filter((request) => request.tileKey === tileKey);
}

/** Every file is the server's whole image, and the files are exactly the tiles that the database lists. */
async function expectIntactTiles({ platform, database, tiles }, tileCount) {
  const filePaths = listTileFilePaths(platform);
  const rows = await database.getAllAsync("SELECT path FROM tiles ORDER BY path");
  expect(filePaths).toEqual(rows.map(({ path }) => path));
  expect(filePaths).toHaveLength(tileCount);
  for (const path of filePaths) {
    expect(await platform.fileSystem.readBytes(tiles.storage.getUri(path))).toEqual(TILE_BYTES);
  }
}

test("downloads each tile once, four at a time, with an identifying User-Agent", async () => {
  const heldResponses = [];
  server.respond = (response) => heldResponses.push(response);
  const services = await startServices();

  const downloading = downloadTestRegion(services.offlineRegions);
  await waitUntil(() => heldResponses.length === 4);
  server.respond = sendTile;
  heldResponses.forEach(sendTile);

  expect(await downloading).toMatchObject({ status: "done", bytes: TILE_KEYS.length * TILE_BYTES.length });
  expect(server.requests.map(({ tileKey }) => tileKey).sort()).toEqual([...TILE_KEYS].sort());
  expect(server.maxOpenRequestCount).toBe(4);
  expect(server.requests[0].userAgent).toMatch(/^Hektami\/1\.0\.0 /);
  await expectIntactTiles(services, TILE_KEYS.length);
});

test("a tile with status 404 is one that the source does not have, so the region is done", async () => {
  injectFault((response) => response.writeHead(404).end("Not found"));
  const services = await startServices();

  const region = await downloadTestRegion(services.offlineRegions);

  expect(region).toMatchObject({ status: "done", storedTileCount: TILE_KEYS.length - 1 });
  await expectIntactTiles(services, TILE_KEYS.length - 1);
});

test("status 404 for every tile fails the region", async () => {
  server.respond = (response) => response.writeHead(404).end();
  const services = await startServices();

  expect(await downloadTestRegion(services.offlineRegions)).toMatchObject({
    status: "failed",
    errorCode: "region_no_imagery",
  });
});

test.each(Object.entries(FAULTS))("%s on the first attempt is retried", async (_title, { respond }) => {
  injectFault(respond, ({ tileKey, attempt }) => tileKey === FAULTY_TILE_KEY && attempt === 1);
  const services = await startServices({ timeoutMs: 500 });

  expect(await downloadTestRegion(services.offlineRegions)).toMatchObject({ status: "done" });
  await expectIntactTiles(services, TILE_KEYS.length);
});

test.each(Object.entries({ ...FAULTS, ...PERMANENT_FAULTS }))(
  "%s on every attempt fails the region and stores the other tiles",
  async (_title, { code, respond }) => {
    injectFault(respond);
    const services = await startServices({ timeoutMs: 500 });

    const region = await downloadTestRegion(services.offlineRegions);

    expect(region).toMatchObject({ status: "failed", errorCode: code, storedTileCount: TILE_KEYS.length - 1 });
    await expectIntactTiles(services, TILE_KEYS.length - 1);
  },
);

test("a retry fetches only the tile that failed", async () => {
  injectFault(FAULTS["status 500"].respond);
  const { offlineRegions } = await startServices();
  const { id } = await downloadTestRegion(offlineRegions);
  Object.assign(server, { respond: sendTile, requests: [] });

  await offlineRegions.retryDownload(id);

  expect(await waitForDownload(offlineRegions, id)).toMatchObject({ status: "done", errorCode: null });
  expect(server.requests.map(({ tileKey }) => tileKey)).toEqual([FAULTY_TILE_KEY]);
});

test("Retry-After delays the next attempt", async () => {
  injectFault(
    (response) => response.writeHead(429, { "Retry-After": "1" }).end(),
    ({ tileKey, attempt }) => tileKey === FAULTY_TILE_KEY && attempt === 1,
  );
  const { offlineRegions } = await startServices();

  expect(await downloadTestRegion(offlineRegions)).toMatchObject({ status: "done" });
  const [firstRequest, secondRequest] = listRequests(FAULTY_TILE_KEY);
  expect(secondRequest.timeMs - firstRequest.timeMs).toBeGreaterThanOrEqual(1000);
});

test("a Retry-After of an hour fails the region, and a retry within it sends nothing", async () => {
  server.respond = (response) => response.writeHead(429, { "Retry-After": "3600" }).end();
  const { offlineRegions } = await startServices();

  const { id } = await downloadTestRegion(offlineRegions);
  await offlineRegions.retryDownload(id);

  expect(await waitForDownload(offlineRegions, id)).toMatchObject({ status: "failed", errorCode: "tile_server_busy" });
  expect(server.requests.length).toBeLessThanOrEqual(4);
});

test("a server that fails every tile stops the download early", async () => {
  server.respond = PERMANENT_FAULTS["status 403"].respond;
  const { offlineRegions } = await startServices();

  const region = await downloadTestRegion(offlineRegions, { radiusKm: 5 });

  expect(region).toMatchObject({ status: "failed", errorCode: "tile_access_denied" });
  expect(server.requests.length).toBeLessThan(12);
});

test("a disk that fills in the middle of a tile fails the region and leaves no partial file", async () => {
  const services = await startServices();
  services.platform.fileSystem.setFreeBytes(5.5 * TILE_BYTES.length);

  const region = await downloadTestRegion(services.offlineRegions);

  expect(region).toMatchObject({ status: "failed", errorCode: "disk_full", storedTileCount: 5 });
  await expectIntactTiles(services, 5);
});

test("a download stops before it uses the reserved free space", async () => {
  const services = await startServices();
  services.platform.fileSystem.setFreeBytes(RESERVED_FREE_BYTES - 1);

  const region = await downloadTestRegion(services.offlineRegions, { radiusKm: 5 });

  expect(region).toMatchObject({ status: "failed", errorCode: "disk_full" });
});

test("a disk too full to record the failure still reports it", async () => {
  const services = await startServices();
  const sqlite = await services.platform.openDatabase("hektami.db");
  server.respond = (response) => {
    sqlite.runAsync = () => Promise.reject(new Error("database or disk is full"));
    sendTile(response);
  };

  const region = await downloadTestRegion(services.offlineRegions);

  expect(region).toMatchObject({ status: "failed", errorCode: "disk_full" });
  await expectIntactTiles(services, 0);
});

test("a restart mid-download resumes without fetching stored tiles again", async () => {
  const killedApp = await startServices();
  const { fileSystem, ...otherAdapters } = killedApp.platform;
  const restartedPlatform = { ...otherAdapters, fileSystem: { ...fileSystem } };
  const { writeBytes } = fileSystem;
  let writeCount = 0;
  // The kill comes in the middle of the sixth write: from then on, no file operation of this app returns.
  fileSystem.writeBytes = async (uri, bytes) => {
    if ((writeCount += 1) <= 5) {
      return writeBytes(uri, bytes);
    }
    await writeBytes(uri, bytes.slice(0, 60));
    return new Promise(() => {});
  };
  const regionId = await killedApp.offlineRegions.createRegion(createRegionInput());
  await waitUntil(async () => (await killedApp.offlineRegions.listRegions())[0].storedTileCount === 5);
  await waitUntil(() => writeCount === TILE_KEYS.length);
  const storedTileKeys = listTileFilePaths(killedApp.platform)
    .filter((path) => path.startsWith(IMAGERY_SOURCE_ID))
    .map((path) => path.replace(`${IMAGERY_SOURCE_ID}/`, ""));

  const services = await startServices({ platform: restartedPlatform });

  expect(await waitForDownload(services.offlineRegions, regionId)).toMatchObject({ status: "done" });
  expect(storedTileKeys.map((tileKey) => listRequests(tileKey).length)).toEqual([1, 1, 1, 1, 1]);
  await expectIntactTiles(services, TILE_KEYS.length);
});

test("cancelling aborts the open requests, keeps the stored tiles and lets the screen sleep", async () => {
  injectFault(FAULTS["a hang in the body"].respond, () => server.requests.length > 3);
  const services = await startServices();
  const { offlineRegions, platform } = services;
  const regionId = await offlineRegions.createRegion(createRegionInput());
  await waitUntil(() => server.requests.length === 3 + 4);
  expect(platform.keepAwake.activeTags.size).toBe(1);

  await offlineRegions.cancelDownload(regionId);

  expect(await offlineRegions.listRegions()).toMatchObject([{ status: "cancelled", storedTileCount: 3 }]);
  expect(platform.keepAwake.activeTags.size).toBe(0);
  await expectIntactTiles(services, 3);
});
