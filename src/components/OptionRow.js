import { View } from "react-native";
import { COLORS } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { mergeClassNames } from "./mergeClassNames";
import { TapTarget } from "./TapTarget";

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-3.5 py-2.5";

function RowContent({ icon, tint, leading, title, subtitle, value, trailing, titleClassName }) {
  return (
    <>
      {icon ? <IconTile name={icon} tint={tint} /> : leading}
      <View className="flex-1">
        <AppText variant="row" className={titleClassName}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {value ? (
        <AppText variant="label" isTabular className="max-w-[45%] text-right text-secondary">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
}

function RowIndicator({ isSelected }) {
  if (isSelected === undefined) {
    return <Icon name="chevron-forward" size={18} color={COLORS.secondary} />;
  }
  return isSelected && <Icon name="checkmark-circle" />;
}

/**
 * A row with an optional tinted icon (or any `leading` element), a title, a subtitle and a value.
 * With `onPress` it is a button that ends in a chevron, or a radio button when `isSelected` is a boolean.
 * `trailing` replaces the chevron or check mark; pass null for none. `statusLabel` tells a screen reader what it shows.
 */
export function OptionRow({
  onPress,
  isSelected,
  isDestructive,
  isDisabled,
  statusLabel,
  role,
  className,
  ...content
}) {
  if (!onPress) {
    return (
      <View className={mergeClassNames(ROW_CLASS_NAME, className)}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <TapTarget
      role={role ?? (isSelected === undefined ? "button" : "radio")}
      aria-checked={isSelected}
      aria-label={[content.title, content.subtitle, content.value, statusLabel].filter(Boolean).join(", ")}
      disabled={isDisabled}
      feedback="highlight"
      className={mergeClassNames(ROW_CLASS_NAME, isSelected && "bg-accent/5", isDisabled && "opacity-50", className)}
      onPress={onPress}
    >
      <RowContent
        trailing={<RowIndicator isSelected={isSelected} />}
        titleClassName={mergeClassNames(isSelected && "text-accent", isDestructive && "text-danger")}
        {...content}
      />
    </TapTarget>
  );
}
