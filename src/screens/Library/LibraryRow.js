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
        <View className="flex-row items-end gap-2">
          <AppText variant="row" numberOfLines={2} className="flex-1">
            {name}
          </AppText>
          <AppText variant="row" isTabular className="max-w-[55%] text-right">
            {valueText}
          </AppText>
        </View>
        <View className="flex-row gap-2">
          <AppText variant="caption" numberOfLines={4} className="flex-1">
            {details.join("\n")}
          </AppText>
          <AppText variant="caption">{unitText}</AppText>
        </View>
      </View>
    </TapTarget>
  );
}
