import { Platform, Text } from "react-native";
import { mergeClassNames } from "./mergeClassNames";

export const MAX_FONT_SCALE = 1.5;

const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };
const VARIANT_CLASS_NAMES = {
  readout: "text-readout font-extrabold",
  title: "text-title font-extrabold",
  heading: "text-heading font-extrabold",
  row: "text-row font-bold",
  label: "text-body font-semibold",
  body: "text-body font-medium",
  caption: "text-caption font-medium text-secondary",
};

/** All text in the app. `isTabular` gives digits equal widths, for columns and for figures that change. */
export function AppText({ variant = "body", isTabular = false, className, style, ...textProps }) {
  // Unlike View, React Native's Text does not map aria-live to Android's live region.
  const isLiveRegion = Platform.OS === "android" && textProps["aria-live"] === "polite";
  return (
    <Text
      className={mergeClassNames("font-inter text-ink", VARIANT_CLASS_NAMES[variant], className)}
      style={[isTabular && TABULAR_STYLE, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isLiveRegion && { accessibilityLiveRegion: "polite" })}
      {...textProps}
    />
  );
}
