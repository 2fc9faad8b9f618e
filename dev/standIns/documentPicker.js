import { v4 as createUuid } from "uuid";
import { chooseBrowserFile } from "./chooseBrowserFile";

export function createPreviewDocumentPicker(fileSystem) {
  return {
    async pickFile() {
      const file = await chooseBrowserFile();
      if (!file) {
        return null;
      }
      const uri = `${fileSystem.cacheDirectoryUri}DocumentPicker/${createUuid()}`;
      await fileSystem.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name, size: file.size };
    },
  };
}
