// PLACEHOLDER
export function createPreviewPhotoPicker() {
  return {};
}
