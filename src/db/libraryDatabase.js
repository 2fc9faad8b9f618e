import { createConnection } from "./connection";
import { MIGRATIONS } from "./migrations";

export const LIBRARY_DATABASE_NAME = "hektami.db";

async function openMigratedConnection(openDatabase) {
  const sqlite = await openDatabase(LIBRARY_DATABASE_NAME);
  const { user_version: storedVersion } = await sqlite.getFirstAsync("PRAGMA user_version", []);
  await sqlite.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  const connection = createConnection(sqlite);
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.runTransaction((transaction) =>
      transaction.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
  return connection;
}

/** Returns the user's database. Its other functions work once `open` has resolved; `open` can be retried. */
export function createLibraryDatabase(openDatabase) {
  let connection;
  return {
    async open() {
      connection ??= await openMigratedConnection(openDatabase);
    },
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
    runTransaction: (executeStatements) => connection.runTransaction(executeStatements),
  };
}
