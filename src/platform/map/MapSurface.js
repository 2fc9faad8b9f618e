import { useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { PROVIDER_GOOGLE, UrlTile } from "react-native-maps";
import { MAX_ZOOM, MIN_ZOOM } from "../../utils/geometry/viewport";
import { convertToNativeCamera, convertToPoint } from "./coordinates";
import { MapShapes } from "./MapShapes";
import { useNativeCamera } from "./useNativeCamera";

// The views above the map are placed by Web Mercator, which holds only without rotation and pitch.
const FIXED_PROPS = {
  provider: PROVIDER_GOOGLE,
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  rotateEnabled: false,
  pitchEnabled: false,
  paddingAdjustmentBehavior: "never",
  poiClickEnabled: false,
  showsBuildings: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  userInterfaceStyle: "light",
};

/** Draws Google's map, tile overlays and a drawing. The ref has `moveCamera(camera, { isAnimated })` and `takeSnapshot()`. */
export function MapSurface({
  ref,
  isInteractive,
  mapType,
  tileOverlays,
  drawing,
  onPress,
  onTilesLoaded,
  ...cameraProps
}) {
  const mapRef = useRef(null);
  const touchPositionRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialNativeCamera] = useState(() => convertToNativeCamera(cameraProps.initialCamera));
  const camera = useNativeCamera(mapRef, { isReady, ...cameraProps });

  useImperativeHandle(ref, () => ({
    moveCamera: camera.moveCamera,
    async takeSnapshot() {
      const base64 = await mapRef.current.takeSnapshot({ format: "jpg", quality: 0.9, result: "base64" });
      return `data:image/jpeg;base64,${base64}`;
    },
  }));

  function recordTouchPosition({ nativeEvent }) {
    touchPositionRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  // On iOS a place label swallows the tap and reports the label's own coordinate.
  async function handlePlacePress() {
    if (touchPositionRef.current) {
      onPress?.(convertToPoint(await mapRef.current.coordinateForPoint(touchPositionRef.current)));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={recordTouchPosition}>
      <MapView
        ref={mapRef}
        {...FIXED_PROPS}
        style={StyleSheet.absoluteFill}
        initialCamera={initialNativeCamera}
        mapPadding={cameraProps.padding}
        // iOS reports that it is ready when tiles start to render, which "none" never does.
        mapType={mapType === "none" && !isReady ? "satellite" : mapType}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => onTilesLoaded?.()}
        onPress={({ nativeEvent }) => onPress?.(convertToPoint(nativeEvent.coordinate))}
        onPoiClick={Platform.OS === "ios" ? handlePlacePress : undefined}
        onRegionChange={camera.handleRegionChange}
        onRegionChangeComplete={camera.handleRegionChangeComplete}
      >
        {tileOverlays.map(({ key, urlTemplate, opacity, zIndex, maxZoom }) => (
          <UrlTile key={key} urlTemplate={urlTemplate} opacity={opacity} zIndex={zIndex} maximumZ={maxZoom} />
        ))}
        <MapShapes drawing={drawing} />
      </MapView>
    </View>
  );
}
