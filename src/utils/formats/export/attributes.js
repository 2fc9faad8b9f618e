import { isNil, omitBy, round, sumBy } from "es-toolkit";
import { measureRing } from "../../geometry/geodesic";
import { computeSlopedArea } from "../../geometry/roofPitch";

const FIGURE_DECIMAL_PLACES = 6;

export function computeExcludedArea(holes) {
  return sumBy(holes, (hole) => measureRing(hole).areaM2);
}

function listAreaFigures({ shapes, areaM2, perimeterM, roofPitchDeg }) {
  const excludedAreaM2 = computeExcludedArea(shapes.flatMap(({ holes }) => holes));
  return {
    area_m2: areaM2,
    perim_m: perimeterM,
    ...(excludedAreaM2 > 0 && { gross_area_m2: areaM2 + excludedAreaM2, excluded_area_m2: excludedAreaM2 }),
    ...(roofPitchDeg !== null && {
      roof_pitch_deg: roofPitchDeg,
      sloped_area_m2: computeSlopedArea(areaM2, roofPitchDeg),
    }),
  };
}

/**
 * Returns a feature's attributes under the names that GeoJSON, KML and CSV share, without those that do not apply.
 * With a `localizer`, the area is also given in the user's unit, with the unit's local size.
 */
export function createAttributes(feature, localizer) {
  const isLine = feature.kind === "line";
  const attributes = {
    kind: feature.kind,
    ...(isLine ? { length_m: feature.perimeterM } : listAreaFigures(feature)),
    area_text: isLine ? null : localizer?.formatAreaWithDefinition(feature.areaM2),
    area_compound: isLine ? null : localizer?.formatCompoundArea(feature.areaM2),
    gps_accuracy_m: feature.accuracyM,
  };
  return Object.fromEntries(
    Object.entries(omitBy(attributes, isNil)).map(([name, value]) => [
      name,
      typeof value === "number" ? round(value, FIGURE_DECIMAL_PLACES) : value,
    ]),
  );
}
