import { sum } from "es-toolkit";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { UnitChip } from "../../components/units/UnitChip";
import { useLocalizer, useSettings } from "../../state/AppContext";
import { computeSlopedArea } from "../../utils/geometry/roofPitch";
import { PENDING_TEXT } from "./useShapeInspection";

function FigureRow({ figures, className = "" }) {
  return (
    <View className={`flex-row flex-wrap gap-x-3 gap-y-2 ${className}`}>
      {figures.filter(Boolean).map(({ label, text }) => (
        <View key={label} accessible className="min-w-[28%] max-w-full grow">
          <AppText variant="caption">{label}</AppText>
          <AppText variant="row" isTabular>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function AreaReadout({ areaM2 }) {
  const { formatAreaValue, formatCompoundArea, formatUnitDefinition } = useLocalizer();
  const details = [formatCompoundArea(areaM2), formatUnitDefinition()].filter(Boolean);
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="readout" className="shrink">
          {formatAreaValue(areaM2)}
        </AppText>
        <UnitChip areaM2={areaM2} />
      </View>
      {details.length > 0 && <AppText className="text-secondary">{details.join(" · ")}</AppText>}
    </View>
  );
}

function LengthReadout({ lengthM }) {
  const { t, formatLength } = useLocalizer();
  return (
    <View accessible>
      <AppText variant="caption">{t("common.length")}</AppText>
      <AppText variant="readout">{formatLength(lengthM)}</AppText>
    </View>
  );
}

/** `inspection` is the result of `useShapeInspection`. */
export function FiguresCard({ measurement, inspection }) {
  const { t, formatArea, formatAreaValue, formatLength, formatEdgeLength, formatNumber } = useLocalizer();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const { kind, points, holes, areaM2, perimeterM, accuracyM, roofPitchDeg } = measurement;
  const isArea = kind === "area";
  const excludedAreaM2 = inspection && sum(inspection.holeAreasM2);

  const basicFigures = [
    isArea && areaUnit !== "m2" && { label: t("detail.squareMeters"), text: formatAreaValue(areaM2, "m2") },
    isArea && { label: t("common.perimeter"), text: formatLength(perimeterM) },
    { label: t("common.points"), text: formatNumber(points.length) },
    accuracyM !== null && { label: t("detail.gpsAccuracy"), text: `±${formatEdgeLength(accuracyM)}` },
  ];
  const exclusionFigures = holes.length > 0 && [
    { label: t("detail.grossArea"), text: inspection ? formatArea(areaM2 + excludedAreaM2) : PENDING_TEXT },
    { label: t("detail.excludedArea"), text: inspection ? formatArea(excludedAreaM2) : PENDING_TEXT },
    { label: t("detail.netArea"), text: formatArea(areaM2) },
  ];
  const roofFigures = isArea &&
    roofPitchDeg !== null && [
      { label: t("detail.planArea"), text: formatArea(areaM2) },
      { label: t("detail.slopedArea"), text: formatArea(computeSlopedArea(areaM2, roofPitchDeg)) },
    ];

  return (
    <Card className="gap-2.5 py-3.5">
      {isArea ? <AreaReadout areaM2={areaM2} /> : <LengthReadout lengthM={perimeterM} />}
      {inspection?.hasCrossingEdges && <Notice tone="warning" message={t("map.edgesCross")} />}
      <FigureRow figures={basicFigures} />
      {exclusionFigures && <FigureRow figures={exclusionFigures} className="border-t border-divider pt-2.5" />}
      {roofFigures && <FigureRow figures={roofFigures} className="border-t border-divider pt-2.5" />}
    </Card>
  );
}
