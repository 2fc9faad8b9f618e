import { View } from "react-native";
import { applyOpacity, ICON_COLORS } from "../utils/theme";
import { Icon } from "./Icon";

/** `tint` is a key of ICON_COLORS. */
export function IconTile({ name, tint = "blue", size = 44 }) {
  const color = ICON_COLORS[tint];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: applyOpacity(color, 0.12) }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
