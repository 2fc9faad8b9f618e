import { useMutation } from "@tanstack/react-query";
import { useLocalizer, useServices } from "../../state/AppContext";
import { useOverlays } from "../overlays/useOverlays";

/**
 * Returns a function that confirms with the counts of what goes, deletes `scope`, and resolves with true once it has.
 * `name` names the project, the folder or the only measurement; `folderCount` is a project's.
 */
export function useScopeDeletion() {
  const { t } = useLocalizer();
  const { library } = useServices();
  const { confirmAction, showToast, showError } = useOverlays();
  const deletion = useMutation({ mutationFn: library.deleteScope, meta: { showsOwnError: true } });

  function describeDeletion(scope, { name, folderCount = 0, measurementCount, photoCount }) {
    const contents = [
      folderCount > 0 && t("library.folderCount", { count: folderCount }),
      measurementCount > 0 && !scope.measurementIds && t("common.measurementCount", { count: measurementCount }),
      photoCount > 0 && t("common.photoCount", { count: photoCount }),
    ].filter(Boolean);
    return {
      title: name
        ? t("library.deletion.title", { name })
        : t("library.deletion.countTitle", { count: measurementCount }),
      message:
        contents.length > 0
          ? t("library.deletion.contentsMessage", { contents: contents.join("\n") })
          : t("library.deletion.message"),
    };
  }

  return async function deleteScope(scope, { name, folderCount } = {}) {
    try {
      const description = describeDeletion(scope, { name, folderCount, ...(await library.getScopeTotals(scope)) });
      if (!(await confirmAction({ ...description, confirmLabel: t("common.delete"), isDestructive: true }))) {
        return false;
      }
      await deletion.mutateAsync(scope);
      showToast(t("library.deletion.done"));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
