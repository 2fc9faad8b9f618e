import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { GradientCard } from "../../components/GradientCard";
import { Icon } from "../../components/Icon";
import { COLORS } from "../../utils/theme";

export function BackupDateCard({ icon, label, date, caption }) {
  return (
    <GradientCard className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="caption" className="text-white">
            {label}
          </AppText>
          <AppText variant="heading" className="text-white">
            {date}
          </AppText>
        </View>
        <View className="h-12 w-12 items-center justify-center rounded-full bg-white/20">
          <Icon name={icon} size={24} color={COLORS.white} />
        </View>
      </View>
      <AppText variant="caption" className="text-white">
        {caption}
      </AppText>
    </GradientCard>
  );
}
