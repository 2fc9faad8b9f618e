import * as v from "valibot";

/** An area, a length or another quantity that cannot be negative. */
export const magnitudeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

/** Accepts a number from `min` to `max`, both included. */
export function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
