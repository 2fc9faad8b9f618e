import Database from "better-sqlite3";

// expo-sqlite binds booleans as integers, which better-sqlite3 refuses.
function convertParameters(parameters = []) {
  const convertValue = (value) => (typeof value === "boolean" ? Number(value) : value);
  if (Array.isArray(parameters)) {
    return parameters.map(convertValue);
  }
  // expo-sqlite's named parameters include their prefix, as in { $id: 1 }.
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name.slice(1), convertValue(value)]));
}

/** Gives a better-sqlite3 connection the part of expo-sqlite's asynchronous API that the app uses. */
export function openSqliteDatabase(path = ":memory:", options = {}) {
  const connection = new Database(path, options);
  // better-sqlite3 turns foreign keys on by default, and SQLite on a phone does not.
  connection.pragma("foreign_keys = OFF");

  function runStatement(statement, parameters) {
    const { changes, lastInsertRowid } = statement.run(convertParameters(parameters));
    return { changes, lastInsertRowId: lastInsertRowid };
  }

  return {
    connection,
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: async (sql, parameters) => runStatement(connection.prepare(sql), parameters),
    getAllAsync: async (sql, parameters) => connection.prepare(sql).all(convertParameters(parameters)),
    getFirstAsync: async (sql, parameters) => connection.prepare(sql).get(convertParameters(parameters)) ?? null,
    isInTransactionAsync: async () => connection.inTransaction,
    closeAsync: async () => void connection.close(),
  };
}
