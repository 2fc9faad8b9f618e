import { COLORS, ICON_COLORS, SHADOWS } from "../../utils/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { TapTarget } from "../TapTarget";

/** An icon above a label, for a row of equal actions. `tint` is a key of ICON_COLORS. */
export function ActionTile({ icon, label, tint = "blue", isDisabled = false, onPress }) {
  return (
    <TapTarget
      aria-label={label}
      disabled={isDisabled}
      className="min-h-16 flex-1 items-center gap-1 rounded-card bg-card px-1 py-2.5"
      style={SHADOWS.card}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={isDisabled ? COLORS.disabled : ICON_COLORS[tint]} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.2}
        className={isDisabled ? "text-center font-bold" : "text-center font-bold text-ink"}
      >
        {label}
      </AppText>
    </TapTarget>
  );
}
