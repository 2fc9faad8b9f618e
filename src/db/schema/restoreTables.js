// A restore's settings, as JSON, from its commit until they are in the key-value store.
export const RESTORE_TABLES = `
  CREATE TABLE pending_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL
  );
`;
