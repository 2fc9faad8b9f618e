// PLACEHOLDER
export function createFakeFileSystem() {
  return {};
}
