import { noop } from "es-toolkit";
import { createStore } from "zustand";
import { AppError } from "../utils/AppError";

const LOCATE_TIMEOUT_MS = 15_000;
const SIGNAL_TIMEOUT_MS = 6000;

const ACCESS_ERROR_CODES = { denied: "location_denied", servicesOff: "location_services_off" };

/**
 * Shares one position watch, which runs while it has a holder, the app is in the foreground and access is given.
 * `access` is null until it has been checked. `fix` is the last position, and `hasSignal` tells whether it is current.
 */
export function createLocationStore({ services }) {
  const store = createStore(() => ({ access: null, fix: null, hasSignal: false, holdWatch, requestAccess, locate }));
  let holderCount = 0;
  let isForeground = true;
  let stopWatch = null;
  let signalTimer;

  const isWatchNeeded = () => holderCount > 0 && isForeground;

  function endWatch() {
    stopWatch?.();
    stopWatch = null;
    restartSignalTimer();
    store.setState({ hasSignal: false });
  }

  // Android's quick settings switch location off and on with no event, so silence makes the store check the access.
  // That check also retries a watch that failed to start.
  function restartSignalTimer() {
    clearTimeout(signalTimer);
    if (isWatchNeeded()) {
      signalTimer = setTimeout(() => {
        store.setState({ hasSignal: false });
        refreshAccess();
      }, SIGNAL_TIMEOUT_MS);
    }
  }

  function handleFix(fix, { isStale }) {
    // The system renews an approximate position only a few times an hour.
    if (!isStale || store.getState().access === "coarse") {
      restartSignalTimer();
      store.setState({ fix, hasSignal: true });
    }
  }

  function updateWatch() {
    if (!isWatchNeeded() || !["granted", "coarse"].includes(store.getState().access)) {
      endWatch();
    } else if (!stopWatch) {
      stopWatch = services.location.watchFixes(handleFix, endWatch);
      restartSignalTimer();
    }
  }

  function setAccess(access) {
    store.setState({ access });
    updateWatch();
    return access;
  }

  function refreshAccess() {
    services.location.getAccess().then(setAccess, restartSignalTimer);
  }

  /** Asks for permission if needed, and resolves with the access. */
  async function requestAccess() {
    return setAccess(await services.location.requestAccess());
  }

  /** Keeps the watch running until the returned function is called. */
  function holdWatch() {
    holderCount += 1;
    updateWatch();
    return function releaseWatch() {
      holderCount -= 1;
      updateWatch();
    };
  }

  function waitForFix(signal) {
    let releaseResources = noop;
    return new Promise((resolve, reject) => {
      const rejectWith = (code, message) => () => reject(new AppError(code, message));
      const timer = setTimeout(rejectWith("location_timeout", `no fix in ${LOCATE_TIMEOUT_MS} ms`), LOCATE_TIMEOUT_MS);
      const unsubscribe = store.subscribe(({ fix, hasSignal }) => hasSignal && resolve(fix));
      signal?.addEventListener("abort", rejectWith("cancelled", "signal was aborted"));
      const releaseWatch = holdWatch();
      releaseResources = () => {
        clearTimeout(timer);
        unsubscribe();
        releaseWatch();
      };
    }).finally(() => releaseResources());
  }

  /** Resolves with the current fix, or rejects with "location_denied", "location_services_off" or "location_timeout". */
  async function locate({ signal } = {}) {
    const access = await requestAccess();
    if (access in ACCESS_ERROR_CODES) {
      throw new AppError(ACCESS_ERROR_CODES[access], `location access is ${access}`);
    }
    const { fix, hasSignal } = store.getState();
    return hasSignal ? fix : waitForFix(signal);
  }

  services.platform.device.subscribeToAppState((isNowForeground) => {
    isForeground = isNowForeground;
    if (isWatchNeeded()) {
      refreshAccess();
    } else {
      updateWatch();
    }
  });

  return store;
}
