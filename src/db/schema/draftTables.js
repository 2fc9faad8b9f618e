// `content` is JSON that matches draftRecordSchema.
export const DRAFT_TABLES = `
  CREATE TABLE drafts (
    slot TEXT PRIMARY KEY CHECK (slot IN ('drawing', 'edit')),
    content TEXT NOT NULL
  );
`;
