import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { AreaHeadline } from "../../components/AreaHeadline";
import { GradientCard } from "../../components/GradientCard";
import { Notice } from "../../components/Notice";
import { useLocalizer } from "../../state/AppContext";
import { PLOT_WARNINGS } from "./plotWarnings";

/** The count and total area of the plots that were found, and what to know about them before importing. */
export function ImportSummary({ preview: { plots, areaM2 } }) {
  const { t } = useLocalizer();
  return (
    <View className="gap-2">
      <GradientCard>
        <AppText variant="label" className="text-white">
          {t("import.found", { count: plots.length })}
        </AppText>
        <AreaHeadline areaM2={areaM2} />
      </GradientCard>
      {PLOT_WARNINGS.map(({ flag, key, tone }) => {
        const count = plots.filter((plot) => plot[flag]).length;
        return count > 0 && <Notice key={key} tone={tone} message={t(`import.warnings.${key}`, { count })} />;
      })}
    </View>
  );
}
