// PLACEHOLDER
export function SplitSummary() {
  return null;
}
