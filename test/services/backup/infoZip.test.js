import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import which from "which";
import { createBackupBytes, restoreBackupBytes } from "../../support/backups";
import { readLibraryState, seedLibrary } from "../../support/libraryState";
import { startTestApp } from "../../support/startTestApp";

const hasInfoZip = ["zip", "unzip"].every((program) => which.sync(program, { nothrow: true }));

(hasInfoZip ? describe : describe.skip)("after Info-ZIP has unzipped a backup", () => {
  let directoryPath;
  let sourceState;

  function zipAgain(fileName, ...options) {
    execFileSync("zip", ["-qr", ...options, fileName, "Backup"], { cwd: directoryPath });
    return new Uint8Array(readFileSync(path.join(directoryPath, fileName)));
  }

  beforeAll(async () => {
    const app = await startTestApp();
    await seedLibrary(app);
    sourceState = await readLibraryState(app);
    directoryPath = mkdtempSync(path.join(tmpdir(), "hektami-"));
    writeFileSync(path.join(directoryPath, "original.zip"), await createBackupBytes(app));
    execFileSync("unzip", ["-q", "original.zip", "-d", "Backup"], { cwd: directoryPath });
  });

  afterAll(() => rmSync(directoryPath, { recursive: true }));

  test.each([
    ["deflated.zip", "-9"],
    ["stored.zip", "-0"],
    ["zip64.zip", "-fz"],
    ["descriptors.zip", "-fd"],
  ])("its %s restores", async (fileName, option) => {
    const app = await startTestApp();

    await restoreBackupBytes(app, zipAgain(fileName, option), "replace");

    expect(await readLibraryState(app)).toEqual(sourceState);
  });

  test("its encrypted zip is refused", async () => {
    const bytes = zipAgain("encrypted.zip", "-P", "password");

    await expect(restoreBackupBytes(await startTestApp(), bytes, "replace")).rejects.toMatchObject({
      code: "backup_damaged",
    });
  });
});
