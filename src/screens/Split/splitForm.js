// The form holds the text of each number field, and `percentages` as numbers that sum to 100.
import { round } from "es-toolkit";
import { ANGLE_FRACTION_DIGITS } from "../../utils/geometry/split/alignment";
import {
  createCutOffFractions,
  createEqualFractions,
  PERCENTAGE_FRACTION_DIGITS,
} from "../../utils/geometry/split/shareFractions";
import { chooseInitialCellSize } from "../../utils/geometry/split/splitIntoGrid";
import {
  BEARING_RANGE_DEG,
  CELL_SIZE_RANGE_M,
  ROTATION_RANGE_DEG,
  SHARE_COUNT_RANGE,
} from "../../utils/geometry/split/splitLimits";

const SIZE_FRACTION_DIGITS = 8;
const INITIAL_CUT_OFF_FRACTION = 0.25;

/** `lastSettings` is the `{ kind, parameters }` that were saved last, or null. `m2PerUnit` is the area unit's size. */
export function createSplitForm(lastSettings, { areaM2, m2PerUnit, localizer: { formatNumberInput } }) {
  const {
    cellSizeM = chooseInitialCellSize(areaM2),
    rotationDeg = 0,
    method = "equal",
    fractions = createEqualFractions(SHARE_COUNT_RANGE.min),
    cutOffAreaM2 = Number(((INITIAL_CUT_OFF_FRACTION * areaM2) / m2PerUnit).toPrecision(1)) * m2PerUnit,
    bearingDeg = 0,
  } = lastSettings?.parameters ?? {};
  return {
    kind: lastSettings?.kind ?? "grid",
    cellSize: formatNumberInput(cellSizeM, SIZE_FRACTION_DIGITS),
    rotation: formatNumberInput(rotationDeg, ANGLE_FRACTION_DIGITS),
    method,
    shareCount: String(fractions.length),
    percentages:
      method === "percentages" ? fractions.map((value) => round(100 * value, PERCENTAGE_FRACTION_DIGITS)) : [60, 40],
    cutOffArea: formatNumberInput(cutOffAreaM2 / m2PerUnit, SIZE_FRACTION_DIGITS),
    bearing: formatNumberInput(bearingDeg, ANGLE_FRACTION_DIGITS),
  };
}

function parseGridForm(form, { localizer: { parseNumberInput } }) {
  const cellSize = parseNumberInput(form.cellSize, CELL_SIZE_RANGE_M);
  const rotation = parseNumberInput(form.rotation, ROTATION_RANGE_DEG);
  return {
    parameters: { cellSizeM: cellSize.value, rotationDeg: rotation.value },
    errors: { cellSize: cellSize.error, rotation: rotation.error },
  };
}

function parseShareSizes(form, { areaM2, m2PerUnit, localizer: { t, parseNumberInput, formatArea } }) {
  if (form.method === "percentages") {
    return { fractions: form.percentages.map((percentage) => percentage / 100) };
  }
  if (form.method === "equal") {
    const { value, error } = parseNumberInput(form.shareCount, { ...SHARE_COUNT_RANGE, isInteger: true });
    return error ? { error } : { fractions: createEqualFractions(value) };
  }
  const { value, error } = parseNumberInput(form.cutOffArea);
  const cutOffAreaM2 = value * m2PerUnit;
  if (cutOffAreaM2 > 0 && cutOffAreaM2 < areaM2) {
    return { fractions: createCutOffFractions(cutOffAreaM2, areaM2), cutOffAreaM2 };
  }
  return { error: error ?? t("split.shares.areaOutOfRange", { area: formatArea(areaM2) }) };
}

function parseSharesForm(form, context) {
  const { error, ...sizes } = parseShareSizes(form, context);
  const bearing = context.localizer.parseNumberInput(form.bearing, BEARING_RANGE_DEG);
  return {
    parameters: { method: form.method, ...sizes, bearingDeg: bearing.value },
    errors: { shareSize: error, bearing: bearing.error },
  };
}

/** Returns `{ settings, errors }`. `settings` is `{ kind, parameters }`, or null while a visible field has an error. */
export function parseSplitForm(form, context) {
  const { parameters, errors } = form.kind === "grid" ? parseGridForm(form, context) : parseSharesForm(form, context);
  return { settings: Object.values(errors).some(Boolean) ? null : { kind: form.kind, parameters }, errors };
}
