import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { deserializeDatabaseAsync } from "expo-sqlite";
import gazetteerAsset from "../../assets/gazetteer.db";

/**
 * Loads the bundled gazetteer as an in-memory database. expo-sqlite never replaces its own copy of an asset, so a copy
 * cut short by a full disk, or left by an older version of the app, would stay for good.
 */
export async function openGazetteer() {
  const { localUri } = await Asset.fromModule(gazetteerAsset).downloadAsync();
  return deserializeDatabaseAsync(await new File(localUri).bytes());
}
