import path from "node:path";
import { openSqliteDatabase } from "./sqliteDatabase";

const GAZETTEER_PATH = path.join(__dirname, "../../assets/gazetteer.db");

/** Opens the real gazetteer asset. */
export async function openTestGazetteer() {
  return openSqliteDatabase(GAZETTEER_PATH, { readonly: true });
}
