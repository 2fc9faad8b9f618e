import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { usePlatform, useServices, useSettings, useStores } from "../../state/AppContext";
import { MAX_ZOOM } from "../../utils/geometry/viewport";
import { isFeatureLocked } from "../../utils/premium/features";
import { createHighDetailSource } from "../../utils/tiles/tileSources";
import { planTileStack } from "../../utils/tiles/tileStack";
import { describeTileStatus } from "../../utils/tiles/tileStatus";
import { useOverlayHandover } from "./useOverlayHandover";
import { useTileStore } from "./useTileStore";

const RETRY_DELAY_MS = 30_000;
const NO_RESULT = { outcomes: {} };

function useTileStack(viewport, onlySourceId) {
  const { config } = usePlatform();
  const mapStyle = useSettings((settings) => settings.mapStyle);
  const areLayersLocked = useStore(useStores().entitlement, (state) => isFeatureLocked("customLayers", state));
  const tileState = useTileStore(
    useShallow(({ isOnline, layers, regions, openedRegionId }) => ({ isOnline, layers, regions, openedRegionId })),
  );
  return useMemo(() => {
    const highDetailSource = createHighDetailSource(config);
    return planTileStack({ ...tileState, mapStyle, areLayersLocked, highDetailSource, viewport, onlySourceId });
  }, [tileState, mapStyle, areLayersLocked, config, viewport, onlySourceId]);
}

/** An overlay's key holds everything that may change, because the native view ignores changed props on iOS. */
function listOverlays({ mapType, entries }, revisions, storage) {
  const placeholder = { key: "placeholder", urlTemplate: storage.getPlaceholderUri(), opacity: 1, zIndex: 0 };
  const sourceOverlays = entries.map(({ sourceId, opacity, regionTileCount }, index) => ({
    key: [sourceId, index, opacity, regionTileCount, revisions[sourceId] ?? 0].join("-"),
    urlTemplate: storage.getUri(`${sourceId}/{z}/{x}/{y}`),
    opacity,
    zIndex: index + 1,
  }));
  // The placeholder is opaque, so it would hide Google's map.
  const overlays = mapType === "none" ? [placeholder, ...sourceOverlays] : sourceOverlays;
  return overlays.map((overlay) => ({ ...overlay, maxZoom: MAX_ZOOM }));
}

function incrementRevisions(revisions, sourceIds) {
  return { ...revisions, ...Object.fromEntries(sourceIds.map((id) => [id, (revisions[id] ?? 0) + 1])) };
}

/**
 * Keeps the files of a map's tiles in place while `isActive`, and returns what its MapSurface draws. `sourceId` shows
 * that one source instead of the user's style and layers.
 */
export function useMapTiles({ viewport, sourceId, isActive }) {
  const { tiles } = useServices();
  const recordSourceErrors = useTileStore((state) => state.recordSourceErrors);
  const stack = useTileStack(viewport, sourceId);
  const [revisions, setRevisions] = useState({});
  const [result, setResult] = useState(NO_RESULT);
  const [loader] = useState(() =>
    tiles.createViewportLoader((sourceIds) => setRevisions((current) => incrementRevisions(current, sourceIds))),
  );

  useEffect(() => {
    if (!isActive || stack.entries.length === 0) {
      return;
    }
    let retryTimer;
    async function loadTiles() {
      const outcomes = await loader.load(stack.entries, viewport);
      if (!outcomes) {
        return;
      }
      setResult({ stack, outcomes });
      const errorCodes = stack.entries
        .filter(({ canFetch }) => canFetch)
        .map((entry) => [entry.sourceId, outcomes[entry.sourceId].errorCode]);
      recordSourceErrors(Object.fromEntries(errorCodes));
      if (errorCodes.some(([, errorCode]) => errorCode && errorCode !== "tile_not_found")) {
        retryTimer = setTimeout(loadTiles, RETRY_DELAY_MS);
      }
    }
    loadTiles();
    return () => {
      clearTimeout(retryTimer);
      loader.cancel();
    };
  }, [isActive, loader, recordSourceErrors, stack, viewport]);

  const overlays = useMemo(() => listOverlays(stack, revisions, tiles.storage), [stack, revisions, tiles]);
  const { tileOverlays, isHandingOver } = useOverlayHandover(overlays);
  const isLoading = (stack.entries.length > 0 && result.stack !== stack) || isHandingOver;
  const status = useMemo(
    () => ({ ...describeTileStatus(stack, result.outcomes, viewport.zoom), isLoading }),
    [stack, result, viewport.zoom, isLoading],
  );

  function prefetchViewport(movingViewport) {
    if (stack.entries.length > 0) {
      loader.prefetch(stack.entries, movingViewport);
    }
  }

  return { mapType: stack.mapType, tileOverlays, status, prefetchViewport };
}
