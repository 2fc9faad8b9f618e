// PLACEHOLDER
export function StorePanel() {
  return null;
}
