import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { mergeClassNames } from "../../components/mergeClassNames";
import { TapTarget } from "../../components/TapTarget";
import { useLocalizer } from "../../state/AppContext";
import { COLORS, SHADOWS } from "../../utils/theme";

/** Takes half of its row, or all of it when its text needs more, as a price such as "Rp 499.000,00" does. */
export function PlanCard({ product, isSelected, isDisabled, onPress }) {
  const { t } = useLocalizer();
  const { plan, displayPrice } = product;
  const name = t(`premium.plans.${plan}.name`);
  const summary = t(`premium.plans.${plan}.summary`);
  return (
    <TapTarget
      role="radio"
      aria-label={[name, displayPrice, summary].join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      className={mergeClassNames(
        "min-w-[46%] max-w-full grow rounded-card border-2 border-card bg-card px-3.5 py-3",
        isSelected && "border-accent",
      )}
      style={SHADOWS.card}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between gap-1">
        <AppText className="shrink font-bold">{name}</AppText>
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? COLORS.accent : COLORS.secondary}
        />
      </View>
      <AppText variant="heading">{displayPrice}</AppText>
      <AppText variant="caption">{summary}</AppText>
    </TapTarget>
  );
}
