// PLACEHOLDER
export function CoordinateEntrySheet() {
  return null;
}
