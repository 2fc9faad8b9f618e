// PLACEHOLDER
export function createLocationService() {
  return {};
}
