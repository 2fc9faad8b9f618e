import { createCheckpoint, runSteps, runStepsWithCheckpoints } from "../../src/utils/scheduling";

function* generateTwoSteps() {
  yield;
  yield;
  return "result";
}

/** Resolves with whether a timer ran during a checkpoint that came `busyDurationMs` after the start of its task. */
async function detectYield(busyDurationMs) {
  const getTimeMs = jest.spyOn(Date, "now").mockReturnValue(0);
  const passCheckpoint = createCheckpoint();
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);
  getTimeMs.mockReturnValue(busyDurationMs);
  await passCheckpoint();
  getTimeMs.mockRestore();
  return handleTimeout.mock.calls.length > 0;
}

test("a checkpoint lets timers run after 50 ms of work", async () => {
  expect(await detectYield(50)).toBe(true);
});

test("a checkpoint does not wait for timers after 5 ms of work", async () => {
  expect(await detectYield(5)).toBe(false);
});

test("runSteps returns the generator's result", () => {
  expect(runSteps(generateTwoSteps())).toBe("result");
});

test("runStepsWithCheckpoints passes a checkpoint at each yield", async () => {
  const passCheckpoint = jest.fn();

  await runStepsWithCheckpoints(generateTwoSteps(), passCheckpoint);

  expect(passCheckpoint).toHaveBeenCalledTimes(2);
});
