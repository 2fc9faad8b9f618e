import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Notice } from "../../../components/Notice";
import { TranslucentPanel } from "../../../components/TranslucentPanel";
import { useLocalizer, usePlatform, useStores } from "../../../state/AppContext";
import { COLORS } from "../../../utils/theme";
import { AccuracyButton } from "./AccuracyButton";
import { useWalkActions } from "./useWalkActions";
import { WalkMessage } from "./WalkMessage";

// A phone this narrow is short too, so the card leaves out what it can.
const MAX_COMPACT_WIDTH = 340;

const ACCESS_MESSAGE_KEYS = {
  denied: "errors.location_denied",
  servicesOff: "errors.location_services_off",
  coarse: "walk.needsPreciseLocation",
};

function AccessNotice({ access }) {
  const { t } = useLocalizer();
  const { device } = usePlatform();
  // The app's page in the system settings has its permission, but not the switch for location services.
  const action = access !== "servicesOff" && { label: t("common.openSettings"), onPress: device.openSystemSettings };
  return (
    <Notice tone="warning" className="rounded-panel p-3.5" message={t(ACCESS_MESSAGE_KEYS[access])} action={action} />
  );
}

function CornerButton({ isCompact }) {
  const { t } = useLocalizer();
  const { walk } = useStores();
  const isAveraging = useStore(walk, (state) => state.cornerFixes !== null);
  const { addCorner } = useWalkActions();
  const actionProps = isAveraging
    ? { label: t("common.cancel"), onPress: walk.getState().cancelCorner }
    : { label: t("walk.addCorner"), onPress: addCorner };
  return (
    <Button
      variant="plain"
      isCompact={isCompact}
      className={isCompact ? "shrink bg-card" : "shrink bg-card px-3"}
      {...actionProps}
    />
  );
}

function PhaseLabel({ isCompact }) {
  const { t } = useLocalizer();
  const isRecording = useStore(useStores().walk, (state) => state.phase === "recording");
  return (
    <View className="shrink flex-row items-center gap-1 pr-1">
      <Icon
        name={isRecording ? "radio-button-on" : "pause"}
        size={16}
        color={isRecording ? COLORS.danger : COLORS.ink}
      />
      <AppText variant="label" className={isCompact ? "shrink text-caption" : "shrink"}>
        {isRecording ? t("walk.recording") : t("walk.paused")}
      </AppText>
    </View>
  );
}

/** Floats above the panel in Walk mode. */
export function WalkStatusCard() {
  const { location, walk } = useStores();
  const access = useStore(location, (state) => state.access);
  const isIdle = useStore(walk, (state) => state.phase === "idle");
  const [isCompact, setIsCompact] = useState(false);
  if (access in ACCESS_MESSAGE_KEYS) {
    return <AccessNotice access={access} />;
  }
  return (
    <TranslucentPanel
      className="gap-1 p-2.5"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setIsCompact(layout.width < MAX_COMPACT_WIDTH)}
    >
      <View className="flex-row items-center justify-between gap-2">
        <AccuracyButton isCompact={isCompact} />
        {isIdle ? <CornerButton isCompact={isCompact} /> : <PhaseLabel isCompact={isCompact} />}
      </View>
      <WalkMessage isCompact={isCompact} />
    </TranslucentPanel>
  );
}
