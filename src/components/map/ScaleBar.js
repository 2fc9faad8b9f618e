import { View } from "react-native";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { computeMetersPerPoint } from "../../utils/geometry/viewport";
import { chooseScaleBarLength } from "../../utils/units/lengthUnits";
import { AppText } from "../AppText";

const MAX_BAR_WIDTH = 90;

/** The height of the strip above the map's bottom padding that Google's logo and the attribution occupy. */
export const ATTRIBUTION_HEIGHT = 32;

export function ScaleBar({ viewport }) {
  const { t, formatNumber, getLengthUnitSymbol } = useLocalizer();
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const metersPerPoint = computeMetersPerPoint(viewport);
  const { value, unit, lengthM } = chooseScaleBarLength(MAX_BAR_WIDTH * metersPerPoint, lengthUnit);
  const lengthText = `${formatNumber(value, 2)} ${getLengthUnitSymbol(unit)}`;
  return (
    <View
      accessible
      aria-label={t("mapCanvas.scale", { length: lengthText })}
      pointerEvents="none"
      className="absolute rounded-[8px] bg-ink/70 px-1.5 pb-1.5"
      style={{ left: viewport.padding.left + 12, bottom: viewport.padding.bottom + ATTRIBUTION_HEIGHT }}
    >
      <AppText variant="caption" allowFontScaling={false} className="text-[11px] font-bold leading-[18px] text-white">
        {lengthText}
      </AppText>
      <View className="-mt-0.5 h-1.5 border-2 border-t-0 border-white" style={{ width: lengthM / metersPerPoint }} />
    </View>
  );
}
