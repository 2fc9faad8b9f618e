import * as v from "valibot";
import { ANGLE_RANGE_DEG, CELL_SIZE_RANGE_M, MAX_CELL_COUNT, SHARE_COUNT_RANGE } from "../geometry/split/splitLimits";

function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const PointSchema = v.object({
  lat: createRangeSchema({ min: -90, max: 90 }),
  lng: createRangeSchema({ min: -180, max: 180 }),
});
const RingSchema = v.pipe(v.array(PointSchema), v.minLength(3));
const IndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const MagnitudeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

const CellSchema = v.object({
  index: IndexSchema,
  polygons: v.pipe(v.array(v.object({ points: RingSchema, holes: v.array(RingSchema) })), v.minLength(1)),
  areaM2: MagnitudeSchema,
});

const CutSchema = v.object({
  index: IndexSchema,
  shareIndex: IndexSchema,
  start: PointSchema,
  end: PointSchema,
  lengthM: MagnitudeSchema,
});

const COMMON_ENTRIES = {
  id: v.pipe(v.string(), v.nonEmpty()),
  measurementId: v.pipe(v.string(), v.nonEmpty()),
  shapeHash: v.pipe(v.number(), v.safeInteger()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  cells: v.pipe(v.array(CellSchema), v.minLength(1), v.maxLength(MAX_CELL_COUNT)),
  cuts: v.array(CutSchema),
};

export const SplitRecordSchema = v.variant("kind", [
  v.object({
    ...COMMON_ENTRIES,
    kind: v.literal("grid"),
    parameters: v.object({
      cellSizeM: createRangeSchema(CELL_SIZE_RANGE_M),
      rotationDeg: createRangeSchema(ANGLE_RANGE_DEG),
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
      bearingDeg: createRangeSchema(ANGLE_RANGE_DEG),
    }),
  }),
]);
