import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { ACCENT_GRADIENT, RADII } from "../utils/theme";
import { mergeClassNames } from "./mergeClassNames";

const GRADIENT_DIRECTION = { start: { x: 0.1, y: 0 }, end: { x: 0.9, y: 1 } };

/** A card in the accent gradient, for white text. */
export function GradientCard({ className, children }) {
  return (
    <LinearGradient colors={ACCENT_GRADIENT} {...GRADIENT_DIRECTION} style={{ borderRadius: RADII.card }}>
      <View className={mergeClassNames("p-4", className)}>{children}</View>
    </LinearGradient>
  );
}
