import { ActivityIndicator } from "react-native";
import { COLORS, SHADOWS } from "../utils/theme";
import { Icon } from "./Icon";
import { mergeClassNames } from "./mergeClassNames";
import { TapTarget } from "./TapTarget";

const VARIANTS = {
  raised: { className: "h-12 w-12 rounded-full bg-card", style: SHADOWS.card },
  floating: { className: "h-12 w-12 rounded-full bg-white/95", style: SHADOWS.floating },
  square: { className: "h-12 w-12 rounded-button bg-card" },
  muted: { className: "h-touch w-touch rounded-full bg-control" },
  plain: { className: "h-touch w-touch rounded-full" },
};

/** `variant` is "raised" on a screen, "floating" over the map, "square" in a panel, "muted" or "plain". */
export function IconButton({ icon, label, variant = "raised", color, isDisabled, isBusy, className, ...props }) {
  const appearance = VARIANTS[variant];
  return (
    <TapTarget
      aria-label={label}
      disabled={isDisabled || isBusy}
      className={mergeClassNames("items-center justify-center", appearance.className, className)}
      style={appearance.style}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={COLORS.accent} />
      ) : (
        <Icon name={icon} color={isDisabled ? COLORS.disabled : color} />
      )}
    </TapTarget>
  );
}
