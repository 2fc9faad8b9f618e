// PLACEHOLDER
export function createFakePhotoPicker() {
  return {};
}
