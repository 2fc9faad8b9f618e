// PLACEHOLDER
export function openPreviewGazetteer() {
  return {};
}
