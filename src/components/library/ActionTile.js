import { COLORS, ICON_COLORS, SHADOWS } from "../../utils/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { mergeClassNames } from "../mergeClassNames";
import { TapTarget } from "../TapTarget";

/**
 * An icon above a label, for a row of equal actions. `tint` is a key of ICON_COLORS. Four fit a small screen when
 * `isCompact`: the label then has a fixed size, as in a tab bar, and a long one widens its tile.
 */
export function ActionTile({ icon, label, tint = "blue", isCompact = false, isDisabled = false, onPress }) {
  return (
    <TapTarget
      aria-label={label}
      disabled={isDisabled}
      className={mergeClassNames(
        "min-h-16 items-center gap-1 rounded-card bg-card px-1 py-2.5",
        isCompact ? "min-w-[20%] shrink grow" : "flex-1",
      )}
      style={SHADOWS.card}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={isDisabled ? COLORS.disabled : ICON_COLORS[tint]} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={isCompact ? 1 : 1.2}
        className={mergeClassNames(
          "text-center font-bold",
          !isDisabled && "text-ink",
          isCompact && "text-[12px] leading-[18px]",
        )}
      >
        {label}
      </AppText>
    </TapTarget>
  );
}
