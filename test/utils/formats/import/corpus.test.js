// Checks test/fixtures/import, or the directory in IMPORT_CORPUS_DIRECTORY. Its expected.json maps each file to an error
// code, or to measurements whose figures come from GeographicLib's Planimeter.
import { readFileSync } from "node:fs";
import path from "node:path";
import { parseImportFile } from "../../../../src/utils/formats/import/parseImportFile";
import { measurePolygon } from "../../../../src/utils/geometry/geodesic";
import { hasSelfIntersection } from "../../../../src/utils/geometry/selfIntersection";

const CORPUS_DIRECTORY = process.env.IMPORT_CORPUS_DIRECTORY ?? path.join(__dirname, "../../../fixtures/import");
const RELATIVE_TOLERANCE = 1e-7;

const readCorpusFile = (filePath) => readFileSync(path.join(CORPUS_DIRECTORY, filePath));
const cases = Object.entries(JSON.parse(readCorpusFile("expected.json")));

function expectClose(actual, expected, absoluteTolerance) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(Math.max(absoluteTolerance, expected * RELATIVE_TOLERANCE));
}

test.each(cases.filter(([, { error }]) => error))("refuses %s", async (filePath, { error }) => {
  await expect(parseImportFile(readCorpusFile(filePath))).rejects.toMatchObject({ code: error });
});

test.each(cases.filter(([, { error }]) => !error))("reads %s", async (filePath, expectedResult) => {
  const { measurements } = await parseImportFile(readCorpusFile(filePath));

  expect(measurements).toHaveLength(expectedResult.measurements.length);
  expect(measurements.some(hasSelfIntersection)).toBe(expectedResult.selfIntersecting ?? false);
  expectedResult.measurements.forEach((expected, index) => {
    const { name, points, holes } = measurements[index];
    const { areaM2, perimeterM } = measurePolygon({ points, holes });
    expect([name, points.length, holes.length]).toEqual([
      expected.name ?? name,
      expected.pointCount,
      expected.holeCount,
    ]);
    expectClose(perimeterM, expected.perimeterM, 0.001);
    if (!expectedResult.selfIntersecting) {
      expectClose(areaM2, expected.areaM2, 0.01);
    }
  });
});
