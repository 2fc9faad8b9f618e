import { noop, sumBy } from "es-toolkit";
import { listRings } from "../../geometry/ring";
import { mapSlices } from "../../mapSlices";
import { createCheckpoint } from "../../scheduling";
import { listFeatures } from "./features";

const POINTS_PER_BATCH = 250;

/**
 * Starts a serializer's work. Resolves with the `features` of `measurements`, with `mapPoints(points, mapPoint)`, a `map`
 * that yields to the UI, reports progress and rejects once `signal` is aborted, and with `joinPoints`, which joins its result.
 */
export async function startExportTask(measurements, { signal, onProgress = noop } = {}) {
  const passCheckpoint = createCheckpoint(signal);
  const features = await listFeatures(measurements, passCheckpoint);
  const rings = features.flatMap(({ shapes }) => shapes.flatMap(listRings));
  const totalPointCount = sumBy(rings, (ring) => ring.length + 1);
  let mappedPointCount = 0;

  function mapBatches(points, mapPoint, consumeResults) {
    function mapBatch(batch, startIndex) {
      consumeResults(batch.map((point, index) => mapPoint(point, startIndex + index)));
      mappedPointCount += batch.length;
      onProgress(Math.min(1, mappedPointCount / totalPointCount));
    }
    return mapSlices(points, passCheckpoint, mapBatch, POINTS_PER_BATCH);
  }

  async function mapPoints(points, mapPoint) {
    const results = [];
    await mapBatches(points, mapPoint, (batchResults) => results.push(...batchResults));
    return results;
  }

  // Each batch is joined at once, so that the garbage collector never has to keep a string for every point.
  async function joinPoints(points, formatPoint, separator = "") {
    const batchTexts = [];
    await mapBatches(points, formatPoint, (texts) => batchTexts.push(texts.join(separator)));
    const text = batchTexts.join(separator);
    await passCheckpoint();
    return text;
  }

  return { features, mapPoints, joinPoints, passCheckpoint };
}
