import { MAX_REGION_TILE_COUNT } from "../../utils/tiles/regionTiles";

export function formatSourceName({ t }, source) {
  return source.name ?? t("mapStyles.names.highDetail");
}

/** In kilometres whatever the user's unit, since the limits and steps of the radius are whole in kilometres. */
export function formatRadius({ formatNumber, getLengthUnitSymbol }, radiusKm) {
  return `${formatNumber(radiusKm, 2)} ${getLengthUnitSymbol("km")}`;
}

function describeRemedy(localizer, { radiusKm, maxZoom }) {
  const { t } = localizer;
  if (!radiusKm) {
    return maxZoom ? t("newRegion.remedies.reduceZoom", { maxZoom }) : t("newRegion.remedies.reduceBoth");
  }
  const radius = formatRadius(localizer, radiusKm);
  return maxZoom
    ? t("newRegion.remedies.reduceRadiusOrZoom", { radius, maxZoom })
    : t("newRegion.remedies.reduceRadius", { radius });
}

export function describeProblem(localizer, problem) {
  const reason = localizer.t(`newRegion.problems.${problem.code}`, { maxTileCount: MAX_REGION_TILE_COUNT });
  return `${reason} ${describeRemedy(localizer, problem)}`;
}
