// PLACEHOLDER
export function createImportService() {
  return {};
}
