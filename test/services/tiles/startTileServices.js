import { createLibraryDatabase } from "../../../src/db/libraryDatabase";
import { createMapLayerService } from "../../../src/services/tiles/mapLayerService";
import { createOfflineRegionService } from "../../../src/services/tiles/offlineRegionService";
import { createTileService } from "../../../src/services/tiles/tileService";
import { createTestPlatform } from "../../fakes/createTestPlatform";
import { createFakeNetwork } from "../../fakes/fakeNetwork";
import { respondWithTile } from "../../support/tiles";

/** Starts the tile services with delays short enough for a test. */
export async function startTileServices({
  respond = respondWithTile,
  platform = createTestPlatform({ network: createFakeNetwork(respond) }),
  ...tileOptions
} = {}) {
  const database = createLibraryDatabase(platform.openDatabase);
  await database.open();
  const tiles = createTileService({ platform, database, ...tileOptions });
  const offlineRegions = createOfflineRegionService({ platform, database, tiles, backoffMs: 10 });
  await tiles.storage.prepareDirectory();
  await offlineRegions.resumeDownloads();
  return { platform, database, tiles, offlineRegions, mapLayers: createMapLayerService({ database, tiles }) };
}
