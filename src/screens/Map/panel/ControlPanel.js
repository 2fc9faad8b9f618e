import { useState } from "react";
import { View } from "react-native";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { TranslucentPanel } from "../../../components/TranslucentPanel";
import { useLocalizer, useStores } from "../../../state/AppContext";
import { useInputMode } from "../useInputMode";
import { ActionRow, MIN_REGULAR_WIDTH } from "./ActionRow";
import { MoreSheet } from "./MoreSheet";
import { Readout } from "./Readout";
import { useShapeActions } from "./useShapeActions";

/** Its height does not change while the user draws, because the crosshair lies midway between it and the top bar. */
export function ControlPanel({ commands }) {
  const { t } = useLocalizer();
  const { mapView } = useStores();
  const { openOverlay, showToast } = useOverlays();
  const { mode, isWalking } = useInputMode();
  const [width, setWidth] = useState(MIN_REGULAR_WIDTH);
  const shapeActions = useShapeActions();

  function runUnlessWalking(action) {
    return isWalking ? showToast(t("walk.finishFirst"), { tone: "info" }) : action();
  }

  async function openMoreSheet() {
    const chosenAction = await openOverlay(MoreSheet, { commands, shapeActions });
    chosenAction?.();
  }

  const modeOptions = [
    { value: "tap", label: t("map.modes.tap"), icon: "hand-left-outline" },
    { value: "center", label: t("map.modes.center"), icon: "locate-outline" },
    { value: "walk", label: t("map.modes.walk"), icon: "walk-outline" },
  ];

  return (
    <TranslucentPanel className="pt-2.5">
      <View className="gap-2.5" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
        <Readout width={width} onMorePress={() => runUnlessWalking(openMoreSheet)} />
        <SegmentedControl
          label={t("map.modes.label")}
          options={modeOptions}
          value={mode}
          onChange={(value) => value !== mode && runUnlessWalking(() => mapView.getState().setMode(value))}
        />
        <ActionRow mode={mode} width={width} commands={commands} shapeActions={shapeActions} />
      </View>
    </TranslucentPanel>
  );
}
