import { View } from "react-native";
import { AppText } from "../src/components/AppText";

/** Shows where the AdSlot is, and how large. */
export function PlaceholderAdBanner() {
  return (
    <View className="flex-1 items-center justify-center rounded-card border border-dashed border-disabled bg-control">
      <AppText variant="caption" className="text-secondary-on-glass">
        Ad placeholder
      </AppText>
    </View>
  );
}
