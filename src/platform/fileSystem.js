// PLACEHOLDER
export const fileSystem = {};
