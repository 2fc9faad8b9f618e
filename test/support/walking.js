import { simulateWalk } from "../../dev/simulatedWalk";

const lastTimesMs = new WeakMap();

/**
 * Delivers one exact fix a second for a walk through `path`, or `stopDurationS` of them for a single point. Each call
 * continues the receiver's clock, after `delayS` without fixes.
 */
export function emitWalk({ location }, path, { accuracyM = 3, stopDurationS = 0, delayS = 0 } = {}) {
  const startTimeMs = (lastTimesMs.get(location) ?? Date.now()) + (1 + delayS) * 1000;
  const fixes = simulateWalk(path, { seed: 1, deviationM: 0, jumpRate: 0, stopDurationS, startTimeMs });
  fixes.forEach((fix) => location.emitFix({ ...fix, accuracyM }));
  lastTimesMs.set(location, fixes.at(-1).timestampMs);
}
