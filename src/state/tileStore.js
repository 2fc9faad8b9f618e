import { isEqual, noop } from "es-toolkit";
import { createStore } from "zustand";

/**
 * Holds what every map needs without waiting: the connectivity, the layers and the regions. `regions` changes only with
 * a region's status; `download` is the running download's `{ regionId, percent, bytes, isWaiting }`.
 */
export function createTileStore({ services, overlays, localizer }) {
  const { platform, tiles, mapLayers, offlineRegions } = services;
  const { showToast } = overlays.getState();
  let isSubscribed = false;
  let isRestoring = false;

  return createStore((set, get) => {
    function setIfChanged(field, value) {
      if (!isEqual(get()[field], value)) {
        set({ [field]: value });
      }
    }

    function announceDownload({ name }, error) {
      const { t, formatError } = localizer.getState();
      if (error) {
        showToast(t("offlineMaps.failedToast", { name, reason: formatError(error) }), { tone: "error" });
      } else {
        showToast(t("offlineMaps.doneToast", { name }));
      }
    }

    offlineRegions.setListener({
      onRegionsChange(regions) {
        setIfChanged("regions", regions);
        if (!regions.some(({ id, status }) => id === get().download?.regionId && status === "downloading")) {
          setIfChanged("download", null);
        }
      },
      onProgress({ regionId, progress, bytes, isWaiting }) {
        const percent = Math.floor(progress * 100);
        const { download } = get();
        if (download?.regionId !== regionId || download.percent !== percent || download.isWaiting !== isWaiting) {
          set({ download: { regionId, percent, bytes, isWaiting } });
        }
      },
      onFinish: announceDownload,
    });

    // A failure here leaves the regions as they were, and the next change of connectivity tries again.
    function synchronizeDownloads() {
      const canDownload = get().isOnline && !isRestoring;
      return (canDownload ? offlineRegions.resumeDownloads() : offlineRegions.pauseDownloads()).catch(noop);
    }

    const readIsOnline = () => platform.network.getIsOnline().catch(() => true);

    function updateConnectivity(isOnline) {
      if (isOnline !== get().isOnline) {
        set({ isOnline, sourceErrorCodes: {} });
      }
      synchronizeDownloads();
    }

    // A suspended app can miss a change of connectivity.
    function subscribeToDevice() {
      platform.network.subscribeToConnectivity(updateConnectivity);
      platform.device.subscribeToAppState((isForeground) => isForeground && readIsOnline().then(updateConnectivity));
      isSubscribed = true;
    }

    async function loadLayers() {
      setIfChanged("layers", await mapLayers.listLayers());
    }

    async function loadStoredData() {
      await Promise.all([loadLayers(), synchronizeDownloads()]);
      // Deleted regions can leave the cache above its limit. Every saved tile trims it again.
      tiles.storage.trimCache().catch(noop);
    }

    return {
      isOnline: true,
      layers: [],
      regions: [],
      download: null,
      /** The region that the user opened from the list. It shows online too, until a map style is chosen. */
      openedRegionId: null,
      /** The last failure of each source that a map has fetched from, by source ID. */
      sourceErrorCodes: {},

      /** The map works without tiles, so nothing here may prevent the app from starting. */
      async initialize() {
        if (!isSubscribed) {
          subscribeToDevice();
        }
        const [isOnline] = await Promise.all([readIsOnline(), tiles.storage.prepareDirectory().catch(noop)]);
        set({ isOnline });
        await loadStoredData().catch(noop);
      },

      /** Holds all downloads until `reload`. */
      stopDownloads() {
        isRestoring = true;
        return offlineRegions.pauseDownloads();
      },

      reload() {
        isRestoring = false;
        return loadStoredData();
      },

      saveLayer: (changes) => mapLayers.saveLayer(changes).then(loadLayers),
      moveLayer: (id, offset) => mapLayers.moveLayer(id, offset).then(loadLayers),
      deleteLayer: (id) => mapLayers.deleteLayer(id).then(loadLayers),
      openRegion: (openedRegionId) => set({ openedRegionId }),
      closeRegion: () => set({ openedRegionId: null }),
      recordSourceErrors: (errorCodes) =>
        setIfChanged("sourceErrorCodes", { ...get().sourceErrorCodes, ...errorCodes }),
    };
  });
}
