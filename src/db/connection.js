import pLimit from "p-limit";
import { convertStorageError } from "../utils/storageErrors";

/**
 * Wraps the app's one SQLite connection. expo-sqlite's own transactions either let unrelated queries join or open a
 * second connection with foreign keys off, so every read and transaction here waits in one queue instead.
 *
 * A `runTransaction` callback must use the `transaction` that it receives: the returned object would wait for it forever.
 */
export function createConnection(sqlite) {
  const limit = pLimit(1);
  const enqueue = (task) => limit(task).catch((error) => Promise.reject(convertStorageError(error)));

  async function executeTransaction(executeStatements) {
    await sqlite.execAsync("BEGIN IMMEDIATE");
    try {
      const result = await executeStatements(sqlite);
      await sqlite.execAsync("COMMIT");
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, a full disk among them.
      if (await sqlite.isInTransactionAsync()) {
        await sqlite.execAsync("ROLLBACK");
      }
      throw error;
    }
  }

  return {
    getAllAsync: (sql, parameters = []) => enqueue(() => sqlite.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters = []) => enqueue(() => sqlite.getFirstAsync(sql, parameters)),
    runTransaction: (executeStatements) => enqueue(() => executeTransaction(executeStatements)),
  };
}
