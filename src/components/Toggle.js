import { Switch } from "react-native";
import { COLORS } from "../utils/theme";

const TRACK_COLORS = { false: COLORS.disabled, true: COLORS.accent };

export function Toggle({ label, isOn, onChange, isDisabled }) {
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={TRACK_COLORS}
      thumbColor={COLORS.white}
      activeThumbColor={COLORS.white}
    />
  );
}
