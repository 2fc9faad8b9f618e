// Web Mercator arithmetic for views that are drawn above the map. A camera is `{ center, zoom }`. A viewport is a camera
// with the map's `width`, `height` and `padding` in points; `center` lies at the center of the padded rectangle.
import { clamp } from "es-toolkit";
import { RADIANS_PER_DEGREE } from "./angles";
import { wrapLongitude } from "./bounds";

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const MAX_FIT_ZOOM = 20;
const MAX_LATITUDE = 85.0511287798;
const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_016.686;

/** Returns the Mercator y of `lat`: 0 at the world's north edge and 1 at its south edge. */
export function projectLatitude(lat) {
  const latitudeRad = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return 0.5 - Math.atanh(Math.sin(latitudeRad)) / (2 * Math.PI);
}

export function unprojectLatitude(mercatorY) {
  return Math.atan(Math.sinh((0.5 - mercatorY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

export function getScreenCenter({ width, height, padding }) {
  return { x: (padding.left + width - padding.right) / 2, y: (padding.top + height - padding.bottom) / 2 };
}

/** Returns `{ project(point), unproject({ x, y }) }`, which convert between coordinates and view positions. */
export function createScreenProjection(viewport) {
  const { center, zoom } = viewport;
  const worldSize = getWorldSize(zoom);
  const screenCenter = getScreenCenter(viewport);
  const centerY = projectLatitude(center.lat);
  return {
    project: ({ lat, lng }) => ({
      x: screenCenter.x + (wrapLongitude(lng - center.lng) / 360) * worldSize,
      y: screenCenter.y + (projectLatitude(lat) - centerY) * worldSize,
    }),
    unproject: ({ x, y }) => ({
      lat: unprojectLatitude(centerY + (y - screenCenter.y) / worldSize),
      lng: wrapLongitude(center.lng + ((x - screenCenter.x) / worldSize) * 360),
    }),
  };
}

/** Returns the ground length of one screen point at the camera's center. */
export function computeMetersPerPoint({ center, zoom }) {
  return (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** Returns the bounds of the whole view, padding included, in the convention of `computeBounds`. */
export function computeViewportBounds(viewport) {
  const { unproject } = createScreenProjection(viewport);
  const northWest = unproject({ x: 0, y: 0 });
  const south = unproject({ x: 0, y: viewport.height }).lat;
  const spanDeg = Math.min(360, (viewport.width / getWorldSize(viewport.zoom)) * 360);
  return { south, west: northWest.lng, north: northWest.lat, east: northWest.lng + spanDeg };
}

/** Returns the camera that shows `bounds` inside the padded rectangle, with `margin` points free on every side. */
export function fitCameraToBounds({ south, west, north, east }, { width, height, padding }, margin) {
  const availableWidth = Math.max(margin, width - padding.left - padding.right - 2 * margin);
  const availableHeight = Math.max(margin, height - padding.top - padding.bottom - 2 * margin);
  const northY = projectLatitude(north);
  const southY = projectLatitude(south);
  const worldSize = Math.min(availableWidth / ((east - west) / 360), availableHeight / (southY - northY));
  return {
    center: { lat: unprojectLatitude((northY + southY) / 2), lng: wrapLongitude((west + east) / 2) },
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}
