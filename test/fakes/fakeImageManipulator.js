// PLACEHOLDER
export function createFakeImageManipulator() {
  return {};
}
