import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Polygon } from "react-native-svg";
import { ACCENT_GRADIENT, applyOpacity, COLORS, PLOT_COLORS } from "../../utils/theme";

const GRADIENT_HEIGHT = 260;
const PLOT_COLOR = PLOT_COLORS.amber;
const PLOT_CORNERS = [
  [13, 7],
  [152, 6],
  [153, 87],
  [82, 88],
  [35, 81],
  [7, 47],
];

/** The gradient and the drawn plot that stay in place while the Premium screen's content scrolls over them. */
export function PremiumBackdrop() {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden className="absolute left-0 right-0 top-0">
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.8 }}
        style={{ height: insets.top + GRADIENT_HEIGHT, paddingTop: insets.top }}
      >
        <View className="w-full max-w-content items-end self-center px-3 pt-5">
          <Svg width="42%" height={94} viewBox="0 0 160 94" preserveAspectRatio="xMaxYMin">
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
      </LinearGradient>
    </View>
  );
}
