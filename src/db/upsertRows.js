import { chunk } from "es-toolkit";

const ROWS_PER_STATEMENT = 40;

/**
 * Inserts `rows`, or overwrites those whose first column, the primary key, exists. Unlike REPLACE, this keeps the rows
 * that reference them. Each statement writes many rows, because every call crosses into native code.
 */
export async function upsertRows(transaction, tableName, rows) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const columnNames = Object.keys(batch[0]);
    const [keyColumnName, ...valueColumnNames] = columnNames;
    const placeholders = `(${columnNames.map(() => "?").join()})`;
    await transaction.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (${keyColumnName}) DO UPDATE SET ${valueColumnNames.map((name) => `${name} = excluded.${name}`).join()}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
