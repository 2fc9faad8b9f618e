import { readdirSync, readFileSync } from "node:fs";
import JSZip from "jszip";
import { createTestPlatform } from "../../fakes/createTestPlatform";
import { openSqliteDatabase } from "../../fakes/sqliteDatabase";
import { restoreBackupBytes } from "../../support/backups";
import { readLibraryState } from "../../support/libraryState";
import { startTestApp } from "../../support/startTestApp";

const FIXTURE_DIRECTORY = "test/fixtures/releases";

function listSchema({ services }) {
  return services.database.getAllAsync(
    `SELECT entry.type, entry.name, info.name AS columnName
     FROM sqlite_master AS entry LEFT JOIN pragma_table_info(entry.name) AS info ORDER BY 1, 2, 3`,
  );
}

describe.each(readdirSync(FIXTURE_DIRECTORY))("%s", (releaseName) => {
  const readFixture = (fileName) => readFileSync(`${FIXTURE_DIRECTORY}/${releaseName}/${fileName}`);
  const expectedState = JSON.parse(readFixture("library.json"));

  async function startAppOnFixtureDatabase() {
    const platform = createTestPlatform({ openDatabase: async () => openSqliteDatabase(readFixture("hektami.db")) });
    const { fileSystem } = platform;
    for (const entry of (await JSZip.loadAsync(readFixture("backup.zip"))).file(/^photos/)) {
      await fileSystem.writeBytes(fileSystem.documentDirectoryUri + entry.name, await entry.async("uint8array"));
    }
    return startTestApp(platform);
  }

  test("its backup restores, with its settings and a usable split", async () => {
    const app = await startTestApp();

    await restoreBackupBytes(app, new Uint8Array(readFixture("backup.zip")), "replace");

    const measurements = expectedState.measurements.map((measurement) => ({
      ...measurement,
      areaM2: expect.closeTo(measurement.areaM2, 3),
      perimeterM: expect.closeTo(measurement.perimeterM, 3),
    }));
    expect(await readLibraryState(app)).toMatchObject({ ...expectedState, measurements });
    expect(app.stores.settings.getState()).toMatchObject({ areaUnit: "sao", coordFormat: "dms" });
    expect((await app.services.splits.getSplit(expectedState.splits[0].measurementId)).cells).toHaveLength(4);
  });

  test("its database opens, with its draft", async () => {
    const app = await startAppOnFixtureDatabase();

    expect(await readLibraryState(app)).toMatchObject(expectedState);
    expect(app.stores.draft.getState().points).toHaveLength(4);
  });

  test("its database migrates to the tables, columns, indexes and triggers of a new one", async () => {
    expect(await listSchema(await startAppOnFixtureDatabase())).toEqual(await listSchema(await startTestApp()));
  });
});
