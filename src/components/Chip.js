import { View } from "react-native";
import { COLORS } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { TapTarget } from "./TapTarget";

/** A pill that is smaller than its touch target. */
export function Chip({ label, trailingIcon, isSelected = false, className, ...props }) {
  const color = isSelected ? COLORS["accent-strong"] : COLORS.ink;
  return (
    <TapTarget
      aria-label={label}
      aria-selected={isSelected}
      className={mergeClassNames("min-h-touch min-w-touch justify-center", className)}
      {...props}
    >
      <View
        className={mergeClassNames(
          "min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3.5",
          isSelected ? "bg-accent/15" : "bg-control",
        )}
      >
        <AppText className="shrink font-bold" style={{ color }} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </TapTarget>
  );
}
