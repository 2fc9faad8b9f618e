import { delay } from "es-toolkit";
import { NO_PADDING } from "../../src/utils/geometry/viewport";
import { createPlaceholderTileBytes } from "../../src/utils/tiles/placeholderTile";
import { computeSourceId, createHighDetailSource } from "../../src/utils/tiles/tileSources";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { DEFAULT_ORIGIN } from "./shapes";

/** A valid 256 px PNG. */
export const TILE_BYTES = createPlaceholderTileBytes();

export const IMAGERY_SOURCE = createHighDetailSource(createTestPlatform().config);
export const IMAGERY_SOURCE_ID = computeSourceId(IMAGERY_SOURCE);

export const PARCEL_LAYER = {
  name: "Parcels",
  kind: "xyz",
  url: "https://parcels.example.test/{z}/{x}/{y}.png",
  wmsLayer: null,
  attribution: "Land registry",
  opacity: 0.6,
};

export function createRegionInput(overrides = {}) {
  const { lat: centerLat, lng: centerLng } = DEFAULT_ORIGIN;
  const extent = { centerLat, centerLng, radiusKm: 0.5, minZoom: 15, maxZoom: 16 };
  return { name: "Home farm", source: IMAGERY_SOURCE, ...extent, ...overrides };
}

export function createViewport(zoom, center = DEFAULT_ORIGIN) {
  return { center, zoom, width: 390, height: 844, padding: NO_PADDING };
}

export async function respondWithTile() {
  return new Response(TILE_BYTES);
}

/** Resolves with the first truthy result of `getValue`. The test's own timeout ends a wait that never succeeds. */
export async function waitUntil(getValue) {
  for (;;) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(5);
  }
}

/** Resolves with the region once it is no longer queued or downloading. */
export function waitForDownload(offlineRegions, regionId) {
  return waitUntil(async () =>
    (await offlineRegions.listRegions()).find(
      ({ id, status }) => id === regionId && status !== "queued" && status !== "downloading",
    ),
  );
}

export async function downloadTestRegion(offlineRegions, overrides) {
  return waitForDownload(offlineRegions, await offlineRegions.createRegion(createRegionInput(overrides)));
}

/** Lists "<sourceId>/<z>/<x>/<y>" of each tile file in a fake file system, and anything left in staging. */
export function listTileFilePaths({ fileSystem }) {
  const directoryUri = `${fileSystem.documentDirectoryUri}tiles/`;
  const paths = fileSystem.listFileUris(directoryUri).map((uri) => uri.slice(directoryUri.length));
  return paths.filter((path) => path !== "placeholder.png").sort();
}
