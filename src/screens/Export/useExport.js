import { useRef } from "react";
import { useOverlays } from "../../components/overlays/useOverlays";
import { usePremium } from "../../components/premium/usePremium";
import { useCancellableMutation } from "../../components/useCancellableMutation";
import { useLocalizer, useServices, useStores } from "../../state/AppContext";
import { EXPORT_FORMATS } from "../../utils/formats/export/exportFormats";
import { assertReportFits, isTrueToScale } from "../../utils/formats/export/exportLimits";
import { usePictureStage } from "./usePictureStage";

/** Returns `startExport(format)` and, while it runs, `{ runningFormat, stageView, progress, cancel }`. */
export function useExport({ content, title, includesSplits }) {
  const { exports } = useServices();
  const { settings } = useStores();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { confirmAction, showError, showToast } = useOverlays();
  const { requireFeature } = usePremium();
  const { stageView, createStage, clearStage } = usePictureStage();
  const isStartedRef = useRef(false);

  const mutation = useCancellableMutation({
    mutationFn(format, options) {
      const request = { format, content, title, includesSplits, localizer, settings: settings.getState() };
      return exports.shareExport({ ...request, stage: createStage(options.signal) }, options);
    },
    // Whether the user sent the file or closed the share sheet cannot be detected.
    onSuccess: () => showToast(t("export.fileCreated")),
    onSettled: clearStage,
    meta: { invalidates: [], showsOwnError: true },
  });

  async function confirmFormat(format) {
    // Before the Premium screen, so that nobody pays for a report that is then refused.
    if (format === "pdf") {
      assertReportFits(content);
    }
    if (format === "dxf" && !isTrueToScale(content.bounds)) {
      return confirmAction({
        title: t("export.dxfScale.title"),
        message: t("export.dxfScale.message"),
        confirmLabel: t("export.dxfScale.confirm"),
      });
    }
    return true;
  }

  async function startExport(format) {
    // A second press can arrive before the rows are rendered as disabled.
    if (isStartedRef.current) {
      return;
    }
    isStartedRef.current = true;
    try {
      if ((await confirmFormat(format)) && (await requireFeature(EXPORT_FORMATS[format].premiumFeature))) {
        await mutation.mutateAsync(format);
      }
    } catch (error) {
      showError(error);
    } finally {
      isStartedRef.current = false;
    }
  }

  const { isPending, variables, progress, cancel } = mutation;
  return { startExport, runningFormat: isPending ? variables : null, stageView, progress, cancel };
}
