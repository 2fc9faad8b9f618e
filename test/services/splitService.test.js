import * as v from "valibot";
import { findSplit } from "../../src/db/splitRepository";
import { computeSplit } from "../../src/utils/geometry/split/computeSplit";
import { splitRecordSchema } from "../../src/utils/schemas/splitSchema";
import { createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";
import { startTestApp } from "../support/startTestApp";

const GRID = { cellSizeM: 50, rotationDeg: 0 };
const SHARES = { method: "area", fractions: [0.25, 0.75], cutOffAreaM2: 2500, bearingDeg: 359.5 };

async function createSplitMeasurement(kind = "grid", parameters = GRID) {
  const { services } = await startTestApp();
  const measurement = await services.library.createMeasurement({
    name: "North field",
    points: SQUARE_100_M,
  });
  const split = computeSplit(measurement, kind, parameters);
  await services.splits.saveSplit(measurement, split);
  return { ...services, measurement, split };
}

test.each([
  ["grid", GRID],
  ["shares", SHARES],
])("a saved %s split reads back unchanged, as a valid record", async (kind, parameters) => {
  const { splits, measurement, split } = await createSplitMeasurement(kind, parameters);

  const record = await splits.getSplit(measurement.id);

  expect(record).toMatchObject(split);
  expect(v.parse(splitRecordSchema, record)).toEqual(record);
});

test.each([
  ["a moved vertex", { points: [offsetPoint(-50.001, -50), ...SQUARE_100_M.slice(1)], holes: [] }],
  ["a new hole", { points: SQUARE_100_M, holes: [createSquare(10)] }],
  ["a moved outline of equal area", { points: createSquare(100, offsetPoint(500, 0)), holes: [] }],
  ["a change to a line", { points: SQUARE_100_M, holes: [], kind: "line" }],
])("%s hides the split and keeps its settings", async (_, shape) => {
  const { splits, library, measurement } = await createSplitMeasurement();

  await library.updateMeasurementShape(measurement.id, shape);

  expect(await splits.getSplit(measurement.id)).toBeNull();
  expect((await splits.getSplitStatus(measurement.id)).lastSettings).toEqual({ kind: "grid", parameters: GRID });
});

test("renaming the measurement keeps its split", async () => {
  const { splits, library, measurement } = await createSplitMeasurement();

  await library.updateMeasurement(measurement.id, { name: "South field" });

  expect((await splits.getSplit(measurement.id)).cells).toHaveLength(4);
});

test("a split of an earlier shape is stale when it is saved after the edit", async () => {
  const { splits, library, measurement, split } = await createSplitMeasurement();
  await library.updateMeasurementShape(measurement.id, { points: createSquare(150), holes: [] });

  await splits.saveSplit(measurement, split);

  expect(await splits.getSplit(measurement.id)).toBeNull();
});

test("deleting the measurement deletes its split", async () => {
  const { database, library, measurement } = await createSplitMeasurement();

  await library.deleteScope({ measurementIds: [measurement.id] });

  expect(await findSplit(database, measurement.id)).toBeNull();
});
