import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { useLocalizer } from "../../state/AppContext";
import { ACCENT_GRADIENT, RADII } from "../../utils/theme";

const WARNINGS = [
  { flag: "hasCrossingEdges", key: "crossingEdges", tone: "warning" },
  { flag: "hasOutsideHole", key: "outsideHole", tone: "warning" },
  { flag: "isTextShortened", key: "textShortened", tone: "info" },
];

/** The count and total area of the plots that were found, and what to know about them before importing. */
export function ImportSummary({ preview: { plots, areaM2 } }) {
  const { t, formatAreaValue, getAreaUnitSymbol } = useLocalizer();
  return (
    <View className="gap-2">
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius: RADII.card }}
      >
        <View accessible className="p-4">
          <AppText variant="label" className="text-white">
            {t("import.found", { count: plots.length })}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="readout" isTabular className="text-white">
              {formatAreaValue(areaM2)}
            </AppText>
            <AppText variant="row" className="text-white">
              {getAreaUnitSymbol()}
            </AppText>
          </View>
        </View>
      </LinearGradient>
      {WARNINGS.map(({ flag, key, tone }) => {
        const count = plots.filter((plot) => plot[flag]).length;
        return count > 0 && <Notice key={key} tone={tone} message={t(`import.warnings.${key}`, { count })} />;
      })}
    </View>
  );
}
