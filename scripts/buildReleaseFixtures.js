// Writes the backup and the database that every later release must open. docs/backup.md gives the command.
// Run it when a release changes the format or the tables. The fixtures of a published release never change.
import { mkdirSync, writeFileSync } from "node:fs";
import { MIGRATIONS } from "../src/db/migrations";
import { createBackupBytes } from "../test/support/backups";
import { captureStorage } from "../test/support/faultInjection";
import { readLibraryState, seedLibrary } from "../test/support/libraryState";
import { SQUARE_100_M } from "../test/support/shapes";
import { startTestApp } from "../test/support/startTestApp";

async function writeFixtures(outputDirectory) {
  const app = await startTestApp();
  await seedLibrary(app);
  app.stores.settings.getState().updateSettings({ areaUnit: "sao", coordFormat: "dms" });
  app.stores.draft.getState().appendVertices(SQUARE_100_M);
  await app.stores.draft.getState().flushDraft();

  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/backup.zip`, await createBackupBytes(app));
  writeFileSync(`${outputDirectory}/hektami.db`, (await captureStorage(app.platform)).databaseBytes);
  writeFileSync(`${outputDirectory}/library.json`, `${JSON.stringify(await readLibraryState(app))}\n`);
}

writeFixtures(`test/fixtures/releases/version${MIGRATIONS.length}`);
