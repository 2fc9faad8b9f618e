// PLACEHOLDER
export function TileCacheRow() {
  return null;
}
