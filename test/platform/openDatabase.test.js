import { createLibraryDatabase } from "../../src/db/libraryDatabase";
import { MIGRATIONS } from "../../src/db/migrations";
import { openDatabase } from "../../src/platform/openDatabase";
import { mockSqliteModule } from "./nativeSqlite";

jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => ({
  __esModule: true,
  default: require("./nativeSqlite").mockSqliteModule,
}));
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient");

const INSERT_DRAFT_SQL = "INSERT INTO drafts (slot, content) VALUES (?, ?)";

async function openLibraryDatabase() {
  const database = createLibraryDatabase(openDatabase);
  await database.open();
  return database;
}

test("creates the library in expo-sqlite's directory, migrated and with foreign keys on", async () => {
  const database = await openLibraryDatabase();

  expect(mockSqliteModule.ensureDatabasePathExistsAsync).toHaveBeenCalledWith("/files/SQLite/hektami.db");
  expect(await database.getFirstAsync("SELECT * FROM pragma_user_version, pragma_foreign_keys")).toEqual({
    user_version: MIGRATIONS.length,
    foreign_keys: 1,
  });
});

test("binds positional and named parameters, and reads a missing row as null", async () => {
  const database = await openLibraryDatabase();
  const selectSql = "SELECT content FROM drafts WHERE slot = $slot";

  await database.runTransaction((transaction) => transaction.runAsync(INSERT_DRAFT_SQL, ["edit", "Ruộng 🌾"]));

  expect(await database.getAllAsync(selectSql, { $slot: "edit" })).toEqual([{ content: "Ruộng 🌾" }]);
  expect(await database.getFirstAsync(selectSql, { $slot: "drawing" })).toBeNull();
});

test("rolls back a transaction whose second statement fails", async () => {
  const database = await openLibraryDatabase();

  const result = database.runTransaction(async (transaction) => {
    await transaction.runAsync(INSERT_DRAFT_SQL, ["edit", "{}"]);
    await transaction.runAsync(INSERT_DRAFT_SQL, ["unknown", "{}"]);
  });

  await expect(result).rejects.toMatchObject({ message: expect.stringContaining("CHECK constraint failed") });
  expect(await database.getAllAsync("SELECT * FROM drafts")).toEqual([]);
});
