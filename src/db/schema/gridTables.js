export const GRID_TABLES = ``;
