import { memo } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { ShapeThumbnail } from "../../components/library/ShapeThumbnail";
import { useLocalizer } from "../../state/AppContext";
import { PLOT_WARNINGS } from "./plotWarnings";

export const PlotRow = memo(function PlotRow({ plot }) {
  const { t, formatArea } = useLocalizer();
  const { name, points, holes, figures } = plot;
  const details = [
    formatArea(figures.areaM2),
    t("common.pointCount", { count: points.length }),
    holes.length > 0 && t("import.holeCount", { count: holes.length }),
  ];
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <ShapeThumbnail measurement={plot} size={56} />
      <View accessible className="flex-1 items-start gap-0.5">
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" isTabular>
          {details.filter(Boolean).join(" · ")}
        </AppText>
        {PLOT_WARNINGS.filter(({ flag }) => plot[flag]).map(({ key, tone, icon }) => (
          <Badge key={key} tone={tone} icon={icon} label={t(`import.badges.${key}`)} />
        ))}
      </View>
    </Card>
  );
});
