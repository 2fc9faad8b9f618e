import { v4 as createUuid } from "uuid";

/**
 * `queueFile(name, content)` sets what the user picks next; `content` is a string or bytes. With nothing queued the user
 * cancels. Like the phone's picker, it returns a copy in the cache directory.
 */
export function createFakeDocumentPicker(fileSystem) {
  const queuedFiles = [];
  return {
    async pickFile() {
      if (queuedFiles.length === 0) {
        return null;
      }
      const { name, bytes } = queuedFiles.shift();
      const uri = `${fileSystem.cacheDirectoryUri}DocumentPicker/${createUuid()}`;
      await fileSystem.writeBytes(uri, bytes);
      return { uri, name, size: bytes.length };
    },

    queueFile(name, content) {
      queuedFiles.push({ name, bytes: typeof content === "string" ? new TextEncoder().encode(content) : content });
    },
  };
}
