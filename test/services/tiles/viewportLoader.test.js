import { countBy, noop } from "es-toolkit";
import sharp from "sharp";
import { findTile, formatTilePath } from "../../../src/utils/tiles/tileGrid";
import { DEFAULT_ORIGIN } from "../../support/shapes";
import {
  createViewport,
  downloadTestRegion,
  IMAGERY_SOURCE,
  IMAGERY_SOURCE_ID,
  listTileFilePaths,
  respondWithTile,
  TILE_BYTES,
  waitUntil,
} from "../../support/tiles";
import { startTileServices } from "./startTileServices";

const ENTRY = { sourceId: IMAGERY_SOURCE_ID, source: IMAGERY_SOURCE, canFetch: true, maxScaleLevels: 7 };
const OFFLINE_ENTRY = { ...ENTRY, canFetch: false };

// 100 points square at the middle of tile 1/0/0, the north-west quarter of the world.
const SMALL_VIEWPORT = { ...createViewport(1, { lat: 66.51, lng: -90 }), width: 100, height: 100 };

const readZoom = (url) => Number(url.split("/")[3]);
const getCenterPath = (z) => formatTilePath(IMAGERY_SOURCE_ID, findTile(DEFAULT_ORIGIN, z));

async function loadViewport({ tiles }, entry, viewport, onTilesChanged = noop) {
  const loader = tiles.createViewportLoader(onTilesChanged);
  const outcomes = await loader.load([entry], viewport);
  loader.cancel();
  return outcomes[entry.sourceId];
}

async function getStoredTile({ tiles }, path) {
  return (await tiles.storage.findTiles([path])).get(path);
}

test("fetches the viewport and a one-tile margin at floor(zoom), then the viewport one level deeper", async () => {
  const services = await startTileServices();
  const center = { lat: 0.001, lng: 0.001 };

  const outcome = await loadViewport(services, ENTRY, { ...createViewport(10.5, center), width: 100, height: 100 });

  const zooms = services.platform.network.requestedUrls.map(readZoom);
  expect(countBy(zooms, String)).toEqual({ 10: 16, 11: 4 });
  expect(zooms.indexOf(11)).toBe(16);
  expect(outcome).toEqual({ hasTiles: true, errorCode: null });
});

test("a second view of the same place requests nothing and reports no change", async () => {
  const services = await startTileServices();
  await loadViewport(services, ENTRY, createViewport(15));
  const { length: requestCount } = services.platform.network.requestedUrls;
  const onTilesChanged = jest.fn();

  await loadViewport(services, ENTRY, createViewport(15), onTilesChanged);

  expect(services.platform.network.requestedUrls).toHaveLength(requestCount);
  expect(onTilesChanged).not.toHaveBeenCalled();
});

test("offline, a tile is the matching part of its nearest stored ancestor", async () => {
  const services = await startTileServices();
  const redQuarter = {
    input: { create: { width: 128, height: 128, channels: 4, background: "red" } },
    left: 128,
    top: 0,
  };
  const transparentImage = sharp({ create: { width: 256, height: 256, channels: 4, background: "#0000" } });
  const worldTile = await transparentImage.composite([redQuarter]).png().toBuffer();
  await services.tiles.storage.saveTile(`${IMAGERY_SOURCE_ID}/0/0/0`, new Uint8Array(worldTile));
  async function readMiddlePixel(tileKey) {
    const uri = services.tiles.storage.getUri(`${IMAGERY_SOURCE_ID}/${tileKey}`);
    const image = sharp(Buffer.from(await services.platform.fileSystem.readBytes(uri)));
    return [...(await image.extract({ left: 128, top: 128, width: 1, height: 1 }).raw().toBuffer())];
  }

  await loadViewport(services, OFFLINE_ENTRY, SMALL_VIEWPORT);

  expect(await readMiddlePixel("1/1/0")).toEqual([255, 0, 0, 255]);
  expect(await readMiddlePixel("1/0/1")).toEqual([0, 0, 0, 0]);
  expect(services.platform.network.requestedUrls).toEqual([]);
  expect(services.platform.fileSystem.listFileUris(services.platform.fileSystem.cacheDirectoryUri)).toEqual([]);
});

test("a real tile replaces a scaled one once the source can be reached", async () => {
  const services = await startTileServices();
  await services.tiles.storage.saveTile(getCenterPath(12), TILE_BYTES);
  await loadViewport(services, OFFLINE_ENTRY, createViewport(16));
  expect(await getStoredTile(services, getCenterPath(16))).toMatchObject({ derivedFromZoom: 12 });

  await loadViewport(services, ENTRY, createViewport(16));

  expect(await getStoredTile(services, getCenterPath(16))).toMatchObject({ derivedFromZoom: null });
});

test("past the source's deepest zoom, it fetches that zoom and scales it", async () => {
  const services = await startTileServices();

  await loadViewport(services, ENTRY, createViewport(21));

  expect(new Set(services.platform.network.requestedUrls.map(readZoom))).toEqual(new Set([19]));
  expect(await getStoredTile(services, getCenterPath(21))).toMatchObject({ derivedFromZoom: 19 });
});

test("finds the deepest zoom of a source that answers 404 past it", async () => {
  const services = await startTileServices({
    respond: (url) => (readZoom(url) > 14 ? new Response(null, { status: 404 }) : respondWithTile()),
  });

  expect(await loadViewport(services, ENTRY, createViewport(17))).toEqual({ hasTiles: true, errorCode: null });
  expect(await getStoredTile(services, getCenterPath(17))).toMatchObject({ derivedFromZoom: 14 });
});

test("reports a place without imagery, and does not ask for it twice", async () => {
  const services = await startTileServices({ respond: () => new Response(null, { status: 404 }) });
  const { requestedUrls } = services.platform.network;

  await loadViewport(services, ENTRY, createViewport(15));
  const outcome = await loadViewport(services, ENTRY, createViewport(15));

  expect(outcome).toEqual({ hasTiles: false, errorCode: "tile_not_found" });
  expect(new Set(requestedUrls).size).toBe(requestedUrls.length);
});

test("an error page is reported, never stored, and stops further requests", async () => {
  const services = await startTileServices({ respond: () => new Response("<ServiceExceptionReport/>") });

  expect(await loadViewport(services, ENTRY, createViewport(15))).toEqual({
    hasTiles: false,
    errorCode: "tile_not_image",
  });
  expect(listTileFilePaths(services.platform)).toEqual([]);
  expect(services.platform.network.requestedUrls.length).toBeLessThan(8);
});

test("while requests hang, a region's ancestors fill the map", async () => {
  const hangingRejections = [];
  const services = await startTileServices({
    respond: (url) =>
      readZoom(url) > 16 ? new Promise((_, reject) => hangingRejections.push(reject)) : respondWithTile(),
  });
  await downloadTestRegion(services.offlineRegions);
  const loader = services.tiles.createViewportLoader(noop);
  const loading = loader.load([ENTRY], createViewport(18));

  const tile = await waitUntil(() => getStoredTile(services, getCenterPath(18)));

  expect(tile).toMatchObject({ derivedFromZoom: 16 });
  loader.cancel();
  hangingRejections.forEach((reject) => reject(new TypeError("connection lost")));
  await loading;
});

test("a newer viewport drops the waiting requests of the one before", async () => {
  const services = await startTileServices();
  const loader = services.tiles.createViewportLoader(noop);

  const [firstOutcomes] = await Promise.all([10, 15].map((zoom) => loader.load([ENTRY], createViewport(zoom))));
  loader.cancel();

  expect(firstOutcomes).toBeNull();
  expect(services.platform.network.requestedUrls.filter((url) => readZoom(url) < 15)).toEqual([]);
});

test("stored tiles still show on a full disk", async () => {
  const services = await startTileServices();
  await downloadTestRegion(services.offlineRegions);
  services.platform.fileSystem.setDiskFull(true);

  expect(await loadViewport(services, ENTRY, createViewport(16))).toEqual({ hasTiles: true, errorCode: "disk_full" });
});
