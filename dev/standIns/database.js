import { openDatabase } from "../../src/platform/openDatabase";
import { throwIfDiskFull } from "../simulation";

/** Opens expo-sqlite's web build, whose writes fail while the simulated disk is full. */
export async function openPreviewDatabase(name) {
  const database = await openDatabase(name);
  const runStatement = database.runAsync.bind(database);
  database.runAsync = async (sql, parameters) => {
    throwIfDiskFull();
    return runStatement(sql, parameters);
  };
  return database;
}
