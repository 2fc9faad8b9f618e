import { AppError } from "../../AppError";

export const CELL_SIZE_RANGE_M = { min: 1, max: 10_000 };
export const ROTATION_RANGE_DEG = { min: 0, max: 359 };
export const BEARING_RANGE_DEG = { min: 0, max: 360 };
export const SHARE_COUNT_RANGE = { min: 2, max: 50 };
export const MAX_CELL_COUNT = 2000;

/** The vertices of all rings together. A split blocks the UI, for a time that grows with their count. */
export const MAX_VERTEX_COUNT = 20_000;

/** A smaller cell is dropped, and a smaller share is refused. */
export const MIN_CELL_AREA_M2 = 0.01;

/** Every vertex lies within this distance of the shape's center, where the local projection keeps areas true. */
export const MAX_SHAPE_RADIUS_M = 500_000;

/** A vertex can move this far, onto a grid line or a cut. */
export const MAX_SNAP_DISTANCE_M = 0.001;

export function assertInRange(name, value, { min, max }) {
  if (!(Number.isFinite(value) && value >= min && value <= max)) {
    throw new AppError("number_out_of_range", `${name} must be between ${min} and ${max}, received ${value}`, {
      details: { min, max },
    });
  }
}
