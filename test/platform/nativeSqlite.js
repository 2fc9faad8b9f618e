// expo-sqlite's native module over better-sqlite3. As in SQLiteModule.kt and .swift, runAsync steps to the first row and
// getAllAsync returns the rows after it.
import { mapKeys } from "es-toolkit";
import { openSqliteDatabase } from "../fakes/sqliteDatabase";

class NativeDatabase {
  connection = openSqliteDatabase().connection;

  async initAsync() {}

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async isInTransactionAsync() {
    return this.connection.inTransaction;
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(_database, parameters, _blobParameters, isPositional) {
    const values = isPositional ? Object.values(parameters) : mapKeys(parameters, (_value, name) => name.slice(1));
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(values);
    this.remainingRows = remainingRows;
    return { changes: 0, lastInsertRowId: 0, firstRowValues };
  }

  async stepAsync() {
    return this.remainingRows.shift() ?? null;
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

export const mockSqliteModule = {
  defaultDatabaseDirectory: "/files/SQLite",
  ensureDatabasePathExistsAsync: jest.fn(),
  NativeDatabase,
  NativeStatement,
};
