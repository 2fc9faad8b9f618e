// PLACEHOLDER
export function createFakeLocation() {
  return {};
}
