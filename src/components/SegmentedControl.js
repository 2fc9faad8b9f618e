import { View } from "react-native";
import { COLORS, SHADOWS } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { TapTarget } from "./TapTarget";

function Segment({ label, icon, isSelected, onPress }) {
  const color = isSelected ? COLORS.accent : COLORS["secondary-on-glass"];
  return (
    <TapTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-touch shrink grow p-0.5"
      onPress={onPress}
    >
      <View
        className={mergeClassNames(
          "grow flex-row items-center justify-center gap-1.5 rounded-[12px] px-2",
          isSelected && "bg-card",
        )}
        style={isSelected ? SHADOWS.card : undefined}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="label" className="shrink text-center" style={{ color }}>
          {label}
        </AppText>
      </View>
    </TapTarget>
  );
}

/** `options` is a list of `{ value, label, icon? }`, and `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-ink/[0.07]">
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
