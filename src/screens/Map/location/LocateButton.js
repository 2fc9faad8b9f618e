import { clamp } from "es-toolkit";
import { IconButton } from "../../../components/IconButton";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { useCancellableMutation } from "../../../components/useCancellableMutation";
import { useLocalizer, usePlatform, useStores } from "../../../state/AppContext";
import { computeMetersPerPoint, MIN_ZOOM } from "../../../utils/geometry/viewport";
import { useLocationWatch } from "./useLocationWatch";

const MAX_LOCATE_ZOOM = 18;
const MAX_ACCURACY_RADIUS_PT = 110;

/** Returns the closest camera that shows the whole accuracy circle. */
function createFixCamera({ lat, lng, accuracyM }) {
  const center = { lat, lng };
  const zoom = Math.log2((computeMetersPerPoint({ center, zoom: 0 }) * MAX_ACCURACY_RADIUS_PT) / accuracyM);
  return { center, zoom: clamp(zoom, MIN_ZOOM, MAX_LOCATE_ZOOM) };
}

/** Finds the user and calls `onLocated({ center, zoom })`. From then on the position stays up to date. */
export function LocateButton({ onLocated }) {
  const { t, formatError } = useLocalizer();
  const { device } = usePlatform();
  const { location } = useStores();
  const { showToast, showError } = useOverlays();
  const settingsAction = { label: t("common.openSettings"), onPress: device.openSystemSettings };

  const locating = useCancellableMutation({
    mutationFn: (_variables, { signal }) => location.getState().locate({ signal }),
    meta: { invalidates: [], showsOwnError: true },
    onSuccess(fix) {
      onLocated(createFixCamera(fix));
      if (location.getState().access === "coarse") {
        showToast(t("location.approximate"), { tone: "info", action: settingsAction });
      }
    },
    onError(error) {
      if (error.code === "location_denied") {
        showToast(formatError(error), { tone: "error", action: settingsAction });
      } else {
        showError(error);
      }
    },
  });
  useLocationWatch(locating.isPending || locating.isSuccess);

  return (
    <IconButton
      variant="floating"
      icon="navigate"
      label={t("location.locate")}
      isBusy={locating.isPending}
      onPress={locating.mutate}
    />
  );
}
