import { clamp } from "es-toolkit";
import { doBoundsIntersect } from "../geometry/boundsIntersection";
import { fitCameraToBounds, NO_PADDING } from "../geometry/viewport";
import { computeRegionBounds, getRegionCenter } from "./regionTiles";
import { TILE_SIZE_PX } from "./tileGrid";

function fitInSquare(bounds, size) {
  return fitCameraToBounds(bounds, { width: size, height: size, padding: NO_PADDING }, 0);
}

/** Shows as much of the region as its downloaded zoom levels allow, on a map as wide as a large phone. */
export function chooseRegionCamera(region) {
  const { zoom } = fitInSquare(computeRegionBounds(region), 2 * TILE_SIZE_PX);
  return { center: getRegionCenter(region), zoom: clamp(Math.ceil(zoom), region.minZoom, region.maxZoom) };
}

/** Returns `camera`, moved into the layer's `bounds` when they are known and lie elsewhere. */
export function choosePreviewCamera(camera, bounds) {
  const { lat, lng } = camera.center;
  if (!bounds) {
    return camera;
  }
  const fittedCamera = fitInSquare(bounds, TILE_SIZE_PX);
  const isInside = doBoundsIntersect(bounds, { south: lat, west: lng, north: lat, east: lng });
  return { center: isInside ? camera.center : fittedCamera.center, zoom: Math.max(camera.zoom, fittedCamera.zoom) };
}
