import { View } from "react-native";
import Svg, { Circle, Polygon } from "react-native-svg";
import { AppText } from "../../components/AppText";
import { useLocalizer } from "../../state/AppContext";
import { applyOpacity, COLORS, PLOT_COLORS } from "../../utils/theme";

const PLOT_COLOR = PLOT_COLORS.amber;
const PLOT_CORNERS = [
  [13, 7],
  [152, 6],
  [153, 87],
  [82, 88],
  [35, 81],
  [7, 47],
];

/** The title, in white, and a drawn plot that takes the width that is left. */
export function PremiumHeading() {
  const { t } = useLocalizer();
  return (
    <View className="w-full max-w-content flex-row items-center gap-4 self-center px-5 pb-4">
      <AppText
        role="heading"
        aria-label={t("premium.title")}
        variant="title"
        maxFontSizeMultiplier={1.2}
        className="shrink text-white"
      >
        {t("premium.title").replace(" ", "\n")}
      </AppText>
      <View aria-hidden className="flex-1">
        <Svg width="100%" height={94} viewBox="0 0 160 94" preserveAspectRatio="xMaxYMid">
          <Polygon
            points={PLOT_CORNERS.join(" ")}
            fill={applyOpacity(COLORS.white, 0.16)}
            stroke={PLOT_COLOR.onImagery}
            strokeWidth={2}
          />
          {PLOT_CORNERS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={4.5} fill={PLOT_COLOR.onCard} stroke={COLORS.white} strokeWidth={2} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
