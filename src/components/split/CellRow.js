import { View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { mergeClassNames } from "../mergeClassNames";
import { NumberBadge } from "../NumberBadge";
import { TapTarget } from "../TapTarget";
import { describeCell, getCellName } from "./splitText";

/** Fixed, so that a list can scroll to any of 2,000 rows without measuring them. */
export const CELL_ROW_HEIGHT = 46;

/** One cell or share with its area, and a button that makes a measurement of it. */
export function CellRow({ split, cell, isSelected = false, className, onPress, onCreateMeasurement }) {
  const localizer = useLocalizer();
  const name = getCellName(split, cell, localizer);
  const description = describeCell(split, cell, localizer);
  const area = localizer.formatArea(cell.areaM2);
  return (
    <View
      className={mergeClassNames("flex-row items-center pr-0.5", isSelected && "bg-accent-tint", className)}
      style={{ height: CELL_ROW_HEIGHT }}
    >
      <TapTarget
        aria-label={[name, description, area].join(", ")}
        aria-selected={isSelected}
        feedback="highlight"
        className="h-full flex-1 flex-row items-center gap-2.5 pl-3 pr-1"
        onPress={onPress}
      >
        <NumberBadge number={cell.index + 1} className={isSelected ? "bg-accent" : ""} />
        <AppText variant="caption" numberOfLines={1} className="flex-1">
          {description}
        </AppText>
        <AppText isTabular numberOfLines={1} className="font-bold">
          {area}
        </AppText>
      </TapTarget>
      <IconButton
        variant="plain"
        icon="add-circle-outline"
        label={localizer.t("split.newMeasurement.action", { name })}
        onPress={onCreateMeasurement}
      />
    </View>
  );
}
