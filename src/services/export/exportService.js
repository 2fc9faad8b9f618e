// PLACEHOLDER
export function createExportService() {
  return {};
}
