/** Writes a file that holds only a PDF signature. `renderedDocuments` records each `{ html, width, height }`. */
export function createFakePdfRenderer(fileSystem) {
  const renderedDocuments = [];
  return {
    async renderPdf(document) {
      renderedDocuments.push(document);
      const uri = `${fileSystem.cacheDirectoryUri}Print/${renderedDocuments.length}.pdf`;
      await fileSystem.writeBytes(uri, new TextEncoder().encode("%PDF-1.4\n"));
      return uri;
    },
    renderedDocuments,
  };
}
