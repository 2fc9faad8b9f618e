import { v4 as createUuid } from "uuid";
import { deleteSplit, findSplit, upsertSplit } from "../db/splitRepository";
import { computeShapeHash } from "../utils/geometry/split/shapeHash";

export function createSplitService({ database, library }) {
  /**
   * Resolves with null when the measurement was never split, and otherwise with the stored record and `isStale`.
   * A stale split keeps its `parameters` for the next attempt, and has no `cells` or `cuts`.
   */
  async function getSplitStatus(measurementId) {
    const split = await findSplit(database, measurementId);
    const measurement = split && (await library.getMeasurement(measurementId));
    if (!measurement) {
      return null;
    }
    const isStale = measurement.kind === "line" || split.shapeHash !== computeShapeHash(measurement);
    return isStale ? { ...split, cells: [], cuts: [], isStale } : { ...split, isStale };
  }

  return {
    getSplitStatus,

    /** Resolves with the split of the measurement's current shape, or with null. */
    async getSplit(measurementId) {
      const split = await getSplitStatus(measurementId);
      return split && !split.isStale ? split : null;
    },

    /** Stores `{ kind, parameters, cells, cuts }`, computed from `measurement`, in place of its previous split. */
    saveSplit(measurement, { kind, parameters, cells, cuts }) {
      return database.runTransaction((transaction) =>
        upsertSplit(transaction, {
          id: createUuid(),
          measurementId: measurement.id,
          shapeHash: computeShapeHash(measurement),
          updatedAt: new Date().toISOString(),
          kind,
          parameters,
          cells,
          cuts,
        }),
      );
    },

    deleteSplit: (measurementId) => database.runTransaction((transaction) => deleteSplit(transaction, measurementId)),
  };
}
