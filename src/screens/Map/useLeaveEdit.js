import { useNavigation } from "@react-navigation/native";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useLocalizer, useServices, useStores } from "../../state/AppContext";
import { useInputMode } from "./useInputMode";

export function useLeaveEdit() {
  const { t } = useLocalizer();
  const { library } = useServices();
  const { draft } = useStores();
  const { confirmAction, showToast } = useOverlays();
  const navigation = useNavigation();
  const { isWalking } = useInputMode();

  /** Resolves with true when there is no changed edit, or the user gives it up. */
  async function confirmDiscard() {
    const { editing } = draft.getState();
    return (
      !editing?.isChanged ||
      confirmAction({
        title: t("map.edit.discardTitle"),
        message: t("map.edit.discardMessage", { name: editing.name }),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      })
    );
  }

  /** Returns to the measurement's Detail screen, if it still exists. */
  async function cancelEdit() {
    const { editing, stopEditing } = draft.getState();
    if (isWalking) {
      showToast(t("walk.finishFirst"), { tone: "info" });
    } else if (editing && (await confirmDiscard())) {
      await stopEditing();
      if (await library.getMeasurementAttributes(editing.measurementId)) {
        navigation.navigate("Detail", { measurementId: editing.measurementId });
      }
    }
  }

  return { confirmDiscard, cancelEdit };
}
