// The accepted fixes of the unfinished walk, one row each, so that a long walk never rewrites what it has stored.
export const WALK_TABLES = `
  CREATE TABLE walk_fixes (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    timestamp_ms REAL NOT NULL
  );
`;
