import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { AreaHeadline } from "../../components/AreaHeadline";
import { GradientCard } from "../../components/GradientCard";
import { Icon } from "../../components/Icon";
import { TapTarget } from "../../components/TapTarget";
import { useLocalizer } from "../../state/AppContext";

export function TotalsCard({ scope, measurementCount, areaM2 }) {
  const navigation = useNavigation();
  const { t, formatCompoundArea } = useLocalizer();
  const compoundArea = formatCompoundArea(areaM2);
  return (
    <GradientCard className="flex-row flex-wrap items-center justify-between gap-x-2 py-3.5">
      <View accessible className="max-w-full">
        <AppText variant="caption" className="text-white">
          {t("common.measurementCount", { count: measurementCount })}
        </AppText>
        <AreaHeadline areaM2={areaM2} />
        {compoundArea && (
          <AppText variant="caption" className="text-white">
            {compoundArea}
          </AppText>
        )}
      </View>
      <TapTarget
        aria-label={t("library.showOnMap")}
        className="min-h-touch max-w-full justify-center"
        onPress={() => navigation.navigate("LibraryMap", { scope })}
      >
        <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-card px-3">
          <Icon name="map-outline" size={17} />
          <AppText className="shrink font-bold text-accent">{t("library.showOnMap")}</AppText>
        </View>
      </TapTarget>
    </GradientCard>
  );
}
