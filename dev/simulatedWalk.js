// Simulated GPS fixes, for the preview's dev panel, the tests and the benchmarks.
import { createLocalProjection } from "../src/utils/geometry/localProjection";
import { createRandom } from "./map/farmlandLayout";

const WALKING_SPEED_M_PER_S = 1.3;
const DRIFT_TIME_CONSTANT_S = 30;
const JUMP_DISTANCE_M = 50;
// Phones report the radius that holds 68% of the fixes, which is 1.51 standard deviations of one axis.
const ACCURACY_PER_DEVIATION = 1.51;

/** Returns a function that gives the next second's error on one axis: a first-order Gauss-Markov process. */
function createDrift(drawUniform, deviationM) {
  const drawNormal = () => Math.sqrt(-2 * Math.log(1 - drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
  const correlation = Math.exp(-1 / DRIFT_TIME_CONSTANT_S);
  let errorM = deviationM * drawNormal();
  return () => (errorM = correlation * errorM + deviationM * Math.sqrt(1 - correlation ** 2) * drawNormal());
}

/** Returns the walker's true position at each second along the path through `corners`. */
function listSteps(corners) {
  const steps = [];
  let offsetM = 0;
  corners.slice(1).forEach((end, index) => {
    const start = corners[index];
    const lengthM = Math.hypot(end.x - start.x, end.y - start.y);
    for (; offsetM < lengthM; offsetM += WALKING_SPEED_M_PER_S) {
      const fraction = offsetM / lengthM;
      steps.push({ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction });
    }
    offsetM -= lengthM;
  });
  return [...steps, corners.at(-1)];
}

/**
 * Returns one fix a second for a walk through the points of `path`, with one stop of `stopDurationS` at a random
 * position. The east and north errors drift independently, and a share `jumpRate` of the fixes jumps 50 m.
 */
export function simulateWalk(path, { seed, deviationM = 2.1, jumpRate = 0.015, stopDurationS = 60, startTimeMs = 0 }) {
  const { project, unproject } = createLocalProjection(path[0]);
  const drawUniform = createRandom(seed, 0);
  const steps = listSteps(path.map(project));
  const stopIndex = Math.floor(drawUniform() * steps.length);
  steps.splice(stopIndex, 0, ...Array(stopDurationS).fill(steps[stopIndex]));

  const driftEast = createDrift(drawUniform, deviationM);
  const driftNorth = createDrift(drawUniform, deviationM);
  return steps.map(({ x, y }, index) => {
    const jumpM = drawUniform() < jumpRate ? JUMP_DISTANCE_M : 0;
    const jumpAngleRad = 2 * Math.PI * drawUniform();
    return {
      ...unproject({
        x: x + driftEast() + jumpM * Math.cos(jumpAngleRad),
        y: y + driftNorth() + jumpM * Math.sin(jumpAngleRad),
      }),
      accuracyM: ACCURACY_PER_DEVIATION * deviationM,
      timestampMs: startTimeMs + index * 1000,
    };
  });
}
