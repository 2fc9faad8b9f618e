import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { ProgressBar } from "../../../components/ProgressBar";
import { useLocalizer, usePlatform, useSettings, useStores } from "../../../state/AppContext";
import { CORNER_FIX_COUNT } from "../../../state/walkStore";
import { measureEdge } from "../../../utils/geometry/geodesic";
import { findGpsProblem } from "../../../utils/gpsTrack/gpsStatus";

// Nearer than this, the user is at the last point as far as GPS can tell.
const MIN_RETURN_DISTANCE_M = 5;

function Hint({ text, isWarning = false }) {
  return (
    <AppText variant="caption" className={isWarning ? "px-1 font-bold text-warning" : "px-1 text-secondary-on-glass"}>
      {text}
    </AppText>
  );
}

/** The one thing that the user most needs to know about the walk. */
export function WalkMessage() {
  const { t, formatEdgeLength } = useLocalizer();
  const { device } = usePlatform();
  const stores = useStores();
  const { access, fix, hasSignal } = useStore(stores.location);
  const { phase, fixStatus, lastFix, cornerFixes, bridgedGapM, dismissGap } = useStore(stores.walk);
  const thresholdM = useSettings((settings) => settings.gpsAccuracyThresholdM);
  const problem = findGpsProblem({ access, hasSignal, fixStatus });
  const settingsAction = { label: t("common.openSettings"), onPress: device.openSystemSettings };

  function describeResuming() {
    const distanceM = lastFix && !problem ? measureEdge(lastFix, fix).lengthM : 0;
    return distanceM < MIN_RETURN_DISTANCE_M
      ? t("walk.hints.resume")
      : t("walk.hints.resumeAway", { distance: formatEdgeLength(distanceM) });
  }

  if (problem === "denied") {
    return <Notice tone="error" message={t("errors.location_denied")} action={settingsAction} />;
  }
  if (problem === "servicesOff") {
    return <Notice tone="error" message={t("errors.location_services_off")} />;
  }
  if (problem === "coarse") {
    return <Notice tone="warning" message={t("walk.needsPreciseLocation")} action={settingsAction} />;
  }
  if (phase === "interrupted") {
    return (
      <>
        <Notice tone="warning" message={t("walk.interrupted")} />
        <Hint text={describeResuming()} />
      </>
    );
  }
  if (phase === "paused") {
    return <Hint text={describeResuming()} />;
  }
  if (problem) {
    return <Hint isWarning text={t(`walk.waiting.${problem}`, { accuracy: thresholdM })} />;
  }
  if (cornerFixes) {
    return (
      <View className="gap-1.5">
        <Hint text={t("walk.hints.corner")} />
        <ProgressBar label={t("walk.hints.corner")} progress={cornerFixes.length / CORNER_FIX_COUNT} />
      </View>
    );
  }
  if (bridgedGapM !== null) {
    const message = t("walk.gap", { distance: formatEdgeLength(bridgedGapM) });
    return <Notice tone="warning" message={message} action={{ label: t("walk.keepWalking"), onPress: dismissGap }} />;
  }
  return <Hint text={t(`walk.hints.${phase}`)} />;
}
