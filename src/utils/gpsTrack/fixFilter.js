import { measureEdge } from "../geometry/geodesic";

// Fast enough for a tractor or a quad bike. The two fixes' accuracies are allowed on top of it.
const MAX_SPEED_M_PER_S = 8;
// After this long without an accepted fix, a jump could pass for travel, so a second fix must confirm the position.
const MAX_UNCONFIRMED_INTERVAL_MS = 3000;
const MAX_CONFIRMATION_INTERVAL_MS = 6000;
// After this long the last accepted fix no longer rules out a position: the user may have driven off.
const MAX_REFERENCE_AGE_MS = 20_000;

/** Returns the time between two fixes, which is infinite when there is no earlier one. */
function getIntervalMs(earlierFix, fix) {
  return earlierFix ? Math.abs(fix.timestampMs - earlierFix.timestampMs) : Infinity;
}

function isReachable(earlierFix, fix, maxIntervalMs) {
  const intervalMs = getIntervalMs(earlierFix, fix);
  const maxTravelM = (MAX_SPEED_M_PER_S * intervalMs) / 1000;
  return (
    intervalMs <= maxIntervalMs &&
    measureEdge(earlierFix, fix).lengthM <= maxTravelM + earlierFix.accuracyM + fix.accuracyM
  );
}

/**
 * Returns `classifyFix(fix, accuracyThresholdM)` for one stream of `{ lat, lng, accuracyM, timestampMs }`. The result is
 * "accepted", "inaccurate" or "jump". The first fix is a "jump", because nothing confirms it yet.
 */
export function createFixFilter() {
  let lastAcceptedFix = null;
  let previousFix = null;

  function isPlausible(fix) {
    const intervalMs = getIntervalMs(lastAcceptedFix, fix);
    const followsTrack = intervalMs > MAX_REFERENCE_AGE_MS || isReachable(lastAcceptedFix, fix, MAX_REFERENCE_AGE_MS);
    return (
      followsTrack &&
      (intervalMs <= MAX_UNCONFIRMED_INTERVAL_MS || isReachable(previousFix, fix, MAX_CONFIRMATION_INTERVAL_MS))
    );
  }

  return function classifyFix(fix, accuracyThresholdM) {
    if (fix.accuracyM > accuracyThresholdM) {
      previousFix = null;
      return "inaccurate";
    }
    const isAccepted = isPlausible(fix);
    previousFix = fix;
    if (!isAccepted) {
      return "jump";
    }
    lastAcceptedFix = fix;
    return "accepted";
  };
}
