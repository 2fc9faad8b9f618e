/** `edgeUnit` is the unit of the same system in which single edges and short distances are shown. */
export const LENGTH_UNITS = {
  m: { metersPerUnit: 1, edgeUnit: "m" },
  km: { metersPerUnit: 1000, edgeUnit: "m" },
  ft: { metersPerUnit: 0.3048, edgeUnit: "ft" },
  mi: { metersPerUnit: 1609.344, edgeUnit: "ft" },
};

const SCALE_BAR_UNITS = { m: ["km", "m"], ft: ["mi", "ft"] };

/** Returns the longest length of 1, 2 or 5 times a power of ten, in the system of `lengthUnit`, within `maxLengthM`. */
export function chooseScaleBarLength(maxLengthM, lengthUnit) {
  const [largeUnit, smallUnit] = SCALE_BAR_UNITS[LENGTH_UNITS[lengthUnit].edgeUnit];
  const unit = maxLengthM >= LENGTH_UNITS[largeUnit].metersPerUnit ? largeUnit : smallUnit;
  const { metersPerUnit } = LENGTH_UNITS[unit];
  const maxValue = maxLengthM / metersPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((step) => step * magnitude <= maxValue) ?? 1);
  return { value, unit, lengthM: value * metersPerUnit };
}
