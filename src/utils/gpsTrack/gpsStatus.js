const MAX_GOOD_ACCURACY_M = 5;

/** Returns "good", "fair", or "poor" for an accuracy that the threshold leaves out. */
export function rateAccuracy(accuracyM, accuracyThresholdM) {
  if (accuracyM > accuracyThresholdM) {
    return "poor";
  }
  return accuracyM <= MAX_GOOD_ACCURACY_M ? "good" : "fair";
}

/** Returns why no fix can be recorded now, "noSignal", "inaccurate" or "jump", or null while fixes are accepted. */
export function findGpsProblem({ hasSignal, fixStatus }) {
  if (!hasSignal) {
    return "noSignal";
  }
  return fixStatus === "accepted" ? null : fixStatus;
}
