import { noop } from "es-toolkit";
import * as v from "valibot";
import { AppError } from "../utils/AppError";
import { idSchema } from "../utils/schemas/librarySchemas";
import { createPersistedStore } from "./createPersistedStore";

const MAX_PICKED_PHOTO_COUNT = 20;

const schema = v.object({ pickerMeasurementId: v.nullable(idSchema) });

/**
 * Opens the camera and the gallery. Android may destroy the app while either is open, so `pickerMeasurementId` is stored
 * first, and the next start attaches the pending result and sets `recoveredMeasurementId`.
 */
export function createLibraryStore({ services, storage, queryClient, showError }) {
  const { photos, platform } = services;
  const { photoPicker } = platform;

  return createPersistedStore({ name: "library", storage, schema }, (set, get) => {
    async function runPicker(measurementId, openPicker) {
      await set({ pickerMeasurementId: measurementId });
      try {
        return await openPicker();
      } finally {
        set({ pickerMeasurementId: null });
      }
    }

    async function attachPendingPhotos(measurementId) {
      set({ pickerMeasurementId: null });
      const addedPhotos = await photos.addPickedPhotos(measurementId, await photoPicker.takePendingPhotos());
      if (addedPhotos.length > 0) {
        queryClient.invalidateQueries();
        set({ recoveredMeasurementId: measurementId });
      }
    }

    return {
      pickerMeasurementId: null,
      recoveredMeasurementId: null,

      async initialize() {
        // Orphaned files only take space, so a failure to delete them must not stop the start.
        await photos.deleteOrphanedFiles().catch(noop);
        if (get().pickerMeasurementId) {
          attachPendingPhotos(get().pickerMeasurementId).catch(showError).then(photos.deletePickerLeftovers);
        } else {
          await photos.deletePickerLeftovers();
        }
      },

      /** Resolves with the URIs for `photos.addPickedPhotos`. Rejects with the code "camera_denied". */
      async takePhoto(measurementId) {
        const { isGranted } = await photoPicker.requestCameraPermission();
        if (!isGranted) {
          throw new AppError("camera_denied", "the camera permission is not granted");
        }
        return runPicker(measurementId, photoPicker.takePhoto);
      },

      pickPhotos: (measurementId) =>
        runPicker(measurementId, () => photoPicker.pickPhotos({ maxCount: MAX_PICKED_PHOTO_COUNT })),

      clearRecoveredMeasurement: () => set({ recoveredMeasurementId: null }),
    };
  });
}
