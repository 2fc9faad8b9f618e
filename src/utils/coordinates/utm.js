import Utm, { LatLon } from "geodesy/utm.js";
import { wrapLongitude } from "../geometry/bounds";

const MIN_UTM_LATITUDE = -80;
const MAX_UTM_LATITUDE = 84;

export const UTM_LIMITS = {
  zone: { min: 1, max: 60, isInteger: true },
  // A zone spans 166 km to 834 km at the equator; the margin admits surveys that extend into the next zone.
  eastingM: { min: 100_000, max: 900_000 },
  northingM: { min: 0, max: 10_000_000 },
};

function isWithinLimits(value, { min, max, isInteger }) {
  return value >= min && value <= max && (!isInteger || Number.isInteger(value));
}

function isUtmLatitude(lat) {
  return lat >= MIN_UTM_LATITUDE && lat <= MAX_UTM_LATITUDE;
}

/**
 * Returns `{ zone, hemisphere, eastingM, northingM }` on WGS84, with `hemisphere` "N" or "S".
 * Returns null north of 84°N and south of 80°S, where UTM is not defined.
 */
export function convertToUtm({ lat, lng }) {
  if (!isUtmLatitude(lat)) {
    return null;
  }
  // geodesy would put the meridian 180°E into a zone 61.
  const { zone, hemisphere, easting, northing } = new LatLon(lat, lng === 180 ? -180 : lng).toUtm();
  return { zone, hemisphere, eastingM: easting, northingM: northing };
}

/** Returns the point of a UTM coordinate, or null when it lies outside the UTM grid. */
export function convertFromUtm(utm) {
  if (!Object.entries(UTM_LIMITS).every(([field, limits]) => isWithinLimits(utm[field], limits))) {
    return null;
  }
  const { zone, hemisphere, eastingM, northingM } = utm;
  // geodesy's own northing check (the last argument) refuses valid points at a zone's polar corners.
  const { lat, lon } = new Utm(zone, hemisphere, eastingM, northingM, undefined, null, null, false).toLatLon();
  return isUtmLatitude(lat) ? { lat, lng: wrapLongitude(lon) } : null;
}
