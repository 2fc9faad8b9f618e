// PLACEHOLDER
export function ShapeThumbnail() {
  return null;
}
