import { splitIntoGrid } from "./splitIntoGrid";
import { computeSharesAndCuts } from "./splitIntoShares";

/** Returns `{ kind, parameters, cells, cuts }`, the form in which both kinds of split are stored, drawn and exported. */
export function computeSplit(shape, kind, parameters) {
  if (kind === "shares") {
    const { shares, cuts } = computeSharesAndCuts(shape, parameters);
    return { kind, parameters, cells: shares, cuts };
  }
  const cells = splitIntoGrid(shape, parameters).map(({ index, polygon, holes, areaM2 }) => ({
    index,
    polygons: [{ points: polygon, holes }],
    areaM2,
  }));
  return { kind, parameters, cells, cuts: [] };
}
