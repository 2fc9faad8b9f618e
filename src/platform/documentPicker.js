import { getDocumentAsync } from "expo-document-picker";
import { convertStorageError } from "../utils/storageErrors";
import { fileSystem } from "./fileSystem";

export const documentPicker = {
  /** Resolves with null when the user cancels, and otherwise with a copy of the file in the cache directory. */
  async pickFile() {
    // iOS has no type for KML, GPX or GeoJSON unless an installed app declares one, so every file is offered.
    const { canceled, assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true }).catch((error) =>
      Promise.reject(convertStorageError(error)),
    );
    if (canceled) {
      return null;
    }
    const [{ uri, name }] = assets;
    // Android's document providers may omit the size, or report that of another rendition.
    return { uri, name, size: await fileSystem.getFileSize(uri) };
  },
};
