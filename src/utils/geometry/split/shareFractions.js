import { round, sum } from "es-toolkit";

export const PERCENTAGE_FRACTION_DIGITS = 4;
export const PERCENTAGE_RANGE = { min: 0.01, max: 99.99 };

export function createEqualFractions(shareCount) {
  return Array(shareCount).fill(1 / shareCount);
}

/** Returns the percentage that is left for the last share. */
export function computeRemainingPercentage(percentages) {
  return round(100 - sum(percentages), PERCENTAGE_FRACTION_DIGITS);
}

/** The first share has `cutOffAreaM2`, and the second is the rest. */
export function createCutOffFractions(cutOffAreaM2, totalAreaM2) {
  return [cutOffAreaM2 / totalAreaM2, 1 - cutOffAreaM2 / totalAreaM2];
}
