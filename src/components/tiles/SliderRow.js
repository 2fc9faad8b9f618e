import Slider from "@react-native-community/slider";
import { View } from "react-native";
import { COLORS, MIN_TOUCH_TARGET_SIZE } from "../../utils/theme";
import { AppText } from "../AppText";

/** A slider over the integers from `min` to `max`, between its label and `valueText`. */
export function SliderRow({ label, valueText, value, min, max, isDisabled, onChange }) {
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="label" className="min-w-[28%] max-w-[50%] text-secondary-on-glass">
        {label}
      </AppText>
      <Slider
        accessibilityLabel={label}
        aria-valuetext={valueText}
        style={{ flex: 1, height: MIN_TOUCH_TARGET_SIZE }}
        tapToSeek
        step={1}
        minimumValue={min}
        maximumValue={max}
        value={value}
        disabled={isDisabled}
        minimumTrackTintColor={isDisabled ? COLORS.disabled : COLORS.accent}
        maximumTrackTintColor={COLORS.disabled}
        thumbTintColor={isDisabled ? COLORS.disabled : COLORS.accent}
        onValueChange={onChange}
      />
      <AppText isTabular className="min-w-16 text-right font-bold">
        {valueText}
      </AppText>
    </View>
  );
}
