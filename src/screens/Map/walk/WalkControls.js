import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { useLocalizer, useStores } from "../../../state/AppContext";
import { COLORS } from "../../../utils/theme";
import { useLocationWatch } from "../location/useLocationWatch";
import { useWalkActions } from "./useWalkActions";

const MEASURING_ZOOM = 18;

/**
 * Reports the first position, and after it only those being measured, so that the user can look around the map.
 * The first of each recording or corner asks for a close view.
 */
function usePositionReports(onPositionChange) {
  const { location, walk } = useStores();
  const { showError } = useOverlays();
  const reportFix = useEffectEvent(({ lat, lng }, options) => onPositionChange({ lat, lng }, options));

  useEffect(() => {
    let hasReported = false;
    let hasZoomed = false;
    location.getState().requestAccess().catch(showError);
    return walk.subscribe(({ phase, fixStatus, cornerFixes }) => {
      const { fix, hasSignal } = location.getState();
      const isMeasuring = phase === "recording" || cornerFixes !== null;
      hasZoomed &&= isMeasuring;
      if (hasSignal && isMeasuring && fixStatus === "accepted") {
        reportFix(fix, hasZoomed ? undefined : { minZoom: MEASURING_ZOOM });
        hasZoomed = true;
      } else if (hasSignal && !hasReported) {
        reportFix(fix);
      }
      hasReported ||= hasSignal;
    });
  }, [location, showError, walk]);
}

/** The panel's action row in Walk mode. Between walks it is `renderIdleRow(startButtonProps)`. */
export function WalkControls({ renderIdleRow, isNarrow, isCompact, onPositionChange, onFinished }) {
  const { t } = useLocalizer();
  const phase = useStore(useStores().walk, (state) => state.phase);
  const hasGap = useStore(useStores().walk, (state) => state.bridgedGapM !== null);
  const { startWalk, pauseWalk, resumeWalk, finishWalk, discardWalk, resolveInterruption, resolveGap } = useWalkActions(
    {
      onFinished,
    },
  );
  useLocationWatch();
  usePositionReports(onPositionChange);

  const handleInterruption = useEffectEvent(resolveInterruption);
  useEffect(() => {
    if (phase === "interrupted") {
      handleInterruption();
    }
  }, [phase]);

  const handleGap = useEffectEvent(resolveGap);
  useEffect(() => {
    if (hasGap) {
      handleGap();
    }
  }, [hasGap]);

  if (phase === "idle") {
    return renderIdleRow({ icon: "play", label: t("walk.start"), onPress: startWalk });
  }
  const isRecording = phase === "recording";
  const toggleProps = isRecording
    ? { icon: "pause", label: t("walk.pause"), onPress: pauseWalk }
    : { icon: "play", label: t("walk.resume"), onPress: resumeWalk };
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="square"
        icon="trash-outline"
        color={COLORS.danger}
        label={t("walk.discard.action")}
        onPress={discardWalk}
      />
      {isNarrow ? (
        <IconButton
          variant="square"
          className={isRecording ? "w-16" : "w-16 bg-accent"}
          color={isRecording ? COLORS.accent : COLORS.white}
          {...toggleProps}
        />
      ) : (
        <Button variant={isRecording ? "secondary" : "primary"} className="shrink grow px-2" {...toggleProps} />
      )}
      <Button
        variant={isRecording ? "primary" : "secondary"}
        className="shrink grow px-2"
        icon="flag"
        label={t("walk.finish")}
        isCompact={isCompact}
        onPress={finishWalk}
      />
    </View>
  );
}
