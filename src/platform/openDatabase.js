import { openDatabaseAsync } from "expo-sqlite";

/** Opens or creates the database `name`, and resolves with expo-sqlite's SQLiteDatabase. */
export function openDatabase(name) {
  return openDatabaseAsync(name);
}
