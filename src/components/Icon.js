import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS } from "../utils/theme";

/** An Ionicons glyph. It is decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = COLORS.accent }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
