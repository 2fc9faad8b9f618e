import * as v from "valibot";
import { deleteDraftContent, getDraftContent, setDraftContent } from "../db/draftRepository";
import { deleteWalkFixes } from "../db/walkFixRepository";
import { draftRecordSchema } from "../utils/schemas/draftSchema";

/** Keeps unfinished shapes in SQLite, because Android's AsyncStorage fails above about 2 MB a value. */
export function createDraftService({ database, library }) {
  const createDeletionOptions = (slot) => ({ beforeCommit: (transaction) => deleteDraftContent(transaction, slot) });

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

    // Each of these writes the result and deletes its source in one transaction, so that a kill never leaves both.
    saveAsMeasurement: (slot, input) => library.createMeasurement(input, createDeletionOptions(slot)),
    saveEdit: (measurementId, shape) =>
      library.updateMeasurementShape(measurementId, shape, createDeletionOptions("edit")),
    writeWalkedDraft: (slot, record) =>
      database.runTransaction(async (transaction) => {
        await setDraftContent(transaction, slot, JSON.stringify(record));
        await deleteWalkFixes(transaction);
      }),
  };
}
