import { differenceBy, sortBy, throttle } from "es-toolkit";
import { computeViewportBounds, MAX_ZOOM } from "../../utils/geometry/viewport";
import { getErrorCode } from "../../utils/tiles/errorCodes";
import { findTile, formatTilePath, listTilesInBounds } from "../../utils/tiles/tileGrid";

const PREFETCH_INTERVAL_MS = 400;
const CHANGE_BATCH_INTERVAL_MS = 1000;

/** The map draws `floor(zoom)` or the next level, depending on the platform and on the fraction of the zoom. */
function listViewportTiles(viewport) {
  const bounds = computeViewportBounds(viewport);
  const zoom = Math.min(Math.floor(viewport.zoom), MAX_ZOOM);
  const centerTile = findTile(viewport.center, zoom);
  const visibleTiles = sortBy(listTilesInBounds(bounds, zoom), [
    ({ x, y }) => Math.hypot(x - centerTile.x, y - centerTile.y),
  ]);
  const marginTiles = differenceBy(listTilesInBounds(bounds, zoom, 1), visibleTiles, (tile) =>
    formatTilePath("", tile),
  );
  const deeperTiles = zoom < MAX_ZOOM ? listTilesInBounds(bounds, zoom + 1) : [];
  return { visibleTiles, tiles: [...visibleTiles, ...marginTiles, ...deeperTiles] };
}

/**
 * Loads the tiles of one map, where each viewport supersedes the one before. `onTilesChanged(sourceIds)` reports new
 * files in batches, since the map has to remount an overlay to show them.
 */
export function createViewportLoader(resolveTiles, onTilesChanged) {
  const changedSourceIds = new Set();
  let controller = null;

  function reportChanges() {
    onTilesChanged([...changedSourceIds]);
    changedSourceIds.clear();
  }
  const scheduleReport = throttle(reportChanges, CHANGE_BATCH_INTERVAL_MS, { edges: ["trailing"] });

  function recordChange(sourceId) {
    changedSourceIds.add(sourceId);
    if (controller) {
      scheduleReport();
    }
  }

  async function loadEntry(entry, { visibleTiles, tiles }, signal) {
    try {
      const { isAvailable, errorCode } = await resolveTiles(entry, tiles, { signal, onTileSaved: recordChange });
      const hasTiles = visibleTiles.some(isAvailable);
      return { hasTiles, errorCode: errorCode ?? (entry.canFetch && !hasTiles ? "tile_not_found" : null) };
    } catch (error) {
      return { hasTiles: false, errorCode: getErrorCode(error) };
    }
  }

  async function loadEntries(entries, viewport) {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    const viewportTiles = listViewportTiles(viewport);
    const outcomes = await Promise.all(
      entries.map(async (entry) => [entry.sourceId, await loadEntry(entry, viewportTiles, signal)]),
    );
    return signal.aborted ? null : Object.fromEntries(outcomes);
  }
  const prefetch = throttle(loadEntries, PREFETCH_INTERVAL_MS);

  return {
    /** For a camera that is still moving. */
    prefetch,

    /** Resolves with `{ hasTiles, errorCode }` by source ID, or with null when it was superseded. It never rejects. */
    async load(entries, viewport) {
      prefetch.cancel();
      const outcomes = await loadEntries(entries, viewport);
      if (outcomes && changedSourceIds.size > 0) {
        scheduleReport.cancel();
        reportChanges();
      }
      return outcomes;
    },

    cancel() {
      prefetch.cancel();
      scheduleReport.cancel();
      controller?.abort();
      controller = null;
    },
  };
}
