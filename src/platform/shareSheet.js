// PLACEHOLDER
export const shareSheet = {};
