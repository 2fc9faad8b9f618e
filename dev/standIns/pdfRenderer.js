// PLACEHOLDER
export function createPreviewPdfRenderer() {
  return {};
}
