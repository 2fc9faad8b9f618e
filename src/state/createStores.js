import { convertStorageError } from "../utils/storageErrors";
import { createBackupStore } from "./backupStore";
import { createQueryClient } from "./createQueryClient";
import { createDraftStore } from "./draft/draftStore";
import { createEntitlementStore } from "./entitlementStore";
import { createLibraryStore } from "./libraryStore";
import { createLocalizerStore } from "./localizerStore";
import { createLocationStore } from "./locationStore";
import { createMapViewStore } from "./mapViewStore";
import { createOverlayStore } from "./overlayStore";
import { createSearchHistoryStore } from "./searchHistoryStore";
import { createSettingsStore } from "./settingsStore";
import { createTileStore } from "./tileStore";
import { createWalkStore } from "./walkStore";

/** Returns `keyValueStorage` with a `setItem` that calls `showError` and resolves with false instead of rejecting. */
function reportWriteErrors(keyValueStorage, showError) {
  return {
    getItem: (key) => keyValueStorage.getItem(key),
    async setItem(key, value) {
      try {
        await keyValueStorage.setItem(key, value);
        return true;
      } catch (error) {
        showError(convertStorageError(error));
        return false;
      }
    },
    removeItem: (key) => keyValueStorage.removeItem(key),
  };
}

export function createStores(services) {
  const { device, keyValueStorage } = services.platform;
  const locales = device.getLocales();
  const overlays = createOverlayStore();
  const { showError } = overlays.getState();
  const queryClient = createQueryClient(showError);
  const storage = reportWriteErrors(keyValueStorage, showError);
  const settings = createSettingsStore({ storage, locales });
  const localizer = createLocalizerStore(settings, locales);
  const dependencies = { services, storage, settings, queryClient, showError };

  const draft = createDraftStore(dependencies);
  const location = createLocationStore(dependencies);
  const walk = createWalkStore({ ...dependencies, draft, location });
  const tiles = createTileStore({ ...dependencies, overlays, localizer });

  return {
    queryClient,
    overlays,
    settings,
    localizer,
    draft,
    location,
    walk,
    tiles,
    entitlement: createEntitlementStore(dependencies),
    mapView: createMapViewStore(dependencies),
    library: createLibraryStore(dependencies),
    searchHistory: createSearchHistoryStore(dependencies),
    backup: createBackupStore({ ...dependencies, draft, tiles }),
  };
}
