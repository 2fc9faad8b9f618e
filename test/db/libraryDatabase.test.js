import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createLibraryDatabase } from "../../src/db/libraryDatabase";
import { MIGRATIONS } from "../../src/db/migrations";
import { openSqliteDatabase } from "../fakes/sqliteDatabase";

let databasePath;
let openedConnections;

function createDatabase() {
  return createLibraryDatabase(async () => {
    openedConnections.push(openSqliteDatabase(databasePath));
    return openedConnections.at(-1);
  });
}

const closeConnections = () => Promise.all(openedConnections.map((sqlite) => sqlite.closeAsync()));

async function openDatabase() {
  const database = createDatabase();
  await database.open();
  return database;
}

async function createDatabaseFile(sql = "") {
  await (await openDatabase()).runTransaction((transaction) => transaction.execAsync(sql));
  await closeConnections();
  return readFileSync(databasePath);
}

beforeEach(() => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), "hektami-")), "hektami.db");
  openedConnections = [];
});

afterEach(async () => {
  await closeConnections();
  rmSync(path.dirname(databasePath), { recursive: true });
});

test("a new database has the latest version, a write-ahead log and foreign keys", async () => {
  const database = await openDatabase();

  expect(
    await database.getFirstAsync("SELECT * FROM pragma_user_version, pragma_journal_mode, pragma_foreign_keys"),
  ).toEqual({ user_version: MIGRATIONS.length, journal_mode: "wal", foreign_keys: 1 });
});

test.each([
  ["from a newer app", "database_too_new", () => createDatabaseFile(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)],
  ["with a damaged header", "database_unreadable", async () => (await createDatabaseFile()).fill(7, 0, 50)],
  ["with a damaged schema", "database_unreadable", async () => (await createDatabaseFile()).fill(7, 100, 4096)],
  ["that is truncated", "database_unreadable", async () => (await createDatabaseFile()).subarray(0, 5000)],
  ["whose migration fails", "database_unreadable", () => createDatabaseFile("PRAGMA user_version = 0")],
])("a database %s rejects with %s and keeps its bytes", async (_description, code, createBytes) => {
  const bytes = await createBytes();
  writeFileSync(databasePath, bytes);

  await expect(openDatabase()).rejects.toMatchObject({ code });

  await closeConnections();
  expect(readFileSync(databasePath).equals(bytes)).toBe(true);
});

test("a read of a damaged table rejects with database_unreadable", async () => {
  writeFileSync(databasePath, (await createDatabaseFile()).fill(7, 4096, 8192));
  const database = await openDatabase();

  await expect(database.getAllAsync("SELECT * FROM projects")).rejects.toMatchObject({ code: "database_unreadable" });
});

test("open can be retried", async () => {
  const database = createDatabase();
  writeFileSync(databasePath, "not a database, and longer than a header".repeat(20));
  await expect(database.open()).rejects.toMatchObject({ code: "database_unreadable" });
  rmSync(databasePath);

  await database.open();

  expect(await database.getAllAsync("SELECT * FROM projects")).toEqual([]);
});

test("SQLite's own full-disk error rejects with disk_full and rolls the transaction back", async () => {
  const database = await openDatabase();
  await database.getFirstAsync("PRAGMA max_page_count = 1");
  const insertSql = "INSERT INTO projects (id, name, sort_key, created_at, updated_at) VALUES (?, ?, '', '', '')";

  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.runAsync(insertSql, ["small", "name"]);
    await transaction.runAsync(insertSql, ["large", "x".repeat(100_000)]);
  });

  await expect(transactionResult).rejects.toMatchObject({ code: "disk_full" });
  expect(await database.getAllAsync("SELECT id FROM projects")).toEqual([]);
});

test("a read waits for the running transaction, and never sees its uncommitted rows", async () => {
  const database = await openDatabase();
  let rowsPromise;

  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.execAsync(
      "INSERT INTO projects (id, name, sort_key, created_at, updated_at) VALUES (1, 1, 1, 1, 1)",
    );
    rowsPromise = database.getAllAsync("SELECT id FROM projects");
    await new Promise(setImmediate);
    throw new Error("failure after the insert");
  });

  await expect(transactionResult).rejects.toThrow("failure after the insert");
  expect(await rowsPromise).toEqual([]);
});
