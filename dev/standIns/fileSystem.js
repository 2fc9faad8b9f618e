// PLACEHOLDER
export function createPreviewFileSystem() {
  return {};
}
