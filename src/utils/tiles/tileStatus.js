import { uniq } from "es-toolkit";
import { isImagerySource } from "./tileSources";

function describeNotice({ entries, isOnline, visibleRegions }, outcomes, zoom) {
  if (visibleRegions.length > 0) {
    const region = visibleRegions.find(({ minZoom }) => Math.floor(zoom) >= minZoom);
    return region ? { kind: "region", name: region.name } : { kind: "zoomIn" };
  }
  if (!isOnline) {
    return { kind: "offline" };
  }
  const imageryOutcome = outcomes[entries.find(({ source }) => isImagerySource(source))?.sourceId];
  if (imageryOutcome?.errorCode === "tile_not_found") {
    return { kind: "noCoverage" };
  }
  return imageryOutcome?.errorCode ? { kind: "imageryFailed" } : null;
}

/**
 * Summarizes a tile stack for the user. `outcomes` maps each loaded source's ID to `{ hasTiles, errorCode }`.
 * `hasImagery` is false offline without tiles of our own, because Google does not say what its cache holds.
 */
export function describeTileStatus(stack, outcomes, zoom) {
  // A source that is still loading may already show tiles, so it is credited.
  const visibleEntries = stack.entries.filter(({ sourceId }) => outcomes[sourceId]?.hasTiles !== false);
  return {
    mapType: stack.mapType,
    attribution: uniq(visibleEntries.map(({ source }) => source.attribution).filter(Boolean)).join(" · "),
    hasImagery: stack.isOnline || visibleEntries.length > 0,
    notice: describeNotice(stack, outcomes, zoom),
    failedLayerNames: stack.entries
      .filter(({ source, sourceId, canFetch }) => canFetch && !isImagerySource(source) && outcomes[sourceId]?.errorCode)
      .map(({ source }) => source.name),
  };
}
