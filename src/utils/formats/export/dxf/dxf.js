import { createLocalProjection } from "../../../geometry/localProjection";
import { listRings } from "../../../geometry/ring";
import { mapInSeries } from "../../../mapInSeries";
import { computeCentroid, findLabelPoint } from "../centroid";
import { startExportTask } from "../exportTask";
import { isSplitFeature } from "../features";
import { formatDegrees } from "../planarGeometry";
import { createHandleAllocator, formatDrawing, HANDLES, LAYERS, listPointGroups } from "./drawingStructure";
import { formatGroups, formatMeters, listTextGroups } from "./groups";

const ATTACH_MIDDLE_CENTER = 5;
const MIN_TEXT_HEIGHT_M = 0.01;
// Text heights, as fractions of the feature's perimeter and of the drawing's size.
const LABEL_HEIGHT_FRACTION = 1 / 120;
const ORIGIN_TEXT_HEIGHT_FRACTION = 1 / 80;

function getRingLayer(feature, ringIndex) {
  if (isSplitFeature(feature)) {
    return LAYERS.split;
  }
  return ringIndex === 0 ? LAYERS[feature.kind] : LAYERS.hole;
}

function extendExtents({ min, max }, { x, y }) {
  min.x = Math.min(min.x, x);
  min.y = Math.min(min.y, y);
  max.x = Math.max(max.x, x);
  max.y = Math.max(max.y, y);
}

/**
 * Resolves with an AutoCAD 2004 drawing in metres east and north of the centroid of `measurements`.
 * `options` is `{ signal, onProgress }`.
 */
export async function serializeDxf(measurements, options = {}) {
  const { features, joinPoints, passCheckpoint } = await startExportTask(measurements, options);
  const origin = await computeCentroid(
    features.filter((feature) => !isSplitFeature(feature)),
    passCheckpoint,
  );
  const { project } = createLocalProjection(origin);
  const allocateHandle = createHandleAllocator();
  const extents = { min: { x: 0, y: 0 }, max: { x: 0, y: 0 } };

  function formatEntity(type, layer, subclassGroups) {
    const entityGroups = [0, type, 5, allocateHandle(), 330, HANDLES.modelSpace, 100, "AcDbEntity", 8, layer.name];
    return formatGroups(...entityGroups, ...subclassGroups);
  }

  function formatText(text, layer, center, heightM) {
    const heightText = formatMeters(Math.max(heightM, MIN_TEXT_HEIGHT_M));
    const placement = [...listPointGroups(center), 40, heightText, 41, 0, 71, ATTACH_MIDDLE_CENTER];
    return formatEntity("MTEXT", layer, [100, "AcDbMText", ...placement, ...listTextGroups(text)]);
  }

  function formatVertex(point) {
    const position = project(point);
    extendExtents(extents, position);
    return formatGroups(10, formatMeters(position.x), 20, formatMeters(position.y));
  }

  async function serializeFeature(feature) {
    const closedFlag = feature.kind === "line" ? 0 : 1;
    const polylines = await mapInSeries(feature.shapes, (shape) =>
      mapInSeries(listRings(shape), async (ring, ringIndex) => {
        const polylineGroups = [100, "AcDbPolyline", 90, ring.length, 70, closedFlag];
        const vertices = await joinPoints(ring, formatVertex);
        return formatEntity("LWPOLYLINE", getRingLayer(feature, ringIndex), polylineGroups) + vertices;
      }),
    );
    const [text, layer] = isSplitFeature(feature)
      ? [String(feature.number), LAYERS.split]
      : [feature.name, LAYERS.label];
    const center = project(await findLabelPoint(feature, passCheckpoint));
    return polylines.flat().join("") + formatText(text, layer, center, feature.perimeterM * LABEL_HEIGHT_FRACTION);
  }

  function formatOriginText() {
    const { min, max } = extents;
    const heightM = Math.max(max.x - min.x, max.y - min.y) * ORIGIN_TEXT_HEIGHT_FRACTION;
    const text = `Origin (0, 0) = WGS84 ${formatDegrees(origin.lat)}, ${formatDegrees(origin.lng)}; X east, Y north, metres`;
    return formatText(text, LAYERS.origin, { x: (min.x + max.x) / 2, y: min.y - 4 * heightM }, heightM);
  }

  const entities = (await mapInSeries(features, serializeFeature)).join("") + formatOriginText();
  return formatDrawing({ origin, extents, entities, allocateHandle });
}
