import * as v from "valibot";
import {
  BEARING_RANGE_DEG,
  CELL_SIZE_RANGE_M,
  MAX_CELL_COUNT,
  ROTATION_RANGE_DEG,
  SHARE_COUNT_RANGE,
} from "../geometry/split/splitLimits";
import { idSchema, pointsSchema, timestampSchema } from "./librarySchemas";
import { createRangeSchema, magnitudeSchema } from "./numberSchemas";

const pointSchema = v.custom((point) => v.is(pointsSchema, [point]));
const ringSchema = v.pipe(pointsSchema, v.minLength(3));
const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const cellSchema = v.object({
  index: indexSchema,
  polygons: v.pipe(v.array(v.object({ points: ringSchema, holes: v.array(ringSchema) })), v.minLength(1)),
  areaM2: magnitudeSchema,
});

const cutSchema = v.object({
  index: indexSchema,
  shareIndex: indexSchema,
  start: pointSchema,
  end: pointSchema,
  lengthM: magnitudeSchema,
});

const COMMON_ENTRIES = {
  id: idSchema,
  measurementId: idSchema,
  shapeHash: v.string(),
  updatedAt: timestampSchema,
  cells: v.pipe(v.array(cellSchema), v.minLength(1), v.maxLength(MAX_CELL_COUNT)),
  cuts: v.array(cutSchema),
};

export const splitRecordSchema = v.variant("kind", [
  v.object({
    ...COMMON_ENTRIES,
    kind: v.literal("grid"),
    parameters: v.object({
      cellSizeM: createRangeSchema(CELL_SIZE_RANGE_M),
      rotationDeg: createRangeSchema(ROTATION_RANGE_DEG),
    }),
  }),
  v.object({
    ...COMMON_ENTRIES,
    kind: v.literal("shares"),
    parameters: v.object({
      method: v.picklist(["equal", "percentages", "area"]),
      fractions: v.pipe(
        v.array(createRangeSchema({ min: 0, max: 1 })),
        v.minLength(SHARE_COUNT_RANGE.min),
        v.maxLength(SHARE_COUNT_RANGE.max),
      ),
      cutOffAreaM2: v.optional(magnitudeSchema),
      bearingDeg: createRangeSchema(BEARING_RANGE_DEG),
    }),
  }),
]);
