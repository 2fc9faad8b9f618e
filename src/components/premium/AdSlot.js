// PLACEHOLDER
export function AdSlot() {
  return null;
}
