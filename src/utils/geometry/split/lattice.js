import { clipRectangle } from "./clipRectangle";
import { listCorners, sumSignedAreas } from "./planarRing";
import { MAX_SNAP_DISTANCE_M } from "./splitLimits";

// Snapping changes an area by less than this fraction of `referenceAreaM2`.
const SNAP_AREA_FRACTION = 1e-5;

function snapToLines(value, lines, toleranceM) {
  let low = 0;
  let high = lines.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (lines[middle] <= value) {
      low = middle;
    } else {
      high = middle;
    }
  }
  const nearestLine = value - lines[low] < lines[high] - value ? lines[low] : lines[high];
  return Math.abs(value - nearestLine) <= toleranceM ? nearestLine : value;
}

function intersectEdge(start, end, axis, position) {
  const fraction = (position - start[axis]) / (end[axis] - start[axis]);
  return axis === "x"
    ? { x: position, y: start.y + (end.y - start.y) * fraction }
    : { x: start.x + (end.x - start.x) * fraction, y: position };
}

/**
 * Returns the rings before and after the line `axis = position` (Sutherland–Hodgman). Each side keeps its winding
 * numbers and area, but separate parts stay joined by edges along the line.
 */
function bisectRings(rings, axis, position) {
  const ringsBefore = [];
  const ringsAfter = [];
  for (const ring of rings) {
    const before = [];
    const after = [];
    let previous = ring[ring.length - 1];
    for (const vertex of ring) {
      const offset = vertex[axis] - position;
      if (offset * (previous[axis] - position) < 0) {
        const crossing = intersectEdge(previous, vertex, axis, position);
        before.push(crossing);
        after.push(crossing);
      }
      if (offset <= 0) {
        before.push(vertex);
      }
      if (offset >= 0) {
        after.push(vertex);
      }
      previous = vertex;
    }
    if (before.length > 2) {
      ringsBefore.push(before);
    }
    if (after.length > 2) {
      ringsAfter.push(after);
    }
  }
  return [ringsBefore, ringsAfter];
}

/** Rings whose edges all run along the rectangle's sides enclose all of it or none of it; `areaM2` tells which. */
function isRectangleFull(rings, areaM2, { left, top, right, bottom }) {
  return (
    2 * areaM2 > (right - left) * (bottom - top) &&
    rings.every((ring) =>
      ring.every(({ x, y }, index) => {
        const next = ring[(index + 1) % ring.length];
        return (x === next.x && (x === left || x === right)) || (y === next.y && (y === top || y === bottom));
      }),
    )
  );
}

function getRectangle({ xLines, yLines }, firstRow, endRow, firstColumn, endColumn) {
  return { left: xLines[firstColumn], top: yLines[firstRow], right: xLines[endColumn], bottom: yLines[endRow] };
}

function bisectBlock(block, { xLines, yLines }) {
  const { rings, firstRow, endRow, firstColumn, endColumn } = block;
  if (endRow - firstRow > endColumn - firstColumn) {
    const middleRow = (firstRow + endRow) >> 1;
    const [upperRings, lowerRings] = bisectRings(rings, "y", yLines[middleRow]);
    return [
      { rings: upperRings, firstRow, endRow: middleRow, firstColumn, endColumn },
      { rings: lowerRings, firstRow: middleRow, endRow, firstColumn, endColumn },
    ];
  }
  const middleColumn = (firstColumn + endColumn) >> 1;
  const [leftRings, rightRings] = bisectRings(rings, "x", xLines[middleColumn]);
  return [
    { rings: leftRings, firstRow, endRow, firstColumn, endColumn: middleColumn },
    { rings: rightRings, firstRow, endRow, firstColumn: middleColumn, endColumn },
  ];
}

/** A vertex that almost lies on a line would leave a spike or a neck too thin to stay valid once unprojected. */
function snapRings({ rings, perimeterM }, { xLines, yLines, referenceAreaM2 }) {
  const toleranceM = Math.min(MAX_SNAP_DISTANCE_M, (SNAP_AREA_FRACTION * referenceAreaM2) / perimeterM);
  return rings.map((ring) =>
    ring.map(({ x, y }) => ({ x: snapToLines(x, xLines, toleranceM), y: snapToLines(y, yLines, toleranceM) })),
  );
}

/**
 * Cuts a frame's shape along `lattice`, which is `{ xLines, yLines, referenceAreaM2, minAreaM2 }` with ascending lines
 * that include the bounding box's sides. Yields `{ row, column, parts }` in no fixed order for each cell that holds
 * more than `minAreaM2` of the shape, with `parts` as `clipRectangle` returns them.
 *
 * Blocks of cells are halved until they are empty, full or one cell. So only the cells on the outline are clipped,
 * each against the few edges that cross it.
 */
export function* cutAlongLattice(frame, lattice) {
  const pendingBlocks = [
    {
      rings: snapRings(frame, lattice),
      firstRow: 0,
      endRow: lattice.yLines.length - 1,
      firstColumn: 0,
      endColumn: lattice.xLines.length - 1,
    },
  ];
  while (pendingBlocks.length > 0) {
    const block = pendingBlocks.pop();
    const { rings, firstRow, endRow, firstColumn, endColumn } = block;
    const areaM2 = sumSignedAreas(rings);
    if (areaM2 <= lattice.minAreaM2) {
      continue;
    }
    const rectangle = getRectangle(lattice, firstRow, endRow, firstColumn, endColumn);
    if (isRectangleFull(rings, areaM2, rectangle)) {
      for (let row = firstRow; row < endRow; row += 1) {
        for (let column = firstColumn; column < endColumn; column += 1) {
          yield { row, column, parts: [[listCorners(getRectangle(lattice, row, row + 1, column, column + 1))]] };
        }
      }
    } else if (endRow - firstRow === 1 && endColumn - firstColumn === 1) {
      yield { row: firstRow, column: firstColumn, parts: clipRectangle(rings, rectangle) };
    } else {
      pendingBlocks.push(...bisectBlock(block, lattice));
    }
  }
}
