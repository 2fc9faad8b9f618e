import { createFixFilter } from "../../../src/utils/gpsTrack/fixFilter";
import { offsetPoint } from "../../support/shapes";

/** Classifies fixes given as `[second, eastM, accuracyM]`, with a threshold of 10 m. */
function classifyFixes(rows) {
  const classifyFix = createFixFilter();
  return rows.map(([second, eastM, accuracyM = 3]) =>
    classifyFix({ ...offsetPoint(eastM, 0), accuracyM, timestampMs: second * 1000 }, 10),
  );
}

// prettier-ignore
test.each([
  ["accepts a walk from its second fix", [[0, 0], [1, 1], [2, 3]], "jump accepted accepted"],
  ["accepts a tractor at 25 km/h", [[0, 0], [1, 7], [2, 14]], "jump accepted accepted"],
  ["accepts a fix at the threshold, and none beyond", [[0, 0], [1, 0, 10], [2, 0, 10.1]], "jump accepted inaccurate"],
  ["leaves out a jump", [[0, 0], [1, 1], [2, 52], [3, 4]], "jump accepted jump accepted"],
  ["leaves out two jumps that agree", [[0, 0], [1, 1], [2, 52], [3, 53]], "jump accepted jump jump"],
  ["leaves out a first fix that was a jump", [[0, 50], [1, 1], [2, 2]], "jump jump accepted"],
  ["leaves out a jump after a gap", [[0, 0], [1, 1], [12, 65], [13, 16], [14, 17]], "jump accepted jump jump accepted"],
  ["follows a user who has driven away", [[0, 0], [1, 1], [60, 1500], [61, 1501]], "jump accepted jump accepted"],
])("%s", (_title, rows, expectedResults) => {
  expect(classifyFixes(rows).join(" ")).toBe(expectedResults);
});
