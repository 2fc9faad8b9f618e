import { resolveAreaUnit } from "./areaUnits";

// Units that deeds write together, largest first.
const UNIT_FAMILIES = [
  ["rai", "ngan", "squareWa"],
  ["kanal", "marla"],
  ["ropani", "aana"],
  ["mau", "sao"],
];
const STEPS_PER_SMALLEST_UNIT = 10;

/**
 * Splits `areaM2` into `[{ code, value }]` over the family of `unitCode`, or returns null when it has no family.
 * The total is rounded to a tenth of the smallest unit before it is divided, so that rounding carries.
 */
export function splitIntoCompoundUnits(areaM2, unitCode, unitSizes) {
  const family = UNIT_FAMILIES.find((codes) => codes.includes(unitCode));
  if (!family) {
    return null;
  }
  const units = family.map((code) => resolveAreaUnit(code, unitSizes));
  const smallestUnit = units.at(-1);
  const stepM2 = smallestUnit.m2PerUnit / STEPS_PER_SMALLEST_UNIT;
  let remainingSteps = Math.round(areaM2 / stepM2);
  const parts = [];
  for (const { code, m2PerUnit } of units.slice(0, -1)) {
    const stepsPerUnit = Math.round(m2PerUnit / stepM2);
    parts.push({ code, value: Math.floor(remainingSteps / stepsPerUnit) });
    remainingSteps %= stepsPerUnit;
  }
  return [...parts, { code: smallestUnit.code, value: remainingSteps / STEPS_PER_SMALLEST_UNIT }];
}
