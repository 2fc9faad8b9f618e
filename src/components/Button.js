import { ActivityIndicator } from "react-native";
import { COLORS, SHADOWS } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { TapTarget } from "./TapTarget";

const VARIANTS = {
  primary: { className: "bg-accent", color: COLORS.white, style: SHADOWS.accent },
  secondary: { className: "bg-card", color: COLORS.accent, style: SHADOWS.card },
  tinted: { className: "bg-accent-tint", color: COLORS["accent-strong"] },
  danger: { className: "bg-danger", color: COLORS.white },
  plain: { className: "min-h-touch px-2", color: COLORS.accent },
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) {
    return VARIANTS[variant];
  }
  return { className: variant === "plain" ? VARIANTS.plain.className : "bg-ink/10", color: COLORS.secondary };
}

/** `isCompact` drops the icon and takes the next smaller text size, for a crowded row. */
export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  className,
  ...props
}) {
  const compactClassName = variant === "plain" ? "text-caption" : "text-body";
  const appearance = getAppearance(variant, isDisabled);
  return (
    <TapTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={mergeClassNames(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-1.5",
        appearance.className,
        className,
      )}
      style={appearance.style}
      {...props}
    >
      {isBusy && <ActivityIndicator color={appearance.color} />}
      {!isBusy && !isCompact && icon && <Icon name={icon} size={20} color={appearance.color} />}
      <AppText
        variant={variant === "plain" ? "label" : "row"}
        className={mergeClassNames("shrink text-center", isCompact && compactClassName)}
        style={{ color: appearance.color }}
      >
        {label}
      </AppText>
    </TapTarget>
  );
}
