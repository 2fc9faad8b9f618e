/** Shares a file by downloading it. */
export function createPreviewShareSheet(fileSystem) {
  return {
    async shareFile({ uri, mimeType }) {
      const href = URL.createObjectURL(new Blob([await fileSystem.readBytes(uri)], { type: mimeType }));
      const download = decodeURIComponent(uri.split("/").at(-1));
      Object.assign(document.createElement("a"), { href, download }).click();
      URL.revokeObjectURL(href);
    },
  };
}
