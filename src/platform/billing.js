// PLACEHOLDER
export function createBilling() {
  return {};
}
