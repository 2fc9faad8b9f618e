// The facts of the title block under a map, as lists of `{ label, value, remarks? }`.
import { sumBy } from "es-toolkit";
import { computeSlopedArea, convertPitchToRise } from "../../../geometry/roofPitch";

export function hasRoofPitch({ kind, roofPitchDeg }) {
  return kind === "area" && roofPitchDeg !== null;
}

/** A plot without a pitch counts as flat. */
export function computeSurfaceArea({ areaM2, roofPitchDeg }) {
  return computeSlopedArea(areaM2, roofPitchDeg ?? 0);
}

function listAreaFigures(label, areaM2, localizer) {
  const { t, formatArea, formatCompoundArea, formatUnitDefinition, getAreaUnitSymbol } = localizer;
  const squareMeters = `${localizer.formatFixed(areaM2, 2)} ${getAreaUnitSymbol("m2")}`;
  if (getAreaUnitSymbol() === getAreaUnitSymbol("m2")) {
    return [{ label, value: squareMeters }];
  }
  return [
    { label, value: formatArea(areaM2), remarks: [formatCompoundArea(areaM2), formatUnitDefinition()] },
    { label: t("report.squareMeters"), value: squareMeters },
  ];
}

export function listMeasurementFigures({ kind, points, holes, areaM2, perimeterM }, localizer) {
  const { t, formatLength, formatNumber } = localizer;
  const pointCount = { label: t("common.points"), value: formatNumber(points.length) };
  if (kind === "line") {
    return [{ label: t("common.length"), value: formatLength(perimeterM) }, pointCount];
  }
  return [
    ...listAreaFigures(holes.length > 0 ? t("report.netArea") : t("common.area"), areaM2, localizer),
    { label: t("common.perimeter"), value: formatLength(perimeterM) },
    pointCount,
  ];
}

export function listMeasurementDetails(measurement, excludedAreaM2, localizer) {
  const { holes, areaM2, roofPitchDeg, accuracyM, source, updatedAt } = measurement;
  const { t, formatArea, formatDate, formatEdgeLength, formatNumber } = localizer;
  const hasPitch = hasRoofPitch(measurement);
  return [
    holes.length > 0 && { label: t("report.grossArea"), value: formatArea(areaM2 + excludedAreaM2) },
    holes.length > 0 && { label: t("report.excludedArea"), value: formatArea(excludedAreaM2) },
    hasPitch && {
      label: t("report.roofPitch"),
      value: t("report.roofPitchValue", {
        degrees: formatNumber(roofPitchDeg, 1),
        rise: formatNumber(convertPitchToRise(roofPitchDeg), 1),
      }),
    },
    hasPitch && { label: t("report.slopedArea"), value: formatArea(computeSlopedArea(areaM2, roofPitchDeg)) },
    { label: t("report.method"), value: t(`report.sources.${source}`) },
    accuracyM !== null && { label: t("report.gpsAccuracy"), value: `±${formatEdgeLength(accuracyM)}` },
    { label: t("report.updated"), value: formatDate(updatedAt) },
  ].filter(Boolean);
}

export function listTotalFigures(measurements, localizer) {
  const { t, formatArea, formatLength, formatNumber } = localizer;
  const lines = measurements.filter(({ kind }) => kind === "line");
  const totalAreaM2 = sumBy(measurements, ({ areaM2 }) => areaM2);
  const totalLengthM = sumBy(lines, ({ perimeterM }) => perimeterM);
  return [
    ...(lines.length < measurements.length ? listAreaFigures(t("report.totalArea"), totalAreaM2, localizer) : []),
    ...(measurements.some(hasRoofPitch)
      ? [{ label: t("report.slopedArea"), value: formatArea(sumBy(measurements, computeSurfaceArea)) }]
      : []),
    ...(lines.length > 0 ? [{ label: t("report.totalLength"), value: formatLength(totalLengthM) }] : []),
    { label: t("report.measurements"), value: formatNumber(measurements.length) },
  ];
}
