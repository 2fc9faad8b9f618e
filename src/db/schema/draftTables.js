export const DRAFT_TABLES = ``;
