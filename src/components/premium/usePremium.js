// PLACEHOLDER
export function usePremium() {
  return { isPremium: true, isLocked: () => false, requireFeature: async () => true };
}
