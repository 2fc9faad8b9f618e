// PLACEHOLDER
export function createLibraryService() {
  return {};
}
