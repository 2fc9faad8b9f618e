// PLACEHOLDER
export function PlaceholderAdBanner() {
  return null;
}
