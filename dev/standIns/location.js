// PLACEHOLDER
export function createPreviewLocation() {
  return {};
}
