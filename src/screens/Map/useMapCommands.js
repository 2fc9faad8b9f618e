import { clamp } from "es-toolkit";
import { useOverlays } from "../../components/overlays/useOverlays";
import { usePlatform, useStores } from "../../state/AppContext";
import { getActiveRing, getRing } from "../../utils/draftEdits";
import { createScreenProjection, fitCameraToBounds, getScreenCenter } from "../../utils/geometry/viewport";
import { CoordinateEntrySheet } from "./coordinateEntry/CoordinateEntrySheet";
import { useInputMode } from "./useInputMode";

// In screen points.
const DOUBLE_TAP_DISTANCE = 16;
const MIN_FIT_MARGIN = 24;
const MAX_FIT_MARGIN = 64;
const REVEAL_MARGIN = 40;

// Below this zoom a field is too small to work on.
export const MIN_WORKING_ZOOM = 13;
const WORKING_ZOOM = 18;

/**
 * Returns the screen's operations that involve both the camera and the draft. A card hides the lowest
 * `coveredHeight` points of the padded map.
 */
export function useMapCommands(mapRef, { findSnap, coveredHeight }) {
  const { haptics } = usePlatform();
  const { draft } = useStores();
  const { openOverlay } = useOverlays();
  const { mode } = useInputMode();

  const getViewport = () => mapRef.current.getViewport();
  const moveCamera = (camera) => mapRef.current?.moveCamera(camera);

  function centerAboveCard(camera) {
    const viewport = { ...getViewport(), ...camera };
    const { x, y } = getScreenCenter(viewport);
    const center = createScreenProjection(viewport).unproject({ x, y: y + coveredHeight / 2 });
    moveCamera({ center, zoom: camera.zoom });
  }

  /** Centers `point` in the uncovered part of the map, when it is near that part's edge or seen from too far. */
  function revealPoint(point, { minZoom = MIN_WORKING_ZOOM } = {}) {
    if (!mapRef.current) {
      return;
    }
    const viewport = getViewport();
    const { width, height, padding } = viewport;
    const freeHeight = height - padding.top - padding.bottom - coveredHeight;
    const { x, y } = createScreenProjection(viewport).project(point);
    const edgeDistance = Math.min(x, width - x, y - padding.top, padding.top + freeHeight - y);
    const zoom = viewport.zoom < minZoom ? Math.max(minZoom, WORKING_ZOOM) : viewport.zoom;
    if (edgeDistance < Math.min(REVEAL_MARGIN, freeHeight / 4) || zoom !== viewport.zoom) {
      centerAboveCard({ center: point, zoom });
    }
  }

  function fitBounds(bounds) {
    const viewport = getViewport();
    const height = viewport.height - coveredHeight;
    const margin = clamp((height - viewport.padding.top - viewport.padding.bottom) / 6, MIN_FIT_MARGIN, MAX_FIT_MARGIN);
    centerAboveCard(fitCameraToBounds(bounds, { ...viewport, height }, margin));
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
    fitBounds,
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
