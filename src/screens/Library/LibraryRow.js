import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { mergeClassNames } from "../../components/mergeClassNames";
import { TapTarget } from "../../components/TapTarget";
import { SHADOWS } from "../../utils/theme";

/** The card of a project, a folder or a measurement. With a boolean `isSelected` it is a checkbox. */
export function LibraryRow({ leading, name, details, valueText, unitText, isSelected, ...pressProps }) {
  return (
    <TapTarget
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={[name, `${valueText} ${unitText}`, ...details].join(", ")}
      className={mergeClassNames(
        "mb-3 flex-row items-center gap-3.5 rounded-card border-2 border-card bg-card p-2.5",
        isSelected && "border-accent",
      )}
      style={SHADOWS.card}
      {...pressProps}
    >
      {leading}
      <View className="flex-1">
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
      <View className="max-w-[40%] items-end">
        <AppText variant="row" isTabular className="text-right">
          {valueText}
        </AppText>
        <AppText variant="caption">{unitText}</AppText>
      </View>
    </TapTarget>
  );
}
