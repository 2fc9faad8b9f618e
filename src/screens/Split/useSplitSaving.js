import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useExclusiveMutation } from "../../components/useExclusiveMutation";
import { useLocalizer, useServices } from "../../state/AppContext";

/** Returns `{ saveSplit(split), isSaving }`, and asks before the user leaves with edits that are not saved. */
export function useSplitSaving(measurement, { savedSplit, isEdited }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { splits } = useServices();
  const { confirmAction, showToast } = useOverlays();
  const isSavedRef = useRef(false);

  const mutation = useExclusiveMutation({
    mutationFn: (split) => splits.saveSplit(measurement, split),
    meta: { invalidates: [["split"]] },
    onSuccess(_result, { kind }) {
      if (navigation.isFocused()) {
        isSavedRef.current = true;
        navigation.goBack();
      }
      showToast(t(`split.saved.${kind}`));
    },
  });

  function confirmDiscard() {
    return confirmAction({
      title: t("split.discard.title"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
  }

  usePreventRemove(isEdited, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function confirmReplacement() {
    return confirmAction({
      icon: "swap-horizontal",
      title: t(`split.replacement.title.${savedSplit.kind}`),
      message: t("split.replacement.message"),
      confirmLabel: t("split.replacement.action"),
    });
  }

  async function saveSplit(split) {
    if (!savedSplit || savedSplit.kind === split.kind || (await confirmReplacement())) {
      mutation.mutate(split);
    }
  }

  return { saveSplit, isSaving: mutation.isPending };
}
