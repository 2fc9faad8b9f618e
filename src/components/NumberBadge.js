import { View } from "react-native";
import { AppText } from "./AppText";
import { mergeClassNames } from "./mergeClassNames";

/** The number of a vertex, cell or share. */
export function NumberBadge({ number, className }) {
  return (
    <View className={mergeClassNames("h-7 min-w-7 items-center justify-center rounded-full bg-ink px-1.5", className)}>
      <AppText variant="caption" isTabular maxFontSizeMultiplier={1.2} className="font-bold text-white">
        {number}
      </AppText>
    </View>
  );
}
