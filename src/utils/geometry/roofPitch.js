import { RADIANS_PER_DEGREE } from "./angles";

export const MAX_ROOF_PITCH_DEG = 85;

const RUN = 12;

/** Returns the area of a plane inclined by `roofPitchDeg` whose plan area is `areaM2`. */
export function computeSlopedArea(areaM2, roofPitchDeg) {
  return areaM2 / Math.cos(roofPitchDeg * RADIANS_PER_DEGREE);
}

/** `rise` is the height gained over a run of 12. */
export function convertRiseToPitch(rise) {
  return Math.atan2(rise, RUN) / RADIANS_PER_DEGREE;
}

export function convertPitchToRise(roofPitchDeg) {
  return RUN * Math.tan(roofPitchDeg * RADIANS_PER_DEGREE);
}
