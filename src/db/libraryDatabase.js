import { AppError } from "../utils/AppError";
import { convertStorageError } from "../utils/storageErrors";
import { createConnection } from "./connection";
import { MIGRATIONS } from "./migrations";

export const LIBRARY_DATABASE_NAME = "hektami.db";

/** Only reads, so that a database that this app cannot use stays as it is. */
async function readSupportedVersion(sqlite) {
  // Naming sqlite_master makes SQLite parse the schema, which the pragma alone does not.
  const { version } = await sqlite.getFirstAsync(
    "SELECT user_version AS version, (SELECT count(*) FROM sqlite_master) FROM pragma_user_version",
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new AppError("database_too_new", `user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  return version;
}

async function openMigratedConnection(openDatabase) {
  const sqlite = await openDatabase(LIBRARY_DATABASE_NAME);
  const storedVersion = await readSupportedVersion(sqlite);
  await sqlite.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  const connection = createConnection(sqlite);
  if (storedVersion < MIGRATIONS.length) {
    // One transaction, so that a failed update leaves the database as the previous release wrote it.
    const statements = [...MIGRATIONS.slice(storedVersion), `PRAGMA user_version = ${MIGRATIONS.length}`];
    await connection.runTransaction((transaction) => transaction.execAsync(statements.join(";")));
  }
  return connection;
}

function convertOpenError(cause) {
  const error = convertStorageError(cause);
  return error instanceof AppError
    ? error
    : new AppError("database_unreadable", `cannot open ${LIBRARY_DATABASE_NAME}: ${cause.message}`, { cause });
}

/**
 * Returns the user's database. Its other functions work once `open` has resolved. `open` can be retried, and rejects
 * with the code "database_too_new", "database_unreadable" or "disk_full".
 */
export function createLibraryDatabase(openDatabase) {
  let connection;
  return {
    async open() {
      connection ??= await openMigratedConnection(openDatabase).catch((error) =>
        Promise.reject(convertOpenError(error)),
      );
    },
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
    runTransaction: (executeStatements) => connection.runTransaction(executeStatements),
  };
}
