// PLACEHOLDER
export function createSplitService() {
  return {};
}
