// PLACEHOLDER
export function createPreviewDocumentPicker() {
  return {};
}
