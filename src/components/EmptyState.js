import { View } from "react-native";
import Svg, { Circle, Path, Polygon } from "react-native-svg";
import { applyOpacity, COLORS, ICON_COLORS, SHADOWS } from "../utils/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { useIsShortScreen } from "./useIsShortScreen";

const PLOT_CORNERS = [
  [22, 26],
  [150, 12],
  [166, 92],
  [96, 122],
  [12, 100],
];

function PlotIllustration({ icon, color }) {
  return (
    <View className="items-center justify-center">
      <Svg width={178} height={134}>
        <Polygon points={PLOT_CORNERS.join(" ")} fill={applyOpacity(color, 0.1)} />
        <Path
          d="M20 46 154 32M17 66 158 52M15 86 162 72M34 105 165 90"
          stroke={applyOpacity(color, 0.14)}
          strokeWidth={2}
        />
        <Polygon points={PLOT_CORNERS.join(" ")} fill="none" stroke={color} strokeWidth={2.5} strokeDasharray="7 6" />
        {PLOT_CORNERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={7} fill={color} stroke={COLORS.white} strokeWidth={3} />
        ))}
      </Svg>
      <View className="absolute h-14 w-14 items-center justify-center rounded-full bg-card" style={SHADOWS.card}>
        <Icon name={icon} size={26} color={color} />
      </View>
    </View>
  );
}

/** An illustration, one sentence and the action that fills the screen. `action` holds a Button's props. */
export function EmptyState({ icon, tint = "blue", title, message, action, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View className={`grow items-center justify-center ${isShortScreen ? "gap-3 p-2" : "gap-4 px-4 py-8"}`}>
      {isShortScreen ? (
        <IconTile name={icon} tint={tint} size={64} />
      ) : (
        <PlotIllustration icon={icon} color={ICON_COLORS[tint]} />
      )}
      <View className="max-w-[320px] gap-1">
        {title && (
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
        )}
        <AppText className="text-center text-secondary">{message}</AppText>
      </View>
      {action && <Button className="px-6" {...action} />}
      {children}
    </View>
  );
}
