// Douglas-Peucker finds the corners, but it keeps the noisiest fixes and cuts inside every curve. So each side is then
// fitted to all of its fixes, and each corner moves to where its two sides meet.
import { maxBy, minBy, range } from "es-toolkit";
import simplify from "simplify-js";
import { computeDistance, computeMeanPosition } from "./plane";

// Douglas-Peucker takes more than linear time, so it runs on this many positions at once.
const BATCH_LENGTH = 1024;

// The distances below are multiples of the tolerance.
const MAX_SIDE_DEVIATION = 0.8;
const MAX_CORNER_SHIFT = 2;
const MAX_CLOSING_GAP = 2;

/** Returns the total least squares line of `positions`, as a position on it and a unit direction. */
function fitLine(positions) {
  const center = computeMeanPosition(positions);
  let varianceDifference = 0;
  let covariance = 0;
  for (const { x, y } of positions) {
    varianceDifference += (x - center.x) ** 2 - (y - center.y) ** 2;
    covariance += (x - center.x) * (y - center.y);
  }
  const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { ...center, dx: Math.cos(angleRad), dy: Math.sin(angleRad) };
}

function moveAlongLine({ x, y, dx, dy }, distanceM) {
  return { x: x + dx * distanceM, y: y + dy * distanceM };
}

function projectOntoLine({ x, y }, line) {
  return moveAlongLine(line, (x - line.x) * line.dx + (y - line.y) * line.dy);
}

/** Tells whether `positions` follow their fitted line, without turning back along it. */
function isStraight(positions, toleranceM) {
  const line = fitLine(positions);
  const [start, end] = [positions[0], positions.at(-1)].map((position) => projectOntoLine(position, line));
  return simplify([start, ...positions, end], toleranceM, true).length === 2;
}

function findCornerIndexes(positions, toleranceM) {
  const indexedPositions = positions.map(({ x, y }, index) => ({ x, y, index }));
  const candidates = range(0, positions.length - 1, BATCH_LENGTH).flatMap((startIndex) =>
    simplify(indexedPositions.slice(startIndex, startIndex + BATCH_LENGTH + 1), toleranceM, true).slice(1),
  );
  // Douglas-Peucker never takes back an early split, so a corner that its neighbours make needless is dropped here.
  const corners = [indexedPositions[0]];
  candidates.forEach((candidate, index) => {
    const next = candidates[index + 1];
    const stretch = next && indexedPositions.slice(corners.at(-1).index, next.index + 1);
    if (!next || !isStraight(stretch, MAX_SIDE_DEVIATION * toleranceM)) {
      corners.push(candidate);
    }
  });
  return corners.map(({ index }) => index);
}

function placeCorner(corner, before, after, toleranceM) {
  const sine = before.dx * after.dy - before.dy * after.dx;
  const intersection = moveAlongLine(
    before,
    ((after.x - before.x) * after.dy - (after.y - before.y) * after.dx) / sine,
  );
  // Sides that are nearly parallel meet far from their corner, or nowhere.
  return computeDistance(intersection, corner) <= MAX_CORNER_SHIFT * toleranceM
    ? intersection
    : computeMeanPosition([projectOntoLine(corner, before), projectOntoLine(corner, after)]);
}

function fitSides(positions, toleranceM) {
  const indexes = findCornerIndexes(positions, toleranceM);
  return indexes.slice(1).map((endIndex, sideIndex) => ({
    start: positions[indexes[sideIndex]],
    line: fitLine(positions.slice(indexes[sideIndex], endIndex + 1)),
  }));
}

function simplifyPath(positions, toleranceM) {
  const sides = fitSides(positions, toleranceM);
  const corners = sides
    .slice(1)
    .map(({ start, line }, index) => placeCorner(start, sides[index].line, line, toleranceM));
  return [positions[0], ...corners, positions.at(-1)];
}

function simplifyRing(positions, toleranceM) {
  // The position farthest from the middle is a real corner, wherever the walk began.
  const center = computeMeanPosition(positions);
  const startIndex = maxBy(range(positions.length), (index) => computeDistance(positions[index], center));
  const sides = fitSides([...positions.slice(startIndex), ...positions.slice(0, startIndex + 1)], toleranceM);
  const corners = sides.map(({ start, line }, index) => placeCorner(start, sides.at(index - 1).line, line, toleranceM));
  // The corner nearest to the beginning of the walk comes first again.
  const firstIndex = minBy(range(corners.length), (index) => computeDistance(corners[index], positions[0]));
  return [...corners.slice(firstIndex), ...corners.slice(0, firstIndex)];
}

/** Returns the positions of one lap when the track ends on its own first half, and otherwise null. */
function extractLap(positions, toleranceM) {
  const getGapM = (index) => computeDistance(positions[index], positions.at(-1));
  const startIndex = minBy(range(Math.floor(positions.length / 2)), getGapM);
  return getGapM(startIndex) <= MAX_CLOSING_GAP * toleranceM ? positions.slice(startIndex) : null;
}

/**
 * Reduces two or more positions `{ x, y }` to the corners of the track. With `canClose`, a track that returns to its
 * beginning becomes an implicitly closed ring, and the stretch that was walked twice counts once.
 */
export function simplifyTrack(positions, { toleranceM, canClose }) {
  const lap = canClose ? extractLap(positions, toleranceM) : null;
  const ring = lap ? simplifyRing(lap, toleranceM) : [];
  return ring.length >= 3 ? ring : simplifyPath(positions, toleranceM);
}
