// PLACEHOLDER
export function createPreviewViewCapture() {
  return {};
}
