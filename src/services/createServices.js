import { createLibraryDatabase } from "../db/libraryDatabase";
import { createBackupService } from "./backup/backupService";
import { createDraftService } from "./draftService";
import { createExportService } from "./export/exportService";
import { createImportService } from "./importService";
import { createLibraryService } from "./library/libraryService";
import { createPhotoService } from "./library/photoService";
import { createLocationService } from "./locationService";
import { createPlaceSearchService } from "./placeSearch/placeSearchService";
import { createSplitService } from "./splitService";
import { createMapLayerService } from "./tiles/mapLayerService";
import { createOfflineRegionService } from "./tiles/offlineRegionService";
import { createTileService } from "./tiles/tileService";
import { createWalkService } from "./walkService";

/** Creates every service without doing I/O. They work once `database.open()` has resolved. */
export function createServices(platform) {
  const database = createLibraryDatabase(platform.openDatabase);
  const photos = createPhotoService({ platform, database });
  const library = createLibraryService({ database, photos });
  const splits = createSplitService({ database, library });
  const tiles = createTileService({ platform, database });
  const offlineRegions = createOfflineRegionService({ platform, database, tiles });

  return {
    platform,
    database,
    photos,
    library,
    splits,
    tiles,
    offlineRegions,
    mapLayers: createMapLayerService({ database, tiles }),
    drafts: createDraftService({ database, library }),
    walks: createWalkService({ database }),
    location: createLocationService({ platform }),
    placeSearch: createPlaceSearchService({ platform }),
    imports: createImportService({ platform, library }),
    exports: createExportService({ platform, database, library, photos, splits }),
    backup: createBackupService({ platform, database, photos }),
  };
}
