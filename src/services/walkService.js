import { deleteWalkFixes, insertWalkFix, listWalkFixes } from "../db/walkFixRepository";

/** Stores the fixes of the unfinished walk. */
export function createWalkService({ database }) {
  let unsavedFixes = [];

  return {
    listFixes: () => listWalkFixes(database),

    /** A fix whose write fails is written with the next one, so the stored track has no hole once writes succeed. */
    async appendFix(fix) {
      unsavedFixes.push(fix);
      let fixes = [];
      try {
        await database.runTransaction(async (transaction) => {
          fixes = unsavedFixes.splice(0);
          for (const unsavedFix of fixes) {
            await insertWalkFix(transaction, unsavedFix);
          }
        });
      } catch (error) {
        unsavedFixes.unshift(...fixes);
        throw error;
      }
    },

    async deleteFixes() {
      await database.runTransaction(deleteWalkFixes);
      unsavedFixes = [];
    },
  };
}
