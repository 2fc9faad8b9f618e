// PLACEHOLDER
export const photoPicker = {};
