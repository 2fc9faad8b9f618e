import { v4 as createUuid } from "uuid";
import { encodeShape } from "../db/shapeEncoding";
import { deleteSplit, findCurrentSplit, findSplit, upsertSplit } from "../db/splitRepository";
import { createCheckpoint } from "../utils/scheduling";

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
    async saveSplit(measurement, { kind, parameters, cells, cuts }) {
      const { hash } = await encodeShape(measurement, createCheckpoint());
      const record = {
        id: createUuid(),
        measurementId: measurement.id,
        shapeHash: hash,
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
