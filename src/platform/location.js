// PLACEHOLDER
export const location = {};
