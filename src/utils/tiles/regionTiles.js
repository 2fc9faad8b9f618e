import { clamp, range, sumBy } from "es-toolkit";
import { RADIANS_PER_DEGREE } from "../geometry/angles";
import { wrapLongitude } from "../geometry/bounds";
import { ECCENTRICITY_SQUARED, EQUATORIAL_RADIUS_M } from "../geometry/ellipsoid";
import { computeDestination } from "../geometry/geodesic";
import { unprojectLatitude } from "../geometry/viewport";
import { findColumnSpan, findTileRow, listRowTiles } from "./tileGrid";

export const MIN_REGION_RADIUS_KM = 0.5;
export const MAX_REGION_RADIUS_KM = 20;
export const MIN_REGION_ZOOM = 10;
export const MAX_REGION_ZOOM = 19;
export const MAX_REGION_TILE_COUNT = 20_000;

/** Returns the radius of the WGS84 parallel at `lat` and its height above the equatorial plane. */
function measureParallel(lat) {
  const sine = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadiusM = EQUATORIAL_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sine ** 2);
  return {
    radiusM: normalRadiusM * Math.cos(lat * RADIANS_PER_DEGREE),
    heightM: normalRadiusM * (1 - ECCENTRICITY_SQUARED) * sine,
  };
}

/** Returns half of the circle's longitude span at `lat`. It uses the chord, which is within 1 cm of the arc at 20 km. */
function computeHalfSpanDeg({ centerLat, radiusKm }, lat) {
  const center = measureParallel(centerLat);
  const parallel = measureParallel(lat);
  const meridianChordM = Math.hypot(parallel.radiusM - center.radiusM, parallel.heightM - center.heightM);
  const haversine = ((radiusKm * 1000) ** 2 - meridianChordM ** 2) / (4 * parallel.radiusM * center.radiusM);
  return (2 * Math.asin(Math.sqrt(clamp(haversine, 0, 1)))) / RADIANS_PER_DEGREE;
}

/** A circle is widest in longitude slightly poleward of its center. */
function findWidestLatitude({ centerLat, radiusKm }) {
  const sine = Math.sin(centerLat * RADIANS_PER_DEGREE) / Math.cos((radiusKm * 1000) / EQUATORIAL_RADIUS_M);
  return Math.asin(clamp(sine, -1, 1)) / RADIANS_PER_DEGREE;
}

export function getRegionCenter({ centerLat, centerLng }) {
  return { lat: centerLat, lng: centerLng };
}

/** Returns the bounds of the region's circle, in the convention of `computeBounds`. */
export function computeRegionBounds(region) {
  const computeEdgeLatitude = (bearingDeg) =>
    computeDestination(getRegionCenter(region), bearingDeg, region.radiusKm * 1000).lat;
  const halfSpanDeg = computeHalfSpanDeg(region, findWidestLatitude(region));
  const west = wrapLongitude(region.centerLng - halfSpanDeg);
  return { south: computeEdgeLatitude(180), west, north: computeEdgeLatitude(0), east: west + 2 * halfSpanDeg };
}

/** Returns `{ z, y, firstColumn, columnCount }` for each row of tiles that the circle touches. */
function listRegionRows(region) {
  const { south, north } = computeRegionBounds(region);
  const widestLat = findWidestLatitude(region);
  return range(region.minZoom, region.maxZoom + 1).flatMap((z) =>
    range(findTileRow(north, z), findTileRow(south, z) + 1).map((y) => {
      const lat = clamp(widestLat, unprojectLatitude((y + 1) / 2 ** z), unprojectLatitude(y / 2 ** z));
      const halfSpanDeg = computeHalfSpanDeg(region, lat);
      return { z, y, ...findColumnSpan(region.centerLng - halfSpanDeg, region.centerLng + halfSpanDeg, z) };
    }),
  );
}

/** Lists the tiles that touch the circle `{ centerLat, centerLng, radiusKm }`, from `minZoom` to `maxZoom`. */
export function listRegionTiles(region) {
  return listRegionRows(region).flatMap(listRowTiles);
}

export function countRegionTiles(region) {
  return sumBy(listRegionRows(region), ({ columnCount }) => columnCount);
}
