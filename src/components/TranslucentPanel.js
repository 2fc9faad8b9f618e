import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "../utils/theme";
import { mergeClassNames } from "./mergeClassNames";

const BLUR_STYLE = [StyleSheet.absoluteFill, { borderRadius: RADII.panel, overflow: "hidden" }];

/** The frosted surface that floats over the map. Android cannot blur a map view, so it gets a denser white. */
export function TranslucentPanel({ className, children, ...viewProps }) {
  const canBlur = Platform.OS !== "android";
  return (
    <View className="w-full max-w-content shrink self-center rounded-panel" style={SHADOWS.floating} {...viewProps}>
      {canBlur && <BlurView intensity={40} tint="light" style={BLUR_STYLE} />}
      <View
        className={mergeClassNames(
          "shrink rounded-panel border border-white/70 p-3.5",
          canBlur ? "bg-white/[0.86]" : "bg-white/[0.94]",
          className,
        )}
      >
        {children}
      </View>
    </View>
  );
}
