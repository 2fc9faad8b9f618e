import { View } from "react-native";
import { SHADOWS } from "../utils/theme";
import { mergeClassNames } from "./mergeClassNames";

export function Card({ className, children }) {
  return (
    <View className={mergeClassNames("rounded-card bg-card p-4", className)} style={SHADOWS.card}>
      {children}
    </View>
  );
}
