import { chunk, isEqual, isUndefined, omitBy, pick, uniqBy } from "es-toolkit";
import { v4 as createUuid } from "uuid";
import * as measurementRepository from "../../db/measurementRepository";
import { upsertPhotos } from "../../db/photoRepository";
import { measureShapeInSteps } from "../../utils/geometry/geodesic";
import { createCheckpoint } from "../../utils/scheduling";
import {
  DEFAULT_FOLDER_ID,
  measurementAttributesSchema,
  measurementInputSchema,
} from "../../utils/schemas/librarySchemas";
import { parseInput } from "../../utils/schemas/parseInput";
import { ensureFolder } from "./defaultRecords";
import { requireRecord } from "./requireRecord";

const INSERT_BATCH_SIZE = 20;
const SHAPE_FIELDS = ["kind", "points", "holes", "source", "accuracyM"];

const getFolderId = (input) => input.folderId ?? DEFAULT_FOLDER_ID;

/** `input.figures` is the result of `measureShape`, from a caller that has already measured the shape. */
async function createRecord(input, timestamp, passCheckpoint = createCheckpoint()) {
  const folderId = getFolderId(input);
  const fields = parseInput(measurementInputSchema, input);
  const { areaM2, perimeterM } = input.figures ?? (await measureShapeInSteps(fields, passCheckpoint));
  return { id: createUuid(), folderId, ...fields, areaM2, perimeterM, createdAt: timestamp, updatedAt: timestamp };
}

export function createMeasurementCommands(database, photos) {
  /**
   * Stores all of `inputs` or none. One without `folderId` goes to the default folder, named by its `defaultNames`.
   * `beforeCommit(transaction)` adds the caller's own writes.
   */
  function createMeasurements(inputs, { signal, onProgress, beforeCommit } = {}) {
    return database.runTransaction(async (transaction) => {
      const passCheckpoint = createCheckpoint(signal);
      const timestamp = new Date().toISOString();
      for (const input of uniqBy(inputs, getFolderId)) {
        await ensureFolder(transaction, getFolderId(input), input.defaultNames);
      }
      const measurements = [];
      for (const batch of chunk(inputs, INSERT_BATCH_SIZE)) {
        for (const input of batch) {
          measurements.push(await createRecord(input, timestamp, passCheckpoint));
          await passCheckpoint();
        }
        await measurementRepository.upsertMeasurements(transaction, measurements.slice(-batch.length), passCheckpoint);
        onProgress?.(measurements.length / inputs.length);
      }
      await passCheckpoint();
      await beforeCommit?.(transaction);
      return measurements;
    });
  }

  return {
    createMeasurements,

    async createMeasurement(input, options) {
      const [measurement] = await createMeasurements([input], options);
      return measurement;
    },

    /** `shape` is `{ points, holes, kind?, source?, accuracyM?, figures? }`. Resolves with the record. */
    updateMeasurementShape: (id, shape, { beforeCommit } = {}) =>
      database.runTransaction(async (transaction) => {
        const passCheckpoint = createCheckpoint();
        const stored = requireRecord(await measurementRepository.getMeasurement(transaction, id), "measurement", id);
        const changes = omitBy(pick(shape, SHAPE_FIELDS), isUndefined);
        const roofPitchDeg = shape.kind === "line" ? null : stored.roofPitchDeg;
        const fields = parseInput(measurementInputSchema, { ...stored, holes: [], roofPitchDeg, ...changes });
        const { areaM2, perimeterM } = shape.figures ?? (await measureShapeInSteps(fields, passCheckpoint));
        const measurement = { ...stored, ...fields, areaM2, perimeterM, updatedAt: new Date().toISOString() };
        await measurementRepository.upsertMeasurements(transaction, [measurement], passCheckpoint);
        await beforeCommit?.(transaction);
        return measurement;
      }),

    /** `changes` holds any of `name`, `note`, `color` and `roofPitchDeg`. Resolves with the fields that it wrote. */
    updateMeasurement: (id, changes) =>
      database.runTransaction(async (transaction) => {
        const stored = await measurementRepository.getMeasurementAttributes(transaction, id);
        requireRecord(stored, "measurement", id);
        const attributes = parseInput(measurementAttributesSchema, { ...stored, ...changes });
        if (isEqual(attributes, { ...stored })) {
          return {};
        }
        const writtenFields = { ...attributes, updatedAt: new Date().toISOString() };
        await measurementRepository.updateMeasurementAttributes(transaction, id, writtenFields);
        return writtenFields;
      }),

    moveMeasurements: (measurementIds, folderId) =>
      database.runTransaction(async (transaction) => {
        await ensureFolder(transaction, folderId);
        const updatedAt = new Date().toISOString();
        await measurementRepository.moveMeasurements(transaction, measurementIds, { folderId, updatedAt });
      }),

    /** Copies a measurement and its photos into the same folder, under `name`. */
    async duplicateMeasurement(id, name) {
      const original = requireRecord(await measurementRepository.getMeasurement(database, id), "measurement", id);
      const copy = await createRecord({ ...original, name, figures: original }, new Date().toISOString());
      await photos.copyPhotos(id, copy.id, (copiedPhotos) =>
        database.runTransaction(async (transaction) => {
          await measurementRepository.upsertMeasurements(transaction, [copy]);
          await upsertPhotos(transaction, copiedPhotos);
        }),
      );
      return copy;
    },
  };
}
