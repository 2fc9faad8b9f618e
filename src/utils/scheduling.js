import { AppError } from "./AppError";

// Two frames. The rest of the 100 ms for which the UI may wait is for the step in progress and for garbage collection.
const YIELD_INTERVAL_MS = 32;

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

/** Runs a generator to its end and returns its result. Work that also runs in steps is written once, as a generator. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Like `runSteps`, and awaits `passCheckpoint` wherever the generator yields. */
export async function runStepsWithCheckpoints(steps, passCheckpoint) {
  let step = steps.next();
  while (!step.done) {
    await passCheckpoint();
    step = steps.next();
  }
  return step.value;
}
