// PLACEHOLDER
export function createDevelopmentBilling() {
  return {};
}
