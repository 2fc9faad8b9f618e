import { LIBRARY_DATABASE_NAME } from "../../src/db/libraryDatabase";
import { listMeasurementSummaries } from "../../src/db/measurementQueries";
import { LIBRARY_SORT_ORDERS } from "../../src/utils/schemas/settingsSchema";
import { startTestApp } from "../support/startTestApp";

async function explainListQuery(options) {
  const { platform } = await startTestApp();
  const sqlite = await platform.openDatabase(LIBRARY_DATABASE_NAME);
  const explainer = { getAllAsync: (sql, parameters) => sqlite.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters) };
  const steps = await listMeasurementSummaries(explainer, { ...options, limit: 30, offset: 0 });
  return steps.map(({ detail }) => detail).join("\n");
}

describe.each(LIBRARY_SORT_ORDERS)("sorted by %s", (sortOrder) => {
  test.each([
    ["a folder's page", { scope: { folderId: "id" } }],
    ["a library search", { scope: {}, searchText: "north" }],
  ])("%s follows an index and reads no coordinates", async (_description, filter) => {
    const plan = await explainListQuery({ ...filter, sortOrder });

    expect(plan).toMatch(new RegExp(`measurements USING INDEX measurements_by_\\w*${sortOrder}`));
    expect(plan).not.toMatch(/TEMP B-TREE|measurement_shapes/);
  });
});
