import { View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { COLORS, PLOT_COLORS } from "../../utils/theme";
import { Icon } from "../Icon";
import { TapTarget } from "../TapTarget";

/** `color` is a key of PLOT_COLORS. */
export function ColorPicker({ color, onChange }) {
  const { t } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={t("library.color")} className="flex-row justify-between">
      {Object.entries(PLOT_COLORS).map(([colorName, { onCard }]) => (
        <TapTarget
          key={colorName}
          role="radio"
          aria-label={t(`library.colors.${colorName}`)}
          aria-checked={colorName === color}
          className="h-touch w-touch"
          onPress={() => onChange(colorName)}
        >
          <View
            className="flex-1 rounded-full border-2 p-0.5"
            style={{ borderColor: colorName === color ? onCard : "transparent" }}
          >
            <View className="flex-1 items-center justify-center rounded-full" style={{ backgroundColor: onCard }}>
              {colorName === color && <Icon name="checkmark" size={20} color={COLORS.white} />}
            </View>
          </View>
        </TapTarget>
      ))}
    </View>
  );
}
