import * as v from "valibot";
import { MAX_ROOF_PITCH_DEG } from "../geometry/roofPitch";
import { DEFAULT_PLOT_COLOR, PLOT_COLORS } from "../theme";
import { magnitudeSchema } from "./numberSchemas";

export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_MEASUREMENT_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 5000;
export const MIN_POINT_COUNTS = { area: 3, line: 2 };

// The same on every phone and in every language, so that merging backups by ID unites them.
export const DEFAULT_PROJECT_ID = "00000000-0000-4000-8000-000000000001";
export const DEFAULT_FOLDER_ID = "00000000-0000-4000-8000-000000000002";

export const PHOTO_DIRECTORY_PATH = "photos/";

function createNameSchema(maxLength) {
  return v.pipe(v.string(), v.trim(), v.nonEmpty("name_required"), v.maxLength(maxLength, "text_too_long"));
}

export const projectNameSchema = createNameSchema(MAX_PROJECT_NAME_LENGTH);
export const folderNameSchema = createNameSchema(MAX_FOLDER_NAME_LENGTH);
export const measurementNameSchema = createNameSchema(MAX_MEASUREMENT_NAME_LENGTH);
export const noteSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_NOTE_LENGTH, "text_too_long"));

export const idSchema = v.pipe(v.string(), v.uuid());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

function isPoint(point) {
  const { lat, lng } = point ?? {};
  return typeof lat === "number" && lat >= -90 && lat <= 90 && typeof lng === "number" && lng >= -180 && lng <= 180;
}

// One predicate for the whole array: an object schema for each of 200,000 points is too slow without a JIT.
export const pointsSchema = v.custom((points) => Array.isArray(points) && points.every(isPoint), "invalid_shape");

const colorSchema = v.picklist(Object.keys(PLOT_COLORS));
const roofPitchSchema = v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_ROOF_PITCH_DEG)));

const hasValidRings = ({ kind, points, holes }) =>
  points.length >= MIN_POINT_COUNTS[kind] &&
  holes.every((hole) => kind === "area" && hole.length >= MIN_POINT_COUNTS.area);

const MEASUREMENT_ENTRIES = {
  name: measurementNameSchema,
  note: v.optional(noteSchema, ""),
  kind: v.optional(v.picklist(["area", "line"]), "area"),
  color: v.optional(colorSchema, DEFAULT_PLOT_COLOR),
  points: pointsSchema,
  holes: v.optional(v.array(pointsSchema), () => []),
  roofPitchDeg: v.optional(roofPitchSchema, null),
  accuracyM: v.optional(v.nullable(magnitudeSchema), null),
  source: v.optional(v.picklist(["drawn", "imported", "gps"]), "drawn"),
};

const RECORD_ENTRIES = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

export const measurementInputSchema = v.pipe(v.object(MEASUREMENT_ENTRIES), v.check(hasValidRings, "invalid_shape"));

export const measurementAttributesSchema = v.object({
  name: measurementNameSchema,
  note: noteSchema,
  color: colorSchema,
  roofPitchDeg: roofPitchSchema,
});

export const projectRecordSchema = v.object({ ...RECORD_ENTRIES, name: projectNameSchema });

export const folderRecordSchema = v.object({ ...RECORD_ENTRIES, projectId: idSchema, name: folderNameSchema });

export const measurementRecordSchema = v.pipe(
  v.object({
    ...RECORD_ENTRIES,
    ...MEASUREMENT_ENTRIES,
    folderId: idSchema,
    areaM2: magnitudeSchema,
    perimeterM: magnitudeSchema,
  }),
  v.check(hasValidRings, "invalid_shape"),
);

const pixelCountSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const photoRecordSchema = v.object({
  id: idSchema,
  measurementId: idSchema,
  /** Relative to the document directory. */
  localUri: v.pipe(v.string(), v.regex(new RegExp(`^${PHOTO_DIRECTORY_PATH}[\\w-]+\\.jpg$`))),
  width: pixelCountSchema,
  height: pixelCountSchema,
  takenAt: timestampSchema,
});
