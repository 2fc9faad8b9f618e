import pLimit from "p-limit";
import { deleteWalkFixes, deleteWalkFixesAfter, insertWalkFix, listWalkFixes } from "../db/walkFixRepository";

/** Stores the fixes of the unfinished walk. Its operations run in the order of their calls. */
export function createWalkService({ database }) {
  const enqueue = pLimit(1);
  let unsavedFixes = [];

  // One transaction takes every fix that waits, including those whose write failed, so the stored track has no hole.
  async function writeFixes(queue) {
    const fixes = [...queue];
    if (fixes.length > 0) {
      await database.runTransaction(async (transaction) => {
        for (const fix of fixes) {
          await insertWalkFix(transaction, fix);
        }
      });
      queue.splice(0, fixes.length);
    }
  }

  return {
    listFixes: () => enqueue(listWalkFixes, database),

    appendFix(fix) {
      unsavedFixes.push(fix);
      return enqueue(writeFixes, unsavedFixes);
    },

    deleteFixesAfter: (timestampMs) =>
      enqueue(async () => {
        await writeFixes(unsavedFixes);
        await database.runTransaction((transaction) => deleteWalkFixesAfter(transaction, timestampMs));
      }),

    deleteFixes() {
      unsavedFixes = [];
      return enqueue(() => database.runTransaction(deleteWalkFixes));
    },
  };
}
