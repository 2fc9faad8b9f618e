import { useEffect, useEffectEvent, useRef } from "react";
import { convertToCamera, convertToNativeCamera } from "./coordinates";

const ANIMATION_DURATION_MS = 600;

/**
 * Moves and reports the camera of the MapView in `mapRef`. Region events carry the center of the visible region, which
 * differs from the camera's when the map has padding, so each one is followed by a request for the camera.
 */
export function useNativeCamera(mapRef, { isReady, initialCamera, padding, onCameraMove, onCameraIdle }) {
  const targetCameraRef = useRef(initialCamera);
  const idleCountRef = useRef(0);
  const isReadingRef = useRef(false);

  // The request rejects when the map unmounts before it is answered.
  const readCamera = () => mapRef.current.getCamera().then(convertToCamera, () => null);

  // The platforms disagree on whether padding shifts the center, and ignore a move before the map is ready.
  const restoreCamera = useEffectEvent(() => {
    mapRef.current.setCamera(convertToNativeCamera(targetCameraRef.current));
    onCameraIdle(targetCameraRef.current);
  });
  useEffect(() => {
    if (isReady) {
      restoreCamera();
    }
  }, [isReady, padding]);

  async function handleRegionChange() {
    if (!isReady || isReadingRef.current) {
      return;
    }
    const idleCount = idleCountRef.current;
    isReadingRef.current = true;
    const camera = await readCamera();
    isReadingRef.current = false;
    if (camera && idleCount === idleCountRef.current) {
      onCameraMove(camera);
    }
  }

  async function handleRegionChangeComplete() {
    if (!isReady) {
      return;
    }
    idleCountRef.current += 1;
    const camera = await readCamera();
    if (camera) {
      targetCameraRef.current = camera;
      onCameraIdle(camera);
    }
  }

  function moveCamera(camera, { isAnimated }) {
    targetCameraRef.current = camera;
    if (isReady && isAnimated) {
      mapRef.current.animateCamera(convertToNativeCamera(camera), { duration: ANIMATION_DURATION_MS });
    } else if (isReady) {
      mapRef.current.setCamera(convertToNativeCamera(camera));
    }
  }

  return { moveCamera, handleRegionChange, handleRegionChangeComplete };
}
