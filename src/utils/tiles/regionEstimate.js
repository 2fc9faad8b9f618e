import { range } from "es-toolkit";
import { countRegionTiles, MAX_REGION_TILE_COUNT, MIN_REGION_RADIUS_KM } from "./regionTiles";

/** A download leaves this much free, so that measurements and photos can still be saved. */
export const RESERVED_FREE_BYTES = 50e6;

export const RADIUS_STEPS_KM = [MIN_REGION_RADIUS_KM, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 15, 20];

/**
 * Returns `{ tileCount, bytes, problem }`. `problem` is null, or has the `code` "region_too_many_tiles" or
 * "region_too_large" with the largest `radiusKm` and the deepest `maxZoom` that would each fit alone, where one does.
 */
export function estimateRegion(region, { averageTileBytes, freeBytes }) {
  const tileCount = countRegionTiles(region);
  const bytes = Math.round(tileCount * averageTileBytes);
  const storableTileCount = (freeBytes - RESERVED_FREE_BYTES) / averageTileBytes;
  const tileLimit = Math.min(MAX_REGION_TILE_COUNT, storableTileCount);
  if (tileCount <= tileLimit) {
    return { tileCount, bytes, problem: null };
  }
  const isWithinLimit = (changes) => countRegionTiles({ ...region, ...changes }) <= tileLimit;
  const problem = {
    code: tileCount > MAX_REGION_TILE_COUNT ? "region_too_many_tiles" : "region_too_large",
    radiusKm: RADIUS_STEPS_KM.findLast((radiusKm) => radiusKm < region.radiusKm && isWithinLimit({ radiusKm })),
    maxZoom: range(region.minZoom, region.maxZoom).findLast((maxZoom) => isWithinLimit({ maxZoom })),
  };
  return { tileCount, bytes, problem };
}
