import { View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { formatCoordinateForClipboard } from "../../utils/coordinates/formatCoordinate";
import { listCutEnds } from "../../utils/geometry/split/splitLabelLayout";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { mergeClassNames } from "../mergeClassNames";
import { NumberBadge } from "../NumberBadge";
import { useCopyText } from "../useCopyText";

/** A cut's length and the coordinates of its two ends, for staking it out. */
export function CutRow({ cut, className }) {
  const { t, formatCoordinate, formatPreciseLength } = useLocalizer();
  const copyText = useCopyText();
  return (
    <View className={mergeClassNames("pb-1 pl-3 pr-0.5 pt-2.5", className)}>
      <View accessible className="flex-row items-start gap-2 pr-3">
        <View className="flex-1">
          <AppText className="font-bold">{t("split.cutName", { number: String(cut.index + 1) })}</AppText>
          <AppText variant="caption">
            {t("split.cut.between", { first: cut.shareIndex + 1, second: cut.shareIndex + 2 })}
          </AppText>
        </View>
        <AppText isTabular className="font-bold">
          {formatPreciseLength(cut.lengthM)}
        </AppText>
      </View>
      {listCutEnds(cut).map(({ name, point }) => (
        <View key={name} className="flex-row items-center gap-2.5">
          <NumberBadge number={name} className="rounded-[9px]" />
          <AppText variant="caption" isTabular className="flex-1 font-semibold text-ink">
            {formatCoordinate(point)}
          </AppText>
          <IconButton
            variant="plain"
            icon="copy-outline"
            label={t("split.cut.copyEnd", { name })}
            onPress={() => copyText(formatCoordinateForClipboard(point))}
          />
        </View>
      ))}
    </View>
  );
}
