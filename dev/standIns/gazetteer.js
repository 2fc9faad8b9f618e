import { Asset } from "expo-asset";
import { deserializeDatabaseAsync } from "expo-sqlite";
import gazetteerAsset from "../../assets/gazetteer.db";

/** Opens the real gazetteer, read over HTTP because expo-file-system has no web build. */
export async function openPreviewGazetteer() {
  const response = await fetch(Asset.fromModule(gazetteerAsset).uri);
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
}
