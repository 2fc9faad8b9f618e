import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { useLocalizer, useSettings, useStores } from "../../../state/AppContext";
import { CORNER_FIX_COUNT } from "../../../state/walkStore";
import { canSaveDraft } from "../../../utils/draftEdits";
import { measureEdge } from "../../../utils/geometry/geodesic";
import { findGpsProblem } from "../../../utils/gpsTrack/gpsStatus";
import { useDraft } from "../useDraft";

function Hint({ text, isWarning = false }) {
  const className = isWarning ? "shrink px-1 font-bold text-warning" : "shrink px-1 text-secondary-on-glass";
  return (
    <AppText variant="caption" aria-live={isWarning ? "polite" : undefined} className={className}>
      {text}
    </AppText>
  );
}

/** The one thing that the user most needs to know about the walk. `isCompact` leaves out the routine hints. */
export function WalkMessage({ isCompact }) {
  const { t, formatEdgeLength } = useLocalizer();
  const stores = useStores();
  const { fix, hasSignal } = useStore(stores.location);
  const { phase, fixStatus, lastFix, cornerFixes } = useStore(stores.walk);
  const thresholdM = useSettings((settings) => settings.gpsAccuracyThresholdM);
  const canSave = useDraft(canSaveDraft);
  const problem = findGpsProblem({ hasSignal, fixStatus });

  if (problem) {
    return <Hint isWarning text={t(`walk.waiting.${problem}`, { accuracy: thresholdM })} />;
  }
  if (phase === "paused" || phase === "interrupted") {
    const distanceM = lastFix && measureEdge(lastFix, fix).lengthM;
    return lastFix && <Hint text={t("walk.hints.paused", { distance: formatEdgeLength(distanceM) })} />;
  }
  if (cornerFixes) {
    return (
      <View className="gap-1.5 pb-1">
        <Hint text={t("walk.hints.corner")} />
        <ProgressBar label={t("walk.hints.corner")} progress={cornerFixes.length / CORNER_FIX_COUNT} />
      </View>
    );
  }
  const isShapeComplete = phase === "idle" && canSave;
  return !isCompact && !isShapeComplete && <Hint text={t(`walk.hints.${phase}`)} />;
}
