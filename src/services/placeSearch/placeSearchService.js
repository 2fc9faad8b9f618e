// PLACEHOLDER
export function createPlaceSearchService() {
  return {};
}
