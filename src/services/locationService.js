import { noop } from "es-toolkit";

const MAX_FIX_AGE_MS = 5000;
const MAX_AGE_DIFFERENCE_MS = 2000;

/**
 * Returns a function that tells whether each fix of one watch is stale. Where the phone's clock is wrong, every fix
 * seems old, so a fix that is about as old on arrival as the one before it counts as current.
 */
function createStalenessCheck() {
  let previous = null;
  return function isStale({ timestampMs }) {
    const isOutOfOrder = timestampMs <= previous?.timestampMs;
    const ageMs = Date.now() - timestampMs;
    const continuesStream = Math.abs(ageMs - previous?.ageMs) <= MAX_AGE_DIFFERENCE_MS;
    previous = { timestampMs, ageMs };
    return isOutOfOrder || (ageMs > MAX_FIX_AGE_MS && !continuesStream);
  };
}

/** An access is "granted", "coarse", "denied" or "servicesOff". */
export function createLocationService({ platform: { location } }) {
  async function getAccess() {
    return (await location.areServicesEnabled()) ? location.getPermission() : "servicesOff";
  }

  return {
    getAccess,

    /** Shows the system's prompt only when needed, because on Android it sends the app to the background. */
    async requestAccess() {
      const access = await getAccess();
      return access === "denied" ? location.requestPermission() : access;
    },

    /** Calls `onFix(fix, { isStale })` for each fix with a known accuracy, and returns the function that stops. */
    watchFixes(onFix, onError) {
      const isStale = createStalenessCheck();
      let isActive = true;
      const startedWatch = location.watchPosition((fix) => {
        if (isActive && fix.accuracyM !== null) {
          onFix(fix, { isStale: isStale(fix) });
        }
      });
      startedWatch.catch((error) => isActive && onError(error));
      return function stopWatch() {
        isActive = false;
        startedWatch.then((stopPlatformWatch) => stopPlatformWatch(), noop);
      };
    },
  };
}
