import { noop, sumBy } from "es-toolkit";
import { listRings } from "../../geometry/ring";
import { createCheckpoint } from "../../scheduling";
import { listFeatures } from "./features";

const POINTS_PER_BATCH = 250;

/**
 * Starts a serializer's work. Resolves with the `features` of `measurements`, and with `mapPoints(points, mapPoint)`,
 * a `map` that yields to the UI, reports progress and rejects once `signal` is aborted.
 */
export async function startExportTask(measurements, { signal, onProgress = noop } = {}) {
  const passCheckpoint = createCheckpoint(signal);
  const features = await listFeatures(measurements, passCheckpoint);
  const rings = features.flatMap(({ shapes }) => shapes.flatMap(listRings));
  const totalPointCount = sumBy(rings, (ring) => ring.length + 1);
  let mappedPointCount = 0;

  async function mapPoints(points, mapPoint) {
    const results = [];
    while (results.length < points.length) {
      const batchEndIndex = Math.min(points.length, results.length + POINTS_PER_BATCH);
      mappedPointCount += batchEndIndex - results.length;
      for (let index = results.length; index < batchEndIndex; index++) {
        results.push(mapPoint(points[index], index));
      }
      onProgress(Math.min(1, mappedPointCount / totalPointCount));
      await passCheckpoint();
    }
    return results;
  }

  return { features, mapPoints, passCheckpoint };
}
