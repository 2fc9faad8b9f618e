// PLACEHOLDER
export function createTileService() {
  return {};
}
