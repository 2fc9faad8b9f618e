import { createTileClient } from "./tileClient";
import { createTileResolver } from "./tileResolver";
import { createTileStorage } from "./tileStorage";
import { createViewportLoader } from "./viewportLoader";

export const TILE_CACHE_LIMIT_BYTES = 500e6;

export function createTileService({
  platform,
  database,
  cacheLimitBytes = TILE_CACHE_LIMIT_BYTES,
  timeoutMs = 20_000,
}) {
  const storage = createTileStorage({ fileSystem: platform.fileSystem, database, cacheLimitBytes });
  const client = createTileClient(platform, timeoutMs);
  const resolveTiles = createTileResolver({ platform, storage, client });
  return {
    storage,
    client,
    createViewportLoader: (onTilesChanged) => createViewportLoader(resolveTiles, onTilesChanged),
  };
}
