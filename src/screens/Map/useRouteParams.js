import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { requireRecord } from "../../services/library/requireRecord";
import { useLocalizer, useServices, useStores } from "../../state/AppContext";
import { computeBounds } from "../../utils/geometry/bounds";
import { useInputMode } from "./useInputMode";
import { useLeaveEdit } from "./useLeaveEdit";

/**
 * Carries out the route's `camera`, `bounds`, `addedPoint` and `editedMeasurementId` once the map is laid out, then
 * clears them so that each acts once. Returns the state of the task that opens a measurement for editing.
 */
export function useRouteParams(commands, isMapReady) {
  const { t } = useLocalizer();
  const { library } = useServices();
  const { draft } = useStores();
  const { showToast } = useOverlays();
  const navigation = useNavigation();
  const { params } = useRoute();
  const isFocused = useIsFocused();
  const { isWalking } = useInputMode();
  const { confirmDiscard } = useLeaveEdit();

  const opening = useCancellableMutation({
    meta: { invalidates: [] },
    async mutationFn(measurementId, taskOptions) {
      const measurement = requireRecord(await library.getMeasurement(measurementId), "measurement", measurementId);
      const { editing, startEditing } = draft.getState();
      const isResumed = editing?.measurementId === measurementId && editing.isChanged;
      if (!isResumed && (await confirmDiscard())) {
        await startEditing(measurement, taskOptions);
      }
      if (draft.getState().editing?.measurementId === measurementId) {
        commands.fitBounds(computeBounds(measurement.points));
      }
    },
  });

  useEffect(() => navigation.addListener("blur", opening.cancel), [navigation, opening.cancel]);

  const applyParams = useEffectEvent(({ camera, bounds, addedPoint, editedMeasurementId }) => {
    if (camera) {
      commands.moveCamera(camera);
    } else if (bounds) {
      commands.fitBounds(bounds);
    }
    // The track joins whatever shape is on the map when the walk ends, so that shape must not change meanwhile.
    if (isWalking && (addedPoint || editedMeasurementId)) {
      showToast(t("walk.finishFirst"), { tone: "info" });
    } else if (addedPoint) {
      draft.getState().appendVertex(addedPoint);
    } else if (editedMeasurementId) {
      opening.mutate(editedMeasurementId);
    }
  });

  useEffect(() => {
    if (isMapReady && isFocused && params && Object.keys(params).length > 0) {
      navigation.replaceParams({});
      applyParams(params);
    }
  }, [isFocused, isMapReady, navigation, params]);

  // A small shape is measured in one step, and shows no progress.
  return { ...opening, showsProgress: opening.isPending && opening.progress > 0 };
}
