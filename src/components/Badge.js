import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TONES } from "./tones";

export function Badge({ label, tone = "info", icon }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View className="flex-row items-center gap-1 rounded-full px-2.5 py-1" style={{ backgroundColor }}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" className="shrink font-bold" style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}
