// PLACEHOLDER
export function LocateButton() {
  return null;
}
