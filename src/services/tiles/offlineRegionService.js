// PLACEHOLDER
export function createOfflineRegionService() {
  return {};
}
