// PLACEHOLDER
export function createPreviewImageManipulator() {
  return {};
}
