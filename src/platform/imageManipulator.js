// PLACEHOLDER
export const imageManipulator = {};
