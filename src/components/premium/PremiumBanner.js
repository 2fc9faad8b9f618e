// PLACEHOLDER
export function PremiumBanner() {
  return null;
}
