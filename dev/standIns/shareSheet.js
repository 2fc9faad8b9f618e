// PLACEHOLDER
export function createPreviewShareSheet() {
  return {};
}
