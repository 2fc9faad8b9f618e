// A measurement has at most one split. `shape_hash` is the measurement's when `cells` and `cuts` were computed.
export const GRID_TABLES = `
CREATE TABLE splits (
  measurement_id TEXT PRIMARY KEY NOT NULL REFERENCES measurements (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('grid', 'shares')),
  shape_hash TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  parameters TEXT NOT NULL,
  cuts TEXT NOT NULL,
  cells TEXT NOT NULL
);
`;
