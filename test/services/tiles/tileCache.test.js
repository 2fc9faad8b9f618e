import { range } from "es-toolkit";
import { deleteRegionsExcept } from "../../../src/db/offlineRegionRepository";
import { listRegionTiles } from "../../../src/utils/tiles/regionTiles";
import { formatTilePath } from "../../../src/utils/tiles/tileGrid";
import { offsetPoint } from "../../support/shapes";
import { downloadTestRegion, IMAGERY_SOURCE_ID, listTileFilePaths, TILE_BYTES } from "../../support/tiles";
import { startTileServices } from "./startTileServices";

const listRegionPaths = (region) =>
  listRegionTiles(region)
    .map((tile) => formatTilePath(IMAGERY_SOURCE_ID, tile))
    .sort();

beforeEach(() => {
  let timeMs = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => (timeMs += 1));
});
afterEach(() => jest.restoreAllMocks());

async function saveTiles({ storage }, paths) {
  for (const path of paths) {
    await storage.saveTile(path, TILE_BYTES);
  }
}

test("evicts the least recently used tile, not the oldest", async () => {
  const { tiles, platform } = await startTileServices({ cacheLimitBytes: 3 * TILE_BYTES.length });
  await saveTiles(tiles, ["a/1/0/0", "a/1/0/1", "a/1/1/0"]);

  await tiles.storage.lookUpTiles(["a/1/0/0"]);
  await saveTiles(tiles, ["a/1/1/1"]);

  expect(listTileFilePaths(platform)).toEqual(["a/1/0/0", "a/1/1/0", "a/1/1/1"]);
  expect(await tiles.storage.getCacheByteCount()).toBe(3 * TILE_BYTES.length);
});

test("eviction never takes a region's tiles, which do not count as cache", async () => {
  const { tiles, offlineRegions, platform } = await startTileServices({ cacheLimitBytes: TILE_BYTES.length });
  const region = await downloadTestRegion(offlineRegions);

  await saveTiles(tiles, ["z/1/0/0", "z/1/0/1"]);

  expect(listTileFilePaths(platform)).toEqual([...listRegionPaths(region), "z/1/0/1"]);
});

test("clearing the cache keeps the regions and removes files that no row names", async () => {
  const { tiles, offlineRegions, platform } = await startTileServices();
  const region = await downloadTestRegion(offlineRegions);
  await saveTiles(tiles, [`${IMAGERY_SOURCE_ID}/3/0/0`, ...range(250).map((y) => `z/9/0/${y}`)]);
  await platform.fileSystem.writeBytes(tiles.storage.getUri("z/9/1/1"), TILE_BYTES);

  await tiles.storage.clearCache();

  expect(listTileFilePaths(platform)).toEqual(listRegionPaths(region));
  expect(await tiles.storage.getCacheByteCount()).toBe(0);
});

test("a region takes over cached tiles, and fetches those that are only scaled ancestors", async () => {
  const { tiles, offlineRegions, platform } = await startTileServices();
  const firstRegion = await downloadTestRegion(offlineRegions);
  const [derivedPath, ...realPaths] = listRegionPaths(firstRegion);
  await offlineRegions.deleteRegion(firstRegion.id);
  await saveTiles(tiles, realPaths);
  await tiles.storage.saveTile(derivedPath, TILE_BYTES.slice(1), { derivedFromZoom: 12 });
  platform.network.requestedUrls.length = 0;

  const region = await downloadTestRegion(offlineRegions);

  expect(platform.network.requestedUrls).toHaveLength(1);
  expect(region.bytes).toBe(region.tileCount * TILE_BYTES.length);
  expect(await tiles.storage.getCacheByteCount()).toBe(0);
});

test("overlapping regions share tiles, and deleting one keeps the other whole", async () => {
  const { offlineRegions, platform } = await startTileServices();
  const { lat, lng } = offsetPoint(700, 0);
  const westRegion = await downloadTestRegion(offlineRegions);
  const eastRegion = await downloadTestRegion(offlineRegions, { centerLat: lat, centerLng: lng });
  const distinctPaths = new Set([...listRegionPaths(westRegion), ...listRegionPaths(eastRegion)]);
  expect(distinctPaths.size).toBeLessThan(westRegion.tileCount + eastRegion.tileCount);
  expect(platform.network.requestedUrls).toHaveLength(distinctPaths.size);

  await offlineRegions.deleteRegion(westRegion.id);

  expect(listTileFilePaths(platform)).toEqual(listRegionPaths(eastRegion));
  expect(await offlineRegions.listRegions()).toEqual([eastRegion]);
});

test("the tiles of regions that a restore removed become cache", async () => {
  const { tiles, offlineRegions, database } = await startTileServices();
  const region = await downloadTestRegion(offlineRegions);

  await database.runTransaction((transaction) => deleteRegionsExcept(transaction, []));

  expect(await tiles.storage.getCacheByteCount()).toBe(region.bytes);
});

test("a scaled ancestor never replaces a real tile", async () => {
  const { tiles, platform } = await startTileServices();

  await Promise.all([
    tiles.storage.saveTile("a/1/0/0", TILE_BYTES),
    tiles.storage.saveTile("a/1/0/0", TILE_BYTES.slice(1), { derivedFromZoom: 0 }),
  ]);

  expect(await platform.fileSystem.readBytes(tiles.storage.getUri("a/1/0/0"))).toEqual(TILE_BYTES);
  expect(listTileFilePaths(platform)).toEqual(["a/1/0/0"]);
});
