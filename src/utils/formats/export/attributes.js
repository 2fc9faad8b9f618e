import { isNil, omitBy, round, sum } from "es-toolkit";
import { measureHoleAreas } from "../../geometry/geodesic";
import { computeSlopedArea } from "../../geometry/roofPitch";

const FIGURE_DECIMAL_PLACES = 6;

export async function measureExcludedArea(holes, passCheckpoint) {
  return sum(await measureHoleAreas(holes, passCheckpoint));
}

async function listAreaFigures({ shapes, areaM2, perimeterM, roofPitchDeg }, passCheckpoint) {
  const excludedAreaM2 = await measureExcludedArea(
    shapes.flatMap(({ holes }) => holes),
    passCheckpoint,
  );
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
 * Resolves with a feature's attributes under the names that GeoJSON, KML and CSV share, without those that do not apply.
 * With a `localizer`, the area is also given in the user's unit, with the unit's local size.
 */
export async function createAttributes(feature, localizer, passCheckpoint) {
  const isLine = feature.kind === "line";
  const attributes = {
    kind: feature.kind,
    ...(isLine ? { length_m: feature.perimeterM } : await listAreaFigures(feature, passCheckpoint)),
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
