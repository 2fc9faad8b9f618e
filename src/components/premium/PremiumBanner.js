import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { TapTarget } from "../TapTarget";

// The slot's height is fixed, so the text grows less than elsewhere.
const MAX_FONT_SCALE = 1.3;

/** The release build's AdBanner: a bundled ad for Premium itself. */
export function PremiumBanner() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <TapTarget
      aria-label={t("premium.banner.label")}
      className="flex-1 flex-row items-center gap-3 bg-accent-tint px-3"
      onPress={() => navigation.navigate("Premium")}
    >
      <IconTile name="sparkles" size={40} />
      <View className="flex-1">
        <AppText variant="label" className="font-bold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t("premium.title")}
        </AppText>
        <AppText
          variant="caption"
          className="text-secondary-on-glass"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t("premium.banner.message")}
        </AppText>
      </View>
    </TapTarget>
  );
}
