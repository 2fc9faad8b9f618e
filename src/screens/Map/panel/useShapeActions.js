import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { useLocalizer, usePlatform, useServices, useStores } from "../../../state/AppContext";
import { getActiveRingIndex } from "../../../utils/draftEdits";
import { countVertices } from "../../../utils/geometry/ring";
import { summarizeAnalysis } from "../../../utils/geometry/shapeAnalysis";
import { SaveSheet } from "./SaveSheet";

const MAX_UNCONFIRMED_CLEAR_COUNT = 2;
const SAVE_EDIT_KEY = ["saveEdit"];

/** Returns the operations on the whole shape that ask the user something first. */
export function useShapeActions() {
  const { t } = useLocalizer();
  const { haptics } = usePlatform();
  const { library } = useServices();
  const { draft, mapView } = useStores();
  const { confirmAction, openOverlay, showToast, showError } = useOverlays();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function showSavedMeasurement(measurementId) {
    haptics.playSuccess();
    showToast(t("map.save.done"));
    navigation.navigate("Detail", { measurementId });
  }

  async function saveAsNew() {
    const { lastFolderId } = mapView.getState();
    const lastFolder = lastFolderId && (await library.getFolderSummary(lastFolderId));
    const state = draft.getState();
    const measurement = await openOverlay(SaveSheet, {
      kind: state.kind,
      figures: summarizeAnalysis(state),
      initialName: state.editing?.name,
      initialColor: state.editing?.color,
      initialFolderId: lastFolder ? lastFolderId : null,
    });
    if (measurement) {
      mapView.getState().setLastFolderId(measurement.folderId);
      showSavedMeasurement(measurement.id);
    }
  }

  async function offerSaveAsNew() {
    const isConfirmed = await confirmAction({
      title: t("map.edit.deletedTitle"),
      message: t("map.edit.deletedMessage"),
      confirmLabel: t("map.edit.saveAsNew"),
    });
    if (isConfirmed) {
      await saveAsNew();
    }
  }

  const editSaving = useMutation({
    mutationKey: SAVE_EDIT_KEY,
    mutationFn: () => draft.getState().saveEdit(),
    meta: { showsOwnError: true },
    onSuccess: (_result, measurementId) => showSavedMeasurement(measurementId),
    onError: (error) =>
      void (error.code === "measurement_not_found" ? offerSaveAsNew().catch(showError) : showError(error)),
  });

  return {
    isSaving: editSaving.isPending,

    saveShape() {
      const { editing } = draft.getState();
      if (queryClient.isMutating({ mutationKey: SAVE_EDIT_KEY }) > 0) {
        return;
      }
      if (editing) {
        editSaving.mutate(editing.measurementId);
      } else {
        saveAsNew().catch(showError);
      }
    },

    async clearShape() {
      const count = countVertices(draft.getState());
      const isConfirmed =
        count <= MAX_UNCONFIRMED_CLEAR_COUNT ||
        (await confirmAction({
          title: t("map.clear.title"),
          message: t("map.clear.message", { count }),
          confirmLabel: t("map.clear.confirm"),
          isDestructive: true,
        }));
      if (isConfirmed) {
        draft.getState().clearDraft();
      }
    },

    async changeKind(kind) {
      const isConfirmed =
        draft.getState().holes.length === 0 ||
        (await confirmAction({
          title: t("map.more.dropExclusionsTitle"),
          message: t("map.more.dropExclusionsMessage"),
          confirmLabel: t("map.more.dropExclusionsConfirm"),
          isDestructive: true,
        }));
      if (isConfirmed) {
        draft.getState().setKind(kind);
      }
    },

    cancelHole: () =>
      draft.getState().isDrawingHole && draft.getState().deleteHole(getActiveRingIndex(draft.getState())),
  };
}
