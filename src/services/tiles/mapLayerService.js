// PLACEHOLDER
export function createMapLayerService() {
  return {};
}
