// PLACEHOLDER
export const documentPicker = {};
