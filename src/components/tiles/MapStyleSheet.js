// PLACEHOLDER
export function MapStyleSheet() {
  return null;
}
