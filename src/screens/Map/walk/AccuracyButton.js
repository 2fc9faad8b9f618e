import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { TapTarget } from "../../../components/TapTarget";
import { TONES } from "../../../components/tones";
import { useLocalizer, useSettings, useStores } from "../../../state/AppContext";
import { rateAccuracy } from "../../../utils/gpsTrack/gpsStatus";
import { COLORS } from "../../../utils/theme";

const THRESHOLD_CHOICES_M = [3, 5, 10, 20, 50];
const RATING_COLORS = {
  good: TONES.success,
  fair: TONES.warning,
  poor: TONES.error,
  none: { color: COLORS["secondary-on-glass"], backgroundColor: COLORS.control },
};

/** Shows the accuracy with a colour and a word, and opens the choice of the accuracy threshold. */
export function AccuracyButton({ isCompact }) {
  const { t, formatNumber } = useLocalizer();
  const { chooseOption } = useOverlays();
  const thresholdM = useSettings((settings) => settings.gpsAccuracyThresholdM);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  // Rounded up, so that a fix just beyond the threshold never shows the threshold's own number.
  const accuracyM = useStore(useStores().location, ({ fix, hasSignal }) =>
    hasSignal ? Math.ceil(fix.accuracyM) : null,
  );
  const rating = accuracyM === null ? "none" : rateAccuracy(accuracyM, thresholdM);
  const { color, backgroundColor } = RATING_COLORS[rating];
  const text = t(`walk.accuracy.${rating}`, { accuracy: formatNumber(accuracyM ?? 0) });

  async function chooseThreshold() {
    const gpsAccuracyThresholdM = await chooseOption({
      title: t("walk.threshold.title"),
      subtitle: t("walk.threshold.message"),
      selectedValue: thresholdM,
      options: THRESHOLD_CHOICES_M.map((value) => ({ value, title: t("walk.threshold.option", { accuracy: value }) })),
    });
    if (gpsAccuracyThresholdM) {
      updateSettings({ gpsAccuracyThresholdM });
    }
  }

  return (
    <TapTarget
      aria-label={`${t("walk.threshold.title")}, ${text}`}
      className="min-h-touch shrink justify-center"
      onPress={chooseThreshold}
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full px-2.5" style={{ backgroundColor }}>
        {!isCompact && <Icon name="cellular" size={15} color={color} />}
        <AppText variant={isCompact ? "caption" : "body"} isTabular className="shrink font-bold" style={{ color }}>
          {text}
        </AppText>
        {!isCompact && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </TapTarget>
  );
}
