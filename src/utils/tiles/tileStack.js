import { sumBy, uniqBy } from "es-toolkit";
import { doBoundsIntersect } from "../geometry/boundsIntersection";
import { computeViewportBounds } from "../geometry/viewport";
import { computeRegionBounds } from "./regionTiles";
import { computeSourceId, createLayerSource, isImagerySource } from "./tileSources";

// How many zoom levels an ancestor may be enlarged. Imagery above Google's map stops early, before its blur would hide
// sharper pictures.
const MAX_SCALE_LEVELS = 7;
const MAX_SCALE_LEVELS_ABOVE_GOOGLE = 3;

/** Offline, every downloaded region in view shows. Online, only the one that the user opened. */
function selectVisibleRegions({ regions, openedRegionId, isOnline, viewport, layers, areLayersLocked }) {
  const candidates = regions.filter(
    ({ id, storedTileCount }) => storedTileCount && (!isOnline || id === openedRegionId),
  );
  const viewportBounds = computeViewportBounds(viewport);
  const regionsInView = candidates.filter((region) => doBoundsIntersect(computeRegionBounds(region), viewportBounds));

  // A layer that the user switched off stays off, unless it is the only map here.
  const disabledSourceIds = layers.filter(({ enabled }) => !enabled && !areLayersLocked).map(computeSourceId);
  const preferredRegions = regionsInView.filter(
    ({ id, sourceId }) => id === openedRegionId || !disabledSourceIds.includes(sourceId),
  );
  return preferredRegions.length > 0 ? preferredRegions : regionsInView;
}

function createEntry(source, { opacity = 1, canFetch = false } = {}) {
  return { sourceId: computeSourceId(source), source, opacity, canFetch };
}

function listImageryEntries({ mapStyle, highDetailSource, isOnline }, visibleRegions) {
  const regionSources = visibleRegions.map(({ source }) => source).filter(isImagerySource);
  const isChosen = mapStyle === "highDetail";
  const currentEntries =
    highDetailSource && (isChosen || !isOnline) ? [createEntry(highDetailSource, { canFetch: isOnline })] : [];
  // A region from an earlier build's source lies above the current one, whose cache may hold only blurred ancestors.
  return [...currentEntries, ...regionSources.map((source) => createEntry(source))];
}

function listLayerEntries({ layers, areLayersLocked, isOnline }, visibleRegions) {
  const layerSourceIds = layers.map(computeSourceId);
  const deletedLayerEntries = visibleRegions
    .filter(({ source, sourceId }) => !isImagerySource(source) && !layerSourceIds.includes(sourceId))
    .map(({ source }) => createEntry(source));
  const layerEntries = layers.flatMap((layer, index) => {
    const isActive = layer.enabled && !areLayersLocked;
    const isShown = isActive || visibleRegions.some(({ sourceId }) => sourceId === layerSourceIds[index]);
    const options = { opacity: layer.opacity, canFetch: isActive && isOnline };
    return isShown ? [createEntry(createLayerSource(layer), options)] : [];
  });
  return [...deletedLayerEntries, ...layerEntries];
}

function planUserStack(conditions) {
  const { mapStyle, highDetailSource, isOnline } = conditions;
  const visibleRegions = selectVisibleRegions(conditions);
  const hasOwnImagery =
    (mapStyle === "highDetail" && highDetailSource !== null) ||
    visibleRegions.some(({ source }) => isImagerySource(source));
  const googleMapType = mapStyle === "highDetail" ? "satellite" : mapStyle;
  return {
    mapType: !isOnline && hasOwnImagery ? "none" : googleMapType,
    entries: [...listImageryEntries(conditions, visibleRegions), ...listLayerEntries(conditions, visibleRegions)],
    visibleRegions,
  };
}

function planSingleSourceStack({ onlySourceId, highDetailSource, layers, isOnline }) {
  const sources = [highDetailSource, ...layers.map(createLayerSource)].filter(Boolean);
  const entries = sources
    .map((source) => createEntry(source, { canFetch: isOnline }))
    .filter(({ sourceId }) => sourceId === onlySourceId);
  return { mapType: "satellite", entries, visibleRegions: [] };
}

/**
 * Decides what a map shows: Google's `mapType`, and above it `entries` from the bottom up. An entry is
 * `{ sourceId, source, opacity, canFetch, maxScaleLevels, regionTileCount }`. With `onlySourceId`, that source replaces
 * the user's style and layers.
 */
export function planTileStack(conditions) {
  const plan = conditions.onlySourceId ? planSingleSourceStack(conditions) : planUserStack(conditions);
  const entries = uniqBy(plan.entries, ({ sourceId }) => sourceId).map((entry) => {
    const isAboveGoogle = isImagerySource(entry.source) && plan.mapType !== "none";
    const ownRegions = conditions.regions.filter(({ sourceId }) => sourceId === entry.sourceId);
    return {
      ...entry,
      maxScaleLevels: isAboveGoogle ? MAX_SCALE_LEVELS_ABOVE_GOOGLE : MAX_SCALE_LEVELS,
      regionTileCount: sumBy(ownRegions, ({ storedTileCount }) => storedTileCount),
    };
  });
  return { ...plan, entries, isOnline: conditions.isOnline };
}
