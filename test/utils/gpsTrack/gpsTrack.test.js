import { median, range } from "es-toolkit";
import { simulateWalk } from "../../../dev/simulatedWalk";
import { measureEdge, measurePolygon } from "../../../src/utils/geometry/geodesic";
import { createFixFilter } from "../../../src/utils/gpsTrack/fixFilter";
import { averageFixes, createGpsTrack } from "../../../src/utils/gpsTrack/gpsTrack";
import { createRing, createSquare, DEFAULT_ORIGIN, offsetPoint, SQUARE_100_M } from "../../support/shapes";

const closePath = (ring) => [...ring, ring[0]];
const listSeeds = (count) => range(1, count + 1);

function recordTrack(fixes) {
  const classifyFix = createFixFilter();
  const [firstFix, ...otherFixes] = fixes.filter((fix) => classifyFix(fix, 10) === "accepted");
  const track = createGpsTrack(firstFix);
  otherFixes.forEach(track.addFix);
  return track;
}

function walkOutline(path, options) {
  return recordTrack(simulateWalk(path, options)).buildOutline({ canClose: true }).points;
}

/** Walks without any position error, while the receiver reports an accuracy of 4 m. */
function recordExactTrack(path) {
  const fixes = simulateWalk(path, { seed: 1, deviationM: 0, jumpRate: 0, stopDurationS: 0 });
  return recordTrack(fixes.map((fix) => ({ ...fix, accuracyM: 4 })));
}

function expectCorners(points, expectedCorners, toleranceM) {
  expect(points).toHaveLength(expectedCorners.length);
  points.forEach((point, index) => expect(measureEdge(point, expectedCorners[index]).lengthM).toBeLessThan(toleranceM));
}

test("200 simulated walks round a hectare have median errors under 3% in area and 2% in perimeter", () => {
  const figures = listSeeds(200).map((seed) =>
    measurePolygon({ points: walkOutline(closePath(SQUARE_100_M), { seed }) }),
  );

  expect(median(figures.map(({ areaM2 }) => Math.abs(areaM2 / 10_000 - 1)))).toBeLessThan(0.03);
  expect(median(figures.map(({ perimeterM }) => Math.abs(perimeterM / 400 - 1)))).toBeLessThan(0.02);
});

test("keeps the corners of an L-shaped field sharp, in walking order", () => {
  // prettier-ignore
  const corners = createRing([[0, 0], [80, 0], [80, 30], [30, 30], [30, 70], [0, 70]]);

  expectCorners(recordExactTrack(closePath(corners)).buildOutline({ canClose: true }).points, corners, 0.5);
});

test("an hour's walk round a square gives four corners", () => {
  const corners = createSquare(1200);

  expectCorners(recordExactTrack(closePath(corners)).buildOutline({ canClose: true }).points, corners, 0.5);
});

test("a round field keeps its area within 1%", () => {
  const anglesRad = range(120).map((step) => (step * Math.PI) / 60);
  const circle = createRing(anglesRad.map((angleRad) => [50 * Math.cos(angleRad), 50 * Math.sin(angleRad)]));

  const { points } = recordExactTrack(closePath(circle)).buildOutline({ canClose: true });

  expect(Math.abs(measurePolygon({ points }).areaM2 / (Math.PI * 50 ** 2) - 1)).toBeLessThan(0.01);
});

test("a walk that starts on a side and runs past its start gives only the corners", () => {
  const path = [offsetPoint(-20, -50), ...SQUARE_100_M.slice(1), SQUARE_100_M[0], offsetPoint(20, -50)];

  const { points } = recordExactTrack(path).buildOutline({ canClose: true });

  expectCorners(points, [...SQUARE_100_M.slice(1), SQUARE_100_M[0]], 0.5);
});

test("a walk that ends at the last corner keeps that corner", () => {
  expectCorners(recordExactTrack(SQUARE_100_M).buildOutline({ canClose: true }).points, SQUARE_100_M, 1.5);
});

test("a line that returns to its start keeps its last side", () => {
  const path = closePath(SQUARE_100_M);

  expectCorners(recordExactTrack(path).buildOutline({ canClose: false }).points, path, 1.5);
});

test("a line walked there and back keeps its turning point", () => {
  const path = [offsetPoint(0, 0), offsetPoint(100, 0), offsetPoint(40, 0)];

  expectCorners(recordExactTrack(path).buildOutline({ canClose: false }).points, path, 1.5);
});

test("measures a field across the antimeridian", () => {
  const points = walkOutline(closePath(createSquare(100, { lat: -16.8, lng: 180 })), { seed: 1, deviationM: 0.1 });

  expect(measurePolygon({ points }).areaM2 / 10_000).toBeCloseTo(1, 1);
});

test.each([20, 600])("standing still for %d s adds no points", (stopDurationS) => {
  const outlines = listSeeds(20).map((seed) => walkOutline([DEFAULT_ORIGIN], { seed, stopDurationS }));

  expect(outlines.flat()).toEqual([]);
});

test("a 10-minute stop on a side adds no corners", () => {
  const countCorners = (stopDurationS) =>
    median(listSeeds(31).map((seed) => walkOutline(closePath(SQUARE_100_M), { seed, stopDurationS }).length));

  expect(countCorners(600)).toBeLessThanOrEqual(countCorners(0));
});

test("the preview's figures follow the walk", () => {
  const { distanceM, areaM2 } = recordExactTrack(closePath(SQUARE_100_M)).getPreview();

  expect(distanceM).toBeGreaterThan(380);
  expect(distanceM).toBeLessThanOrEqual(400);
  expect(areaM2 / 10_000).toBeCloseTo(1, 1);
});

test("averageFixes gives the mean position and the median accuracy", () => {
  const fixes = [
    { ...offsetPoint(-3, 0), accuracyM: 3 },
    { ...offsetPoint(1, 2), accuracyM: 4 },
    { ...offsetPoint(2, -2), accuracyM: 9 },
  ];

  const { point, accuracyM } = averageFixes(fixes);

  expectCorners([point], [DEFAULT_ORIGIN], 0.001);
  expect(accuracyM).toBe(4);
});
