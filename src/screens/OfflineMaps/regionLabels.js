export function formatSourceName({ t }, source) {
  return source.name ?? t("mapStyles.names.highDetail");
}

/** In kilometres whatever the user's unit, since the limits and steps of the radius are whole in kilometres. */
export function formatRadius({ formatNumber, getLengthUnitSymbol }, radiusKm) {
  return `${formatNumber(radiusKm, 2)} ${getLengthUnitSymbol("km")}`;
}
