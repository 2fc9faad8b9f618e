import { AppError } from "./AppError";

const YIELD_INTERVAL_MS = 40;

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError("cancelled", "signal was aborted");
  }
}

/**
 * Returns an async function for a long loop to await between steps. It yields to the UI once YIELD_INTERVAL_MS have
 * passed since the last yield, and rejects with the code "cancelled" once `signal` is aborted.
 */
export function createCheckpoint(signal) {
  let lastYieldTimeMs = Date.now();
  return async function passCheckpoint() {
    if (Date.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      // setImmediate is a microtask on Hermes; only setTimeout lets the UI run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTimeMs = Date.now();
    }
    throwIfCancelled(signal);
  };
}
