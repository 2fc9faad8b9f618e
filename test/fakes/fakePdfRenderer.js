// PLACEHOLDER
export function createFakePdfRenderer() {
  return {};
}
