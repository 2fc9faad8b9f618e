import { useIsFocused } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useLocalizer, usePlatform } from "../../state/AppContext";
import { EMPTY_DRAWING } from "../../utils/geometry/mapDrawing";
import { fitCameraToBounds, NO_PADDING } from "../../utils/geometry/viewport";
import { MapStatusOverlay } from "../tiles/MapStatusOverlay";
import { useMapTiles } from "../tiles/useMapTiles";
import { ScaleBar } from "./ScaleBar";

const FIT_MARGIN = 36;

function SizedMapCanvas({
  ref,
  frame,
  initialCamera,
  initialBounds,
  drawing = EMPTY_DRAWING,
  isInteractive = true,
  showsScaleBar = true,
  sourceId,
  renderOverlay,
  onPress,
  onViewportMove,
  onViewportIdle,
  onTilesLoaded,
  onStatusHeightChange,
}) {
  const { MapSurface } = usePlatform();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const surfaceRef = useRef(null);
  const [camera, setCamera] = useState(() => initialCamera ?? fitCameraToBounds(initialBounds, frame, FIT_MARGIN));
  const [isMoving, setIsMoving] = useState(false);
  const movingCameraRef = useRef(null);
  const viewport = useMemo(() => ({ ...camera, ...frame }), [camera, frame]);
  const tiles = useMapTiles({ viewport, sourceId, isActive: isFocused });

  const reportViewport = useEffectEvent(() => onViewportIdle?.(viewport));
  useEffect(() => void reportViewport(), [viewport]);

  // Memoized, because a drag renders this component with a new `drawing` on every frame.
  const scaleBar = useMemo(() => <ScaleBar viewport={viewport} />, [viewport]);
  const statusOverlay = useMemo(
    () => <MapStatusOverlay status={tiles.status} padding={frame.padding} onHeightChange={onStatusHeightChange} />,
    [tiles.status, frame.padding, onStatusHeightChange],
  );

  // React Native views trail a moving native map, so they are hidden until it stops.
  const overlayOpacity = useSharedValue(1);
  const overlayStyle = useAnimatedStyle(() => ({ opacity: overlayOpacity.get() }));
  useEffect(() => overlayOpacity.set(isMoving ? 0 : withTiming(1, { duration: 120 })), [isMoving, overlayOpacity]);

  function handleCameraMove(movingCamera) {
    movingCameraRef.current = movingCamera;
    setIsMoving(true);
    tiles.prefetchViewport({ ...movingCamera, ...frame });
    onViewportMove?.({ ...movingCamera, ...frame });
  }

  function handleCameraIdle(idleCamera) {
    movingCameraRef.current = null;
    setCamera((previousCamera) => (isEqual(previousCamera, idleCamera) ? previousCamera : idleCamera));
    setIsMoving(false);
  }

  function moveCamera(target, { isAnimated = true } = {}) {
    const targetCamera = { ...camera, ...target };
    if (surfaceRef.current) {
      surfaceRef.current.moveCamera(targetCamera, { isAnimated: isAnimated && !isMotionReduced });
    } else {
      handleCameraIdle(targetCamera);
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera,
    fitBounds: (bounds, options) => moveCamera(fitCameraToBounds(bounds, frame, FIT_MARGIN), options),
    getViewport: () => ({ ...viewport, ...movingCameraRef.current }),
    takeSnapshot: () => surfaceRef.current.takeSnapshot(),
    getTileStatus: () => tiles.status,
  }));

  // Android restores shapes and tiles as first mounted after navigating back, so an unfocused map is unmounted.
  if (!isFocused) {
    return null;
  }
  return (
    <>
      <MapSurface
        ref={surfaceRef}
        initialCamera={camera}
        padding={frame.padding}
        isInteractive={isInteractive}
        mapType={tiles.mapType}
        tileOverlays={tiles.tileOverlays}
        drawing={drawing}
        onPress={onPress}
        onCameraMove={handleCameraMove}
        onCameraIdle={handleCameraIdle}
        onTilesLoaded={onTilesLoaded}
      />
      <Animated.View pointerEvents={isMoving ? "none" : "box-none"} style={[StyleSheet.absoluteFill, overlayStyle]}>
        {showsScaleBar && scaleBar}
        {renderOverlay?.(viewport)}
      </Animated.View>
      {statusOverlay}
    </>
  );
}

/**
 * Every map in the app. It fills its parent, and shows the user's map style and layers under `drawing`.
 *
 * It starts at `initialCamera`, or else fitted to `initialBounds`. `padding` is the part that panels cover: the camera's
 * center and the attribution stay inside the rest. `renderOverlay(viewport)` returns absolutely positioned views.
 * `sourceId` shows one tile source instead of the user's style. The ref, set after the first layout, has
 * `moveCamera({ center?, zoom? })`, `fitBounds(bounds)`, `getViewport()`, `getTileStatus()` and `takeSnapshot()`,
 * which resolves with a data URI.
 */
export function MapCanvas({ padding = NO_PADDING, ...canvasProps }) {
  const { t } = useLocalizer();
  const [size, setSize] = useState(null);
  const { top, right, bottom, left } = padding;
  const frame = useMemo(
    () => size && { ...size, padding: { top, right, bottom, left } },
    [size, top, right, bottom, left],
  );

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen below another one can report an empty layout.
    if (width > 0 && height > 0 && !isEqual(size, { width, height })) {
      setSize({ width, height });
    }
  }

  return (
    <View
      testID="map-canvas"
      aria-label={t("mapCanvas.label")}
      className="flex-1 overflow-hidden bg-disabled"
      onLayout={handleLayout}
    >
      {frame && <SizedMapCanvas frame={frame} {...canvasProps} />}
    </View>
  );
}
