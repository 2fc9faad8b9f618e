import { AppError } from "../../AppError";
import { createFrame } from "./frame";
import { cutAlongLattice } from "./lattice";
import { listEdges, sumSignedAreas } from "./planarRing";
import { ROTATION_RANGE_DEG, assertInRange, CELL_SIZE_RANGE_M, MAX_CELL_COUNT, MIN_CELL_AREA_M2 } from "./splitLimits";

const MAX_OVERHANG_FRACTION = 0.005;
const MAX_OVERHANG_M = 0.5;
const WHOLE_CELL_FRACTION = 0.999;

/** The last line is the bounding box's side, so a small overhang joins the last row or column. */
function listGridLines(lengthM, cellSizeM) {
  const overhangM = Math.min(cellSizeM * MAX_OVERHANG_FRACTION, MAX_OVERHANG_M);
  const cellCount = Math.max(1, Math.ceil((lengthM - overhangM) / cellSizeM));
  return Array.from({ length: cellCount + 1 }, (_, index) => (index < cellCount ? index * cellSizeM : lengthM));
}

/** Returns the planar cells in no fixed order, or null as soon as they exceed MAX_CELL_COUNT. */
function cutCells(frame, cellSizeM) {
  if (frame.areaM2 > MAX_CELL_COUNT * (cellSizeM * (1 + MAX_OVERHANG_FRACTION)) ** 2) {
    return null;
  }
  const lattice = {
    xLines: listGridLines(frame.widthM, cellSizeM),
    yLines: listGridLines(frame.heightM, cellSizeM),
    referenceAreaM2: frame.areaM2,
    minAreaM2: MIN_CELL_AREA_M2,
  };
  const cells = [];
  for (const { row, column, parts } of cutAlongLattice(frame, lattice)) {
    for (const rings of parts) {
      const areaM2 = sumSignedAreas(rings);
      if (areaM2 >= MIN_CELL_AREA_M2) {
        cells.push({ row, column, rings, areaM2 });
      }
    }
    if (cells.length > MAX_CELL_COUNT) {
      return null;
    }
  }
  return cells;
}

/**
 * Returns an upper bound of the cell count. A cell is either a full square or borders one of the stretches into which
 * the grid lines cut the rings.
 */
function estimateMaxCellCount({ areaM2, rings }, edges, cellSizeM) {
  const countCrossings = (start, end) => Math.abs(Math.floor(end / cellSizeM) - Math.floor(start / cellSizeM));
  return edges.reduce(
    (count, { start, end }) => count + countCrossings(start.x, end.x) + countCrossings(start.y, end.y),
    areaM2 / cellSizeM ** 2 + rings.length,
  );
}

/** Returns the next larger size in the series 1, 2, … 20, 25, … 100, 110, … 200, 250, … */
function getNextRoundSize(sizeM) {
  const magnitude = 10 ** (String(Math.floor(sizeM)).length - 2);
  const stepM = Math.max(1, sizeM < 20 * magnitude ? magnitude : 5 * magnitude);
  return (Math.floor(sizeM / stepM) + 1) * stepM;
}

function findFittingCellSize(frame, refusedSizeM) {
  const edges = frame.rings.flatMap(listEdges);
  let sizeM = getNextRoundSize(Math.max(refusedSizeM, Math.sqrt(frame.areaM2 / MAX_CELL_COUNT)));
  for (; sizeM < CELL_SIZE_RANGE_M.max; sizeM = getNextRoundSize(sizeM)) {
    if (estimateMaxCellCount(frame, edges, sizeM) <= MAX_CELL_COUNT) {
      return sizeM;
    }
  }
  return cutCells(frame, CELL_SIZE_RANGE_M.max) ? CELL_SIZE_RANGE_M.max : null;
}

function computeCornerDistance({ rings }) {
  return rings[0].reduce((minimum, { x, y }) => Math.min(minimum, x + y), Infinity);
}

function compareReadingOrder(first, second) {
  return (
    first.row - second.row ||
    first.column - second.column ||
    computeCornerDistance(first) - computeCornerDistance(second)
  );
}

/**
 * Returns `[{ index, polygon, holes, areaM2 }]` in reading order, for a grid turned `rotationDeg` clockwise.
 * The error "too_many_cells" has `details.suggestedCellSizeM`, which is null when no allowed size fits.
 */
export function splitIntoGrid(shape, { cellSizeM, rotationDeg = 0 }) {
  assertInRange("cellSizeM", cellSizeM, CELL_SIZE_RANGE_M);
  assertInRange("rotationDeg", rotationDeg, ROTATION_RANGE_DEG);
  const frame = createFrame(shape, rotationDeg);
  const cells = cutCells(frame, cellSizeM);
  if (!cells) {
    throw new AppError("too_many_cells", `cellSizeM ${cellSizeM} gives more than ${MAX_CELL_COUNT} cells`, {
      details: { maxCellCount: MAX_CELL_COUNT, suggestedCellSizeM: findFittingCellSize(frame, cellSizeM) },
    });
  }
  if (cells.length === 0) {
    throw new AppError("no_cells", `cellSizeM ${cellSizeM} gives no cell of at least ${MIN_CELL_AREA_M2} m²`);
  }
  return cells.sort(compareReadingOrder).map(({ rings, areaM2 }, index) => {
    const { points, holes } = frame.unprojectPart(rings);
    return { index, polygon: points, holes, areaM2 };
  });
}

export function isWholeCell({ areaM2 }, cellSizeM) {
  return areaM2 >= WHOLE_CELL_FRACTION * cellSizeM ** 2;
}

/** Returns a round size that gives a grid of about a dozen cells. */
export function chooseInitialCellSize(areaM2) {
  return Math.min(getNextRoundSize(Math.sqrt(areaM2 / 16) * 0.99), CELL_SIZE_RANGE_M.max);
}
