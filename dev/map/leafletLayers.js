import L from "leaflet";
import { wrapLongitude } from "../../src/utils/geometry/bounds";
import { MAX_ZOOM } from "../../src/utils/geometry/viewport";
import { createFarmlandCanvas } from "./localTiles";

export function createBaseLayer(mapType, directoryZoomRange) {
  const options = { maxZoom: MAX_ZOOM, zIndex: -1 };
  if (directoryZoomRange && mapType !== "standard") {
    const { minZoom, maxZoom } = directoryZoomRange;
    // Each level above the directory's first needs four times as many tiles, so farther views stay grey.
    const zooms = { minZoom: minZoom - 2, minNativeZoom: minZoom, maxNativeZoom: maxZoom };
    return L.tileLayer("/tiles/{z}/{x}/{y}.jpg", { ...options, ...zooms });
  }
  const FarmlandLayer = L.GridLayer.extend({ createTile: (tile) => createFarmlandCanvas(tile, mapType) });
  return new FarmlandLayer(options);
}

export function createTileOverlayLayer({ urlTemplate, opacity, zIndex, maxZoom = MAX_ZOOM }) {
  return L.tileLayer(urlTemplate, { opacity, zIndex, maxZoom, errorTileUrl: L.Util.emptyImageUrl });
}

/** Leaflet does not wrap shapes round the world, so each longitude is moved to the copy nearest `centerLng`. */
export function createDrawingLayers({ polygons, polylines, circles }, centerLng) {
  const convertPoint = ({ lat, lng }) => [lat, centerLng + wrapLongitude(lng - centerLng)];
  const convertPath = (points) => points.map(convertPoint);
  const convertStyle = ({ strokeColor, strokeWidth, fillColor, zIndex }) => ({
    color: strokeColor,
    weight: strokeWidth,
    fillColor,
    fillOpacity: 1,
    interactive: false,
    zIndex,
  });
  const layers = [
    ...polygons.map((item) => L.polygon([item.points, ...(item.holes ?? [])].map(convertPath), convertStyle(item))),
    ...polylines.map((item) => L.polyline(convertPath(item.points), convertStyle(item))),
    ...circles.map((item) => L.circle(convertPoint(item.center), { ...convertStyle(item), radius: item.radiusM })),
  ];
  return layers.sort((a, b) => a.options.zIndex - b.options.zIndex);
}
