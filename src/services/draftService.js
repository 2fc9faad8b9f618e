// PLACEHOLDER
export function createDraftService() {
  return {};
}
