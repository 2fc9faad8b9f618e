// An analysis is `{ ringFigures, crossing }`: the signed area and perimeter of the outline and of each hole, and the
// result of `findCrossing`. An edit updates it from the edges that changed, because a geodesic edge is costly.
import { sumBy } from "es-toolkit";
import { createCheckpoint } from "../scheduling";
import { computeBounds } from "./bounds";
import { measureEdge, measureSignedRing } from "./geodesic";
import { diffRings, listRings } from "./ring";
import { findCrossing, findCrossingInSteps } from "./selfIntersection";

const CHUNK_VERTEX_COUNT = 500;
const EMPTY_RING_FIGURES = { signedAreaM2: 0, perimeterM: 0 };

export const EMPTY_ANALYSIS = { ringFigures: [EMPTY_RING_FIGURES], crossing: null };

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

/** Analyzes a shape of any size from scratch, yielding to the UI. */
export async function analyzeShape(shape, { signal, onProgress } = {}) {
  const passCheckpoint = createCheckpoint(signal);
  const rings = listRings(shape);
  const vertexCount = sumBy(rings, (ring) => ring.length);
  const ringFigures = [];
  let measuredCount = 0;
  for (const ring of rings) {
    let figures = EMPTY_RING_FIGURES;
    for (let index = 1; index < ring.length; index += CHUNK_VERTEX_COUNT) {
      const path = ring.slice(index - 1, index + CHUNK_VERTEX_COUNT);
      figures = replacePath(figures, [path[0], ring[0]], [...path, ring[0]]);
      measuredCount += path.length - 1;
      if (vertexCount > CHUNK_VERTEX_COUNT) {
        onProgress?.(measuredCount / vertexCount);
      }
      await passCheckpoint();
    }
    ringFigures.push(figures);
  }
  return { ringFigures, crossing: await findCrossingInSteps(rings, passCheckpoint) };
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
  const excludedAreaM2 = sumBy(holes, ({ signedAreaM2 }) => Math.abs(signedAreaM2));
  return {
    areaM2: Math.max(0, Math.abs(outline.signedAreaM2) - excludedAreaM2),
    excludedAreaM2,
    perimeterM: outline.perimeterM,
    hasCrossing: analysis.crossing !== null,
  };
}
