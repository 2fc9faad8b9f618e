import { useState } from "react";
import { View } from "react-native";
import { COLORS, SHADOWS } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { TapTarget } from "./TapTarget";

// In points; layouts are rounded to pixels.
const LAYOUT_TOLERANCE = 1;

function Segment({ label, icon, isSelected, isCompact, ...pressableProps }) {
  const color = isSelected ? COLORS.accent : COLORS["secondary-on-glass"];
  return (
    <TapTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={mergeClassNames("min-h-touch grow p-0.5", isCompact && "shrink")}
      {...pressableProps}
    >
      <View
        className={mergeClassNames(
          "grow flex-row items-center justify-center gap-1.5 rounded-[12px] px-2",
          isCompact && "px-1",
          isSelected && "bg-card",
        )}
        style={isSelected ? SHADOWS.card : undefined}
      >
        {icon && !isCompact && <Icon name={icon} size={17} color={color} />}
        <AppText variant="label" className="shrink text-center" style={{ color }}>
          {label}
        </AppText>
      </View>
    </TapTarget>
  );
}

/**
 * `options` is a list of `{ value, label, icon? }`, and `label` names the group for screen readers. Segments that
 * overflow the row lose their icons, until the labels change.
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const labelsKey = options.map((option) => option.label).join();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidthByLabels, setContentWidthByLabels] = useState({});
  const isCompact = contentWidthByLabels[labelsKey] > rowWidth + LAYOUT_TOLERANCE;

  function recordContentWidth({ nativeEvent: { layout } }) {
    if (!isCompact) {
      setContentWidthByLabels({ [labelsKey]: layout.x + layout.width });
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-button bg-ink/[0.07]"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRowWidth(layout.width)}
    >
      {options.map((option, index) => (
        <Segment
          key={`${option.value}-${labelsKey}`}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isCompact={isCompact}
          onLayout={index === options.length - 1 ? recordContentWidth : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
