// PLACEHOLDER
export function PremiumBadge() {
  return null;
}
