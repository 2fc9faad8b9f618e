import { memo } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { mergeClassNames } from "../../components/mergeClassNames";
import { NumberBadge } from "../../components/NumberBadge";
import { useCopyText } from "../../components/useCopyText";
import { useLocalizer } from "../../state/AppContext";
import { formatCoordinateForClipboard } from "../../utils/coordinates/formatCoordinate";
import { measureEdge } from "../../utils/geometry/geodesic";

/** Vertex `index` of `ring` and the edge that leaves it. Only the rows on screen measure their edges. */
export const VertexRow = memo(function VertexRow({ ring, index, isClosed }) {
  const { t, formatCoordinate, formatPreciseLength, formatBearing } = useLocalizer();
  const copyText = useCopyText();
  const point = ring[index];
  const isLast = index === ring.length - 1;

  function describeEdge() {
    const nextIndex = (index + 1) % ring.length;
    const { lengthM, bearingDeg } = measureEdge(point, ring[nextIndex]);
    const values = {
      length: formatPreciseLength(lengthM),
      number: String(nextIndex + 1),
      bearing: formatBearing(bearingDeg, 1),
    };
    return t("detail.points.edge", values);
  }

  return (
    <View className="w-full max-w-content self-center px-4">
      <View
        className={mergeClassNames(
          "flex-row items-center bg-card py-1.5 pl-3 pr-0.5",
          index === 0 ? "rounded-t-card" : "border-t border-divider",
          isLast && "rounded-b-card",
        )}
      >
        <NumberBadge number={index + 1} />
        <View accessible className="flex-1 pl-2.5">
          <AppText variant="label" isTabular>
            {formatCoordinate(point)}
          </AppText>
          <AppText variant="caption">{isLast && !isClosed ? t("detail.points.lineEnd") : describeEdge()}</AppText>
        </View>
        <IconButton
          variant="plain"
          icon="copy-outline"
          label={t("detail.points.copy", { number: String(index + 1) })}
          onPress={() => copyText(formatCoordinateForClipboard(point))}
        />
      </View>
    </View>
  );
});
