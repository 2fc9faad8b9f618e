// PLACEHOLDER
export const viewCapture = {};
