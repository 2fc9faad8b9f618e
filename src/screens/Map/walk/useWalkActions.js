import { useOverlays } from "../../../components/overlays/useOverlays";
import { useLocalizer, usePlatform, useStores } from "../../../state/AppContext";
import { getActiveRing } from "../../../utils/draftEdits";
import { computeBounds } from "../../../utils/geometry/bounds";
import { InterruptionSheet } from "./InterruptionSheet";

/** Adds questions and messages to the walk store's actions. `onFinished(bounds)` gets the shape's extent. */
export function useWalkActions({ onFinished } = {}) {
  const { t } = useLocalizer();
  const { haptics } = usePlatform();
  const { draft, walk } = useStores();
  const { chooseOption, confirmAction, openOverlay, showToast, showError } = useOverlays();
  const actions = walk.getState();

  /** The status card explains a missing permission, so a refused start only vibrates. */
  async function runWithAccess(startMeasuring) {
    if (!(await startMeasuring())) {
      haptics.playError();
    }
  }

  function chooseStart() {
    const state = draft.getState();
    if (state.isDrawingHole || getActiveRing(state).length === 0) {
      return "append";
    }
    return chooseOption({
      title: t("walk.existing.title"),
      options: [
        { value: "append", icon: "git-commit-outline", title: t("walk.existing.append") },
        { value: "replace", icon: "refresh", tint: "orange", title: t("walk.existing.replace") },
      ],
    });
  }

  async function startWalk() {
    const choice = await chooseStart();
    if (choice) {
      await runWithAccess(actions.startRecording);
    }
    if (choice === "replace" && walk.getState().phase === "recording") {
      draft.getState().clearDraft();
    }
  }

  async function finishWalk() {
    if (await actions.finishWalk()) {
      haptics.playSuccess();
      showToast(t("walk.finished"));
      onFinished(computeBounds(draft.getState().points));
    }
  }

  async function discardWalk() {
    const isConfirmed =
      walk.getState().distanceM === 0 ||
      (await confirmAction({
        title: t("walk.discard.title"),
        message: t("walk.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await actions.discardWalk();
    }
  }

  /** Going back, or dismissing the question, leaves the walk paused. */
  async function resolveInterruption() {
    const choice = await openOverlay(InterruptionSheet);
    actions.pauseRecording();
    if (choice === "resume") {
      await runWithAccess(actions.startRecording);
    } else if (choice === "finish") {
      await finishWalk();
    }
  }

  /** Recording goes on during the question, and dismissing it accepts the straight line. */
  async function resolveGap() {
    const choice = await openOverlay(InterruptionSheet, { gapM: walk.getState().bridgedGapM });
    if (choice === "return") {
      await actions.revertToGapStart();
      return;
    }
    actions.dismissGap();
    if (choice === "finish") {
      await finishWalk();
    } else if (choice === "resume" && walk.getState().phase !== "recording") {
      await runWithAccess(actions.startRecording);
    }
  }

  return {
    resolveGap: () => resolveGap().catch(showError),
    resolveInterruption: () => resolveInterruption().catch(showError),
    startWalk: () => startWalk().catch(showError),
    resumeWalk: () => runWithAccess(actions.startRecording).catch(showError),
    addCorner: () => runWithAccess(actions.startCorner).catch(showError),
    finishWalk: () => finishWalk().catch(showError),
    discardWalk: () => discardWalk().catch(showError),
    pauseWalk: actions.pauseRecording,
  };
}
