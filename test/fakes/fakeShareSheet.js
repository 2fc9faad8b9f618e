/** `sharedFiles` holds `{ uri, name, mimeType, title, bytes }` for each share, with the bytes that the receiver read. */
export function createFakeShareSheet(fileSystem) {
  const sharedFiles = [];
  return {
    async shareFile({ uri, mimeType, title }) {
      const name = decodeURIComponent(uri.split("/").at(-1));
      sharedFiles.push({ uri, name, mimeType, title, bytes: await fileSystem.readBytes(uri) });
    },

    sharedFiles,
  };
}
