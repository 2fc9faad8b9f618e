import "./leaflet.css";
import { toJpeg } from "html-to-image";
import L from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { useStore } from "zustand";
import { getScreenCenter, MAX_ZOOM, MIN_ZOOM } from "../../src/utils/geometry/viewport";
import { simulation } from "../simulation";
import { createBaseLayer, createDrawingLayers, createTileOverlayLayer } from "./leafletLayers";

const MAP_OPTIONS = {
  attributionControl: false,
  doubleClickZoom: false,
  fadeAnimation: false,
  keyboard: false,
  maxZoom: MAX_ZOOM,
  minZoom: MIN_ZOOM,
  trackResize: false,
  zoomAnimation: false,
  zoomControl: false,
  zoomSnap: 0,
};

// It stands where Google's logo does on a phone, so that a screenshot shows when something covers it.
const LOGO_STYLE = {
  position: "absolute",
  zIndex: 1000,
  font: "700 15px Inter",
  color: "white",
  textShadow: "0 0 3px black",
};

function getPaddedCenter(map, padding) {
  const { x: width, y: height } = map.getSize();
  return L.point(getScreenCenter({ width, height, padding }));
}

function readCamera(map, padding) {
  const { lat, lng } = map.containerPointToLatLng(getPaddedCenter(map, padding)).wrap();
  return { center: { lat, lng }, zoom: map.getZoom() };
}

function applyCamera(map, { center, zoom }, padding) {
  const offset = map.getSize().divideBy(2).subtract(getPaddedCenter(map, padding));
  map.setView(map.unproject(map.project(center, zoom).add(offset), zoom), zoom, { animate: false });
}

function addLayers(map, layers) {
  layers.forEach((layer) => layer.addTo(map));
  return () => layers.forEach((layer) => layer.remove());
}

function TileOverlay({ mapRef, urlTemplate, opacity, zIndex, maxZoom }) {
  useEffect(
    () => addLayers(mapRef.current, [createTileOverlayLayer({ urlTemplate, opacity, zIndex, maxZoom })]),
    [mapRef, urlTemplate, opacity, zIndex, maxZoom],
  );
  return null;
}

/** The preview's MapSurface. `directoryZoomRange` is null unless the tiles come from a directory. */
export function LeafletMapSurface({ ref, directoryZoomRange, mapType, tileOverlays, drawing, padding, ...props }) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const cameraRef = useRef(props.initialCamera);
  const isOnline = useStore(simulation, (state) => state.isOnline);

  const reportMove = useEffectEvent(() => props.onCameraMove(readCamera(mapRef.current, padding)));
  const reportIdle = useEffectEvent(() => {
    cameraRef.current = readCamera(mapRef.current, padding);
    props.onCameraIdle(cameraRef.current);
  });
  const reportPress = useEffectEvent(({ lat, lng }) => props.onPress?.({ lat, lng }));
  const reportTilesLoaded = useEffectEvent(() => props.onTilesLoaded?.());

  const createMap = useEffectEvent(() => {
    const { isInteractive, initialCamera } = props;
    const gestures = { dragging: isInteractive, scrollWheelZoom: isInteractive, touchZoom: isInteractive };
    const leafletMap = L.map(containerRef.current, { ...MAP_OPTIONS, ...gestures });
    applyCamera(leafletMap, initialCamera, padding);
    return leafletMap;
  });

  useLayoutEffect(() => {
    const leafletMap = createMap();
    leafletMap.on("move", () => reportMove());
    leafletMap.on("moveend", () => reportIdle());
    leafletMap.on("click", ({ latlng }) => reportPress(latlng.wrap()));
    mapRef.current = leafletMap;
    return () => leafletMap.remove();
  }, []);

  // As on a phone, the camera's center stays at the center of the padded rectangle.
  // MapCanvas creates a new `padding` object whenever the size changes too.
  useEffect(() => {
    const camera = cameraRef.current;
    mapRef.current.invalidateSize();
    applyCamera(mapRef.current, camera, padding);
  }, [padding]);

  useEffect(() => {
    if (mapType !== "none" && isOnline) {
      return addLayers(mapRef.current, [
        createBaseLayer(mapType, directoryZoomRange).on("load", () => reportTilesLoaded()),
      ]);
    }
  }, [mapType, isOnline, directoryZoomRange]);

  useEffect(() => addLayers(mapRef.current, createDrawingLayers(drawing, mapRef.current.getCenter().lng)), [drawing]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => applyCamera(mapRef.current, camera, padding),
    takeSnapshot: () => toJpeg(containerRef.current, { skipFonts: true, pixelRatio: 2 }),
  }));

  return (
    <div
      ref={containerRef}
      data-testid="map-surface"
      style={{ position: "absolute", inset: 0, zIndex: 0, background: "#A7ADB8" }}
    >
      {tileOverlays.map(({ key, ...overlay }) => (
        <TileOverlay key={key} mapRef={mapRef} {...overlay} />
      ))}
      <span style={{ ...LOGO_STYLE, left: padding.left + 12, bottom: padding.bottom + 6 }}>Preview</span>
    </div>
  );
}
