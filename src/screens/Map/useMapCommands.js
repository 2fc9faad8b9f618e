import { useOverlays } from "../../components/overlays/useOverlays";
import { usePlatform, useStores } from "../../state/AppContext";
import { getActiveRing, getRing } from "../../utils/draftEdits";
import { createScreenProjection, fitCameraToBounds } from "../../utils/geometry/viewport";
import { CoordinateEntrySheet } from "./coordinateEntry/CoordinateEntrySheet";
import { useInputMode } from "./useInputMode";

// In screen points.
const DOUBLE_TAP_DISTANCE = 16;
const FIT_MARGIN = 64;
const REVEAL_MARGIN = 40;

// Below this zoom a field is too small to work on.
export const MIN_WORKING_ZOOM = 13;
const WORKING_ZOOM = 18;

/** Returns the screen's operations that involve both the camera and the draft. */
export function useMapCommands(mapRef, findSnap) {
  const { haptics } = usePlatform();
  const { draft } = useStores();
  const { openOverlay } = useOverlays();
  const { mode } = useInputMode();

  const getViewport = () => mapRef.current.getViewport();
  const moveCamera = (camera) => mapRef.current?.moveCamera(camera);

  /** Moves the camera only when `point` is out of sight, close to the view's edge, or seen from too far. */
  function revealPoint(point) {
    if (!mapRef.current) {
      return;
    }
    const viewport = getViewport();
    const { width, height, padding, zoom } = viewport;
    const { x, y } = createScreenProjection(viewport).project(point);
    const edgeDistance = Math.min(x, width - x, y - padding.top, height - padding.bottom - y);
    if (edgeDistance < REVEAL_MARGIN || zoom < MIN_WORKING_ZOOM) {
      moveCamera({ center: { lat: point.lat, lng: point.lng }, zoom: zoom < MIN_WORKING_ZOOM ? WORKING_ZOOM : zoom });
    }
  }

  function appendSnappedVertex(point) {
    const snap = findSnap(point);
    if (draft.getState().appendVertex(snap?.point ?? point) && snap) {
      haptics.playSelection();
    }
  }

  function appendAndReveal(point) {
    const isAdded = draft.getState().appendVertex(point);
    if (isAdded) {
      revealPoint(point);
    }
    return isAdded;
  }

  /** The second tap of a double tap can arrive before the new vertex has its handle. */
  function isNearLastVertex(point) {
    const lastPoint = getActiveRing(draft.getState()).at(-1);
    if (!lastPoint) {
      return false;
    }
    const [first, second] = [lastPoint, point].map(createScreenProjection(getViewport()).project);
    return Math.hypot(first.x - second.x, first.y - second.y) < DOUBLE_TAP_DISTANCE;
  }

  return {
    moveCamera,
    revealPoint,
    fitBounds: (bounds) => moveCamera(fitCameraToBounds(bounds, getViewport(), FIT_MARGIN)),
    appendCenterVertex: () => appendSnappedVertex(getViewport().center),

    handleMapPress(point) {
      if (mode !== "tap") {
        draft.getState().selectVertex(null);
      } else if (!isNearLastVertex(point)) {
        haptics.playTap();
        appendSnappedVertex(point);
      }
    },

    async appendByCoordinates() {
      const previousPoint = getActiveRing(draft.getState()).at(-1);
      const point = await openOverlay(CoordinateEntrySheet, { previousPoint, onAdd: appendAndReveal });
      if (point) {
        appendAndReveal(point);
      }
    },

    async correctByCoordinates(vertex) {
      const ring = getRing(draft.getState(), vertex.ringIndex);
      const point = await openOverlay(CoordinateEntrySheet, {
        previousPoint: ring[vertex.vertexIndex - 1],
        initialPoint: ring[vertex.vertexIndex],
      });
      if (point && draft.getState().moveVertex(vertex, { lat: point.lat, lng: point.lng })) {
        revealPoint(point);
      }
    },
  };
}
