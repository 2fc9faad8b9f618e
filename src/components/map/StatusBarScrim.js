import { LinearGradient } from "expo-linear-gradient";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FocusedStatusBar } from "../FocusedStatusBar";

const SCRIM_COLORS = ["rgba(0, 0, 0, 0.6)", "rgba(0, 0, 0, 0)"];

/** Keeps a light status bar legible over any map style. */
export function StatusBarScrim() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <FocusedStatusBar style="light" />
      <LinearGradient
        pointerEvents="none"
        colors={SCRIM_COLORS}
        style={{ position: "absolute", top: 0, left: 0, right: 0, height: insets.top * 1.6 }}
      />
    </>
  );
}
