import { v4 as createUuid } from "uuid";
import { computeShapeHash } from "../db/shapeEncoding";
import { deleteSplit, findCurrentSplit, findSplit, upsertSplit } from "../db/splitRepository";

export function createSplitService({ database, library }) {
  /** Resolves with the split of the measurement's current shape, or with null. */
  const getSplit = (measurementId) => findCurrentSplit(database, measurementId);

  return {
    getSplit,

    /**
     * Resolves with `{ split, lastSettings }`. After the shape has changed `split` is null, and `lastSettings` still
     * holds the `{ kind, parameters }` that were saved last. Both are null when there is no saved split.
     */
    async getSplitStatus(measurementId) {
      const split = await getSplit(measurementId);
      const storedSplit = split ?? (await findSplit(database, measurementId));
      return { split, lastSettings: storedSplit && { kind: storedSplit.kind, parameters: storedSplit.parameters } };
    },

    /** Stores the result of `computeSplit(measurement, …)` in place of the measurement's previous split. */
    saveSplit(measurement, { kind, parameters, cells, cuts }) {
      const record = {
        id: createUuid(),
        measurementId: measurement.id,
        shapeHash: computeShapeHash(measurement),
        updatedAt: new Date().toISOString(),
        kind,
        parameters,
        cells,
        cuts,
      };
      return database.runTransaction((transaction) => upsertSplit(transaction, record));
    },

    deleteSplit: (measurementId) => database.runTransaction((transaction) => deleteSplit(transaction, measurementId)),

    /** Creates a measurement beside `measurement` from each `{ name, points, holes }`, in one transaction. */
    createMeasurementsFromParts({ folderId, color, source, accuracyM, roofPitchDeg }, parts) {
      return library.createMeasurements(
        parts.map((part) => ({ ...part, folderId, color, source, accuracyM, roofPitchDeg })),
      );
    },
  };
}
