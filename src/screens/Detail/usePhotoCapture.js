import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, usePlatform, useServices, useStores } from "../../state/AppContext";

/** Adds photos from the camera or the gallery. `addition` is the cancellable mutation that stores them. */
export function usePhotoCapture(measurementId) {
  const { t } = useLocalizer();
  const { device, photoPicker } = usePlatform();
  const { photos } = useServices();
  const { takePhoto, pickPhotos } = useStores().library.getState();
  const { showToast } = useOverlays();
  const queryClient = useQueryClient();

  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ["cameraPermission"],
    queryFn: photoPicker.getCameraPermission,
  });
  // The user may have changed the permission in the system's settings.
  useEffect(() => device.subscribeToAppState(() => refetchPermission()), [device, refetchPermission]);

  const addition = useCancellableMutation({
    mutationFn: (uris, task) => photos.addPickedPhotos(measurementId, uris, task),
    meta: { invalidates: [] },
    onSuccess: (addedPhotos) => showToast(t("detail.photos.added", { count: addedPhotos.length })),
    // The photos before a failure or a cancellation have been stored too.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ["library"] }),
  });

  const picking = useMutation({
    mutationFn: (openPicker) => openPicker(measurementId),
    meta: { invalidates: [] },
    onSuccess: (uris) => uris.length > 0 && addition.mutate(uris),
    onSettled: () => refetchPermission(),
  });

  return {
    addition,
    isPicking: picking.isPending,
    isCameraBlocked: permission !== undefined && !permission.isGranted && !permission.canAskAgain,
    addFromCamera: () => picking.mutate(takePhoto),
    addFromGallery: () => picking.mutate(pickPhotos),
  };
}
