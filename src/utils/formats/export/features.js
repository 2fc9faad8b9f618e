import { sumBy } from "es-toolkit";
import { measureEdge, measureShapeInSteps } from "../../geometry/geodesic";
import { mapInSeries } from "../../mapInSeries";
import { DEFAULT_PLOT_COLOR } from "../../theme";

async function createMeasurementFeature(measurement, passCheckpoint) {
  const { name, note = "", kind = "area", color = DEFAULT_PLOT_COLOR, points, holes = [] } = measurement;
  const { areaM2, perimeterM } =
    measurement.areaM2 === undefined ? await measureShapeInSteps(measurement, passCheckpoint) : measurement;
  const { roofPitchDeg = null, accuracyM = null } = measurement;
  return { name, note, kind, color, shapes: [{ points, holes }], areaM2, perimeterM, roofPitchDeg, accuracyM };
}

async function createCellFeature(parentFeature, splitKind, { index, polygons, areaM2 }, passCheckpoint) {
  const outlineFigures = await mapInSeries(polygons, ({ points }) => measureShapeInSteps({ points }, passCheckpoint));
  return {
    name: `${parentFeature.name} #${index + 1}`,
    number: index + 1,
    note: "",
    kind: splitKind === "grid" ? "cell" : "share",
    color: parentFeature.color,
    shapes: polygons,
    areaM2,
    perimeterM: sumBy(outlineFigures, ({ perimeterM }) => perimeterM),
    roofPitchDeg: null,
    accuracyM: null,
  };
}

/**
 * Returns what the vector formats write: one feature for each measurement, followed by one for each cell of its optional
 * `split`. `kind` is "area", "line", "cell" or "share". `shapes` is a list of `{ points, holes }`; a line has one.
 */
export async function listFeatures(measurements, passCheckpoint) {
  const features = [];
  for (const measurement of measurements) {
    const feature = await createMeasurementFeature(measurement, passCheckpoint);
    features.push(feature);
    await passCheckpoint();
    for (const cell of measurement.split?.cells ?? []) {
      features.push(await createCellFeature(feature, measurement.split.kind, cell, passCheckpoint));
    }
  }
  return features;
}

export function isSplitFeature({ kind }) {
  return kind === "cell" || kind === "share";
}

/** Measures the edge that starts at `points[index]`. Returns null for the last vertex of a line. */
export function measureOutgoingEdge(points, index, kind) {
  const isLineEnd = kind === "line" && index === points.length - 1;
  return isLineEnd ? null : measureEdge(points[index], points[(index + 1) % points.length]);
}

/** Returns "3" for the third vertex of the outer ring, and "2.3" for the third vertex of the second hole. */
export function formatVertexNumber(ringIndex, pointIndex) {
  return ringIndex === 0 ? String(pointIndex + 1) : `${ringIndex}.${pointIndex + 1}`;
}
