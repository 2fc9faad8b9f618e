// An analysis is `{ ringFigures, crossing }`: the signed area and perimeter of the outline and of each hole, and the
// result of `findCrossing`. An edit updates it from the edges that changed, because a geodesic edge is costly.
import { sumBy } from "es-toolkit";
import { mapInSeries } from "../mapInSeries";
import { mapSlices } from "../mapSlices";
import { createCheckpoint } from "../scheduling";
import { computeBounds } from "./bounds";
import { measureEdge, measureSignedRing } from "./geodesic";
import { createLocalProjection } from "./localProjection";
import { countVertices, diffRings, listRings } from "./ring";
import { findCrossing, findCrossingInSteps } from "./selfIntersection";
import { computeSignedArea } from "./split/planarRing";

const CHUNK_VERTEX_COUNT = 500;
const MAX_PLANAR_AREA_ERROR = 0.001;
const EMPTY_RING_FIGURES = { signedAreaM2: 0, perimeterM: 0 };

export const EMPTY_ANALYSIS = { ringFigures: [EMPTY_RING_FIGURES], crossing: null };

const sumAreas = (ringFigures) => sumBy(ringFigures, ({ signedAreaM2 }) => Math.abs(signedAreaM2));

/** Both paths join the same two vertices, so the edge that closes each of them cancels out. */
function replacePath(figures, removedPath, insertedPath) {
  const removed = measureSignedRing(removedPath);
  const inserted = measureSignedRing(insertedPath);
  return {
    signedAreaM2: figures.signedAreaM2 + (inserted.signedAreaM2 - removed.signedAreaM2),
    perimeterM: figures.perimeterM + (inserted.perimeterM - removed.perimeterM),
  };
}

/** Returns the figures of `ring`, and `changedPath`, which holds every edge that `previousRing` lacks. */
function updateRing(previousFigures, previousRing, ring) {
  const { index, deleteCount, points } = diffRings(previousRing, ring);
  // Measuring both paths, each with two more vertices, would cost as much as measuring the ring.
  if (deleteCount + points.length + 4 >= ring.length) {
    return { figures: measureSignedRing(ring), changedPath: ring };
  }
  const before = previousRing.at(index - 1);
  const after = previousRing[(index + deleteCount) % previousRing.length];
  const changedPath = [before, ...points, after];
  const removedPath = [before, ...previousRing.slice(index, index + deleteCount), after];
  return { figures: replacePath(previousFigures, removedPath, changedPath), changedPath };
}

function updateCrossing(previousCrossing, rings, changedPoints) {
  if (previousCrossing) {
    return findCrossing(rings, { latitudeRange: previousCrossing }) ?? findCrossing(rings);
  }
  return changedPoints.length > 0 ? findCrossing(rings, { latitudeRange: computeBounds(changedPoints) }) : null;
}

/** Returns the analysis of `shape`, given the `analysis` of `previousShape`. */
export function updateAnalysis(analysis, previousShape, shape) {
  const previousRings = listRings(previousShape);
  const previousIndexes = new Map(previousRings.map((ring, index) => [ring, index]));
  const rings = listRings(shape);
  const updates = rings.map((ring, index) =>
    previousIndexes.has(ring)
      ? { figures: analysis.ringFigures[previousIndexes.get(ring)], changedPath: [] }
      : updateRing(analysis.ringFigures[index], previousRings[index] ?? [], ring),
  );
  const changedPoints = updates.flatMap(({ changedPath }) => changedPath);
  return {
    ringFigures: updates.map(({ figures }) => figures),
    crossing: updateCrossing(analysis.crossing, rings, changedPoints),
  };
}

/** Calls `visitPath` with consecutive parts of `ring`, each of which starts at the last vertex of the one before. */
function visitPaths(ring, { passCheckpoint, onProgress }, visitPath) {
  function visitSlice(edgeEnds, startIndex) {
    visitPath([ring[startIndex], ...edgeEnds]);
    onProgress?.((startIndex + 1) / ring.length);
  }
  return mapSlices(ring.slice(1), passCheckpoint, visitSlice, CHUNK_VERTEX_COUNT);
}

async function measureRingInSteps(ring, task) {
  let figures = EMPTY_RING_FIGURES;
  await visitPaths(ring, task, (path) => {
    figures = replacePath(figures, [path[0], ring[0]], [...path, ring[0]]);
  });
  return figures;
}

/**
 * Returns the outline's figures from the stored ones, which lack only the sign of the area. The planar area supplies it
 * at a fraction of the cost. Returns null when the two areas disagree, as they do for a shape that spans a continent.
 */
async function recoverOutlineFigures({ points, figures }, holeFigures, task) {
  const { project } = createLocalProjection(points[0]);
  let planarAreaM2 = 0;
  await visitPaths(points, task, (path) => {
    planarAreaM2 += computeSignedArea([points[0], ...path].map(project));
  });
  const signedAreaM2 = Math.sign(planarAreaM2) * (figures.areaM2 + sumAreas(holeFigures));
  const isConfirmed = Math.abs(planarAreaM2 / signedAreaM2 - 1) < MAX_PLANAR_AREA_ERROR;
  return isConfirmed ? { signedAreaM2, perimeterM: figures.perimeterM } : null;
}

/**
 * Analyzes a shape of any size, yielding to the UI. `shape.figures`, if present, is its result of `measureShape`.
 * `onProgress` follows the outline of a large shape.
 */
export async function analyzeShape(shape, { signal, onProgress } = {}) {
  const passCheckpoint = createCheckpoint(signal);
  const isLarge = countVertices(shape) > CHUNK_VERTEX_COUNT;
  const task = { passCheckpoint, onProgress: isLarge ? onProgress : undefined };
  const holeFigures = await mapInSeries(shape.holes, (hole) => measureRingInSteps(hole, { passCheckpoint }));
  const recoveredFigures =
    isLarge && shape.figures?.areaM2 > 0 ? await recoverOutlineFigures(shape, holeFigures, task) : null;
  const outlineFigures = recoveredFigures ?? (await measureRingInSteps(shape.points, task));
  return {
    ringFigures: [outlineFigures, ...holeFigures],
    crossing: await findCrossingInSteps(listRings(shape), passCheckpoint),
  };
}

export function getRingAreaM2({ ringFigures }, ringIndex) {
  return Math.abs(ringFigures[ringIndex].signedAreaM2);
}

/** Returns what `measureShape` and `hasSelfIntersection` would, and the area of the holes. */
export function summarizeAnalysis({ kind, points, analysis }) {
  const [outline, ...holes] = analysis.ringFigures;
  if (kind === "line") {
    const lengthM = points.length < 2 ? 0 : outline.perimeterM - measureEdge(points.at(-1), points[0]).lengthM;
    return { areaM2: 0, excludedAreaM2: 0, perimeterM: lengthM, hasCrossing: false };
  }
  const excludedAreaM2 = sumAreas(holes);
  return {
    areaM2: Math.max(0, Math.abs(outline.signedAreaM2) - excludedAreaM2),
    excludedAreaM2,
    perimeterM: outline.perimeterM,
    hasCrossing: analysis.crossing !== null,
  };
}
