import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createThumbnailPath, THUMBNAIL_PATH_SIZE } from "../../utils/geometry/thumbnailPath";
import { applyOpacity, DEFAULT_PLOT_COLOR, PLOT_COLORS } from "../../utils/theme";

const MARGIN = 26;
const VIEW_BOX_SIZE = THUMBNAIL_PATH_SIZE + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

/** `measurement` is a list row with its `thumbnailPath`, or any `{ points, holes?, kind?, color? }`. */
export function ShapeThumbnail({ measurement, size = 60 }) {
  const path = useMemo(() => measurement.thumbnailPath ?? createThumbnailPath(measurement), [measurement]);
  const color = PLOT_COLORS[measurement.color ?? DEFAULT_PLOT_COLOR].onCard;
  const isLine = measurement.kind === "line";
  return (
    <View aria-hidden style={{ borderRadius: size / 4, backgroundColor: applyOpacity(color, 0.12) }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={path}
          fill={isLine ? "none" : applyOpacity(color, 0.25)}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={isLine ? 8 : 5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
