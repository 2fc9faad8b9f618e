import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { useLocalizer } from "../../state/AppContext";

const BENEFITS = [
  { key: "files", icon: "document-text-outline", tint: "red" },
  { key: "offline", icon: "cloud-offline-outline", tint: "blue" },
  { key: "layers", icon: "layers-outline", tint: "violet" },
  { key: "noAds", icon: "sparkles-outline", tint: "orange" },
];

export function BenefitList() {
  const { t } = useLocalizer();
  return (
    <View className="gap-3">
      {BENEFITS.map(({ key, icon, tint }) => (
        <View key={key} accessible className="flex-row items-center gap-3.5">
          <IconTile name={icon} tint={tint} />
          <View className="flex-1">
            <AppText variant="row">{t(`premium.benefits.${key}.title`)}</AppText>
            <AppText variant="caption">{t(`premium.benefits.${key}.message`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
