// PLACEHOLDER
export const pdfRenderer = {};
