import * as v from "valibot";
import { deleteDraftContent, getDraftContent, setDraftContent } from "../db/draftRepository";
import { draftRecordSchema } from "../utils/schemas/draftSchema";

/** Keeps unfinished shapes in SQLite, because Android's AsyncStorage fails above about 2 MB a value. */
export function createDraftService({ database }) {
  return {
    /** Resolves with null for a draft that is missing, unreadable or damaged, so that the app still starts. */
    async readDraft(slot) {
      try {
        return v.parse(draftRecordSchema, JSON.parse(await getDraftContent(database, slot)));
      } catch {
        return null;
      }
    },
    writeDraft: (slot, record) =>
      database.runTransaction((transaction) => setDraftContent(transaction, slot, JSON.stringify(record))),
    deleteDraft: (slot) => database.runTransaction((transaction) => deleteDraftContent(transaction, slot)),
  };
}
