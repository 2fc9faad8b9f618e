import { clamp } from "es-toolkit";
import * as v from "valibot";
import { MAX_ZOOM, MIN_ZOOM } from "../utils/geometry/viewport";
import { getRegionCamera } from "../utils/regionCameras";
import { createRangeSchema } from "../utils/schemas/numberSchemas";
import { createPersistedStore } from "./createPersistedStore";

const mapViewSchema = v.object({
  camera: v.object({
    center: v.object({
      lat: createRangeSchema({ min: -90, max: 90 }),
      lng: createRangeSchema({ min: -180, max: 180 }),
    }),
    zoom: createRangeSchema({ min: MIN_ZOOM, max: MAX_ZOOM }),
  }),
  mode: v.picklist(["tap", "center", "walk"]),
  showsFirstUseHint: v.boolean(),
  lastFolderId: v.nullable(v.string()),
});

/** Holds how the Map screen was left. */
export function createMapViewStore({ services, storage }) {
  const [{ regionCode }] = services.platform.device.getLocales();
  return createPersistedStore({ name: "mapView", storage, schema: mapViewSchema }, (set) => ({
    camera: getRegionCamera(regionCode),
    mode: "tap",
    showsFirstUseHint: true,
    lastFolderId: null,

    setCamera: ({ center, zoom }) => set({ camera: { center, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) } }),
    setMode: (mode) => set({ mode }),
    setLastFolderId: (lastFolderId) => set({ lastFolderId }),
    hideFirstUseHint: () => set({ showsFirstUseHint: false }),
  }));
}
