// PLACEHOLDER
export function MapStatusOverlay() {
  return null;
}
