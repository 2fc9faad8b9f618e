import { sum } from "es-toolkit";
import { AppError } from "../../AppError";
import { createFrame } from "./frame";
import { cutAlongLattice } from "./lattice";
import { listEdges, sumSignedAreas } from "./planarRing";
import { assertInRange, BEARING_RANGE_DEG, MIN_CELL_AREA_M2, SHARE_COUNT_RANGE } from "./splitLimits";

const FRACTION_SUM_TOLERANCE = 1e-6;
const CUT_POSITION_TOLERANCE_M = 1e-9;
const MIN_CUT_LENGTH_M = 0.001;

function validateFractions(fractions, totalAreaM2) {
  assertInRange("fractions.length", fractions.length, SHARE_COUNT_RANGE);
  if (!(Math.abs(sum(fractions) - 1) <= FRACTION_SUM_TOLERANCE)) {
    throw new AppError("invalid_fractions", `fractions must sum to 1, received ${fractions.join(", ")}`);
  }
  if (Math.min(...fractions) * totalAreaM2 < MIN_CELL_AREA_M2) {
    throw new AppError("share_too_small", `each share must be at least ${MIN_CELL_AREA_M2} m² of ${totalAreaM2} m²`);
  }
}

/** Returns an edge's term of the area left of `x`: the signed trapezoid between it and the x axis, up to `x`. */
function computeEdgeArea({ start, end }, x) {
  const startX = Math.min(start.x, x);
  const endX = Math.min(end.x, x);
  if (startX === endX) {
    return 0;
  }
  const middleY = start.y + ((end.y - start.y) * ((startX + endX) / 2 - start.x)) / (end.x - start.x);
  return (startX - endX) * middleY;
}

/**
 * Returns the x in `[lowX, highX]` that has each of the ascending `targetAreasM2` to its left, by bisection.
 * `edges` are those that reach into the interval, and `settledAreaM2` is the term of those left of it.
 */
function findCutPositions(targetAreasM2, edges, settledAreaM2, lowX, highX) {
  const middleX = (lowX + highX) / 2;
  if (targetAreasM2.length === 0 || highX - lowX < CUT_POSITION_TOLERANCE_M) {
    return targetAreasM2.map(() => middleX);
  }
  const leftEdges = [];
  const rightEdges = [];
  let areaM2 = settledAreaM2;
  let rightSettledAreaM2 = settledAreaM2;
  for (const edge of edges) {
    const edgeAreaM2 = computeEdgeArea(edge, middleX);
    areaM2 += edgeAreaM2;
    if (edge.start.x < middleX || edge.end.x < middleX) {
      leftEdges.push(edge);
    }
    if (edge.start.x > middleX || edge.end.x > middleX) {
      rightEdges.push(edge);
    } else {
      rightSettledAreaM2 += edgeAreaM2;
    }
  }
  const leftCount = targetAreasM2.filter((targetAreaM2) => targetAreaM2 <= areaM2).length;
  return [
    ...findCutPositions(targetAreasM2.slice(0, leftCount), leftEdges, settledAreaM2, lowX, middleX),
    ...findCutPositions(targetAreasM2.slice(leftCount), rightEdges, rightSettledAreaM2, middleX, highX),
  ];
}

/** Returns the `{ top, bottom }` of each edge of a share that lies on the vertical line at `x`. */
function listSpansOnLine(parts, x) {
  return parts
    .flatMap(([outerRing]) => listEdges(outerRing))
    .filter(({ start, end }) => start.x === x && end.x === x)
    .map(({ start, end }) => ({ top: Math.min(start.y, end.y), bottom: Math.max(start.y, end.y) }));
}

/** Returns the spans that two neighbouring shares have in common, from the bottom up. */
function listCommonSpans(leftParts, rightParts, x) {
  const rightSpans = listSpansOnLine(rightParts, x);
  return listSpansOnLine(leftParts, x)
    .flatMap((left) =>
      rightSpans
        .filter((right) => Math.min(left.bottom, right.bottom) - Math.max(left.top, right.top) >= MIN_CUT_LENGTH_M)
        .map((right) => ({ top: Math.max(left.top, right.top), bottom: Math.min(left.bottom, right.bottom) })),
    )
    .sort((first, second) => second.top - first.top);
}

/**
 * Returns `{ shares, cuts }`. The cuts run along `bearingDeg`, and the shares follow from left to right for someone
 * who faces that way. A cut is `{ index, shareIndex, start, end, lengthM }`: one straight stretch between the shares
 * `shareIndex` and `shareIndex + 1`. A hole or a concave outline can give several stretches between two shares.
 */
export function computeSharesAndCuts(shape, { fractions, bearingDeg = 0 }) {
  assertInRange("bearingDeg", bearingDeg, BEARING_RANGE_DEG);
  const frame = createFrame(shape, bearingDeg);
  validateFractions(fractions, frame.areaM2);

  const targetAreasM2 = fractions.slice(1).map((_, index) => sum(fractions.slice(0, index + 1)) * frame.areaM2);
  const cutPositions = findCutPositions(targetAreasM2, frame.rings.flatMap(listEdges), 0, 0, frame.widthM);
  const lattice = {
    xLines: [0, ...cutPositions, frame.widthM],
    yLines: [0, frame.heightM],
    referenceAreaM2: Math.min(...fractions) * frame.areaM2,
    minAreaM2: 0,
  };
  const partsByShare = fractions.map(() => []);
  for (const { column, parts } of cutAlongLattice(frame, lattice)) {
    partsByShare[column] = parts;
  }

  const shares = partsByShare.map((parts, index) => ({
    index,
    polygons: parts.map(frame.unprojectPart),
    areaM2: sumSignedAreas(parts.flat()),
  }));
  const cuts = cutPositions.flatMap((x, shareIndex) =>
    listCommonSpans(partsByShare[shareIndex], partsByShare[shareIndex + 1], x).map(({ top, bottom }) => ({
      shareIndex,
      start: frame.unproject({ x, y: bottom }),
      end: frame.unproject({ x, y: top }),
      lengthM: bottom - top,
    })),
  );
  return { shares, cuts: cuts.map((cut, index) => ({ index, ...cut })) };
}

/** Returns `[{ index, polygons: [{ points, holes }], areaM2 }]`, one for each of `fractions`, which sum to 1. */
export function splitIntoShares(shape, parameters) {
  return computeSharesAndCuts(shape, parameters).shares;
}
