import { isWholeCell } from "../../utils/geometry/split/splitIntoGrid";

export function getCellName({ kind }, { index }, { t }) {
  const values = { number: String(index + 1) };
  return kind === "grid" ? t("split.cellName", values) : t("split.shareName", values);
}

/** Returns "Whole" or "Partial" for a grid cell, and the percentage for a share. */
export function describeCell({ kind, parameters }, cell, { t }) {
  if (kind === "grid") {
    return isWholeCell(cell, parameters.cellSizeM) ? t("split.grid.whole") : t("split.grid.partial");
  }
  const percentage = t("split.shares.percentage", { value: 100 * parameters.fractions[cell.index] });
  const pieceCount = cell.polygons.length;
  return pieceCount > 1 ? `${percentage} · ${t("split.shares.pieceCount", { count: pieceCount })}` : percentage;
}

/** Returns ["15 cells", "6 whole"] or ["3 shares"]. */
export function listCellCounts({ kind, parameters, cells }, { t }) {
  if (kind === "shares") {
    return [t("split.shares.count", { count: cells.length })];
  }
  const wholeCount = cells.filter((cell) => isWholeCell(cell, parameters.cellSizeM)).length;
  return [t("split.grid.count", { count: cells.length }), t("split.grid.wholeCount", { count: wholeCount })];
}
