// PLACEHOLDER
export function createPhotoService() {
  return {};
}
