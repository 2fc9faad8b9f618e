import { noop } from "es-toolkit";
import JSZip from "jszip";
import { mapInSeries } from "../../../mapInSeries";
import { concatenateBytes, consumeZipStream } from "../../../zip/zipStreams";
import { startExportTask } from "../exportTask";
import { isSplitFeature } from "../features";
import { listPlanarLines, listPlanarPolygons } from "../planarGeometry";
import { sanitizeFileName } from "../sanitizeFileName";
import { encodeAttributeFile } from "./attributeFile";
import { encodeShapeFiles, SHAPE_TYPES } from "./shapeFiles";

const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** A Shapefile winds outer rings clockwise and holes counter-clockwise, the reverse of GeoJSON. */
async function listPolygonParts(feature, passCheckpoint) {
  const polygons = await listPlanarPolygons(feature, passCheckpoint);
  return polygons.flat().map((ring) => ring.reverse());
}

// A Shapefile holds one geometry type. Cells have a layer of their own, so that no layer's areas add up to twice the land.
const LAYERS = [
  { suffix: "", includes: ({ kind }) => kind === "area", shapeType: SHAPE_TYPES.polygon, listParts: listPolygonParts },
  {
    suffix: "_lines",
    includes: ({ kind }) => kind === "line",
    shapeType: SHAPE_TYPES.polyline,
    listParts: listPlanarLines,
  },
  { suffix: "_split", includes: isSplitFeature, shapeType: SHAPE_TYPES.polygon, listParts: listPolygonParts },
];

/** Resolves with a zip of one Shapefile set for each layer in use. `options` is `{ title, signal, onProgress }`. */
export async function serializeShapefileZip(measurements, { title = "", signal, onProgress = noop } = {}) {
  const { features, mapPoints, passCheckpoint } = await startExportTask(measurements, {
    signal,
    onProgress: (fraction) => onProgress(fraction / 2),
  });
  // GIS programs take the first dot for the start of the extension.
  const baseName = sanitizeFileName(title.replaceAll(".", " "));
  const zip = new JSZip();
  for (const { suffix, includes, shapeType, listParts } of LAYERS) {
    const layerFeatures = features.filter(includes);
    if (layerFeatures.length > 0) {
      const records = await mapInSeries(layerFeatures, (feature) =>
        passCheckpoint().then(() => listParts(feature, passCheckpoint)),
      );
      const files = {
        ...(await encodeShapeFiles(shapeType, records, mapPoints)),
        dbf: await encodeAttributeFile(layerFeatures, passCheckpoint),
        prj: WGS84_WKT,
        cpg: "UTF-8",
      };
      Object.entries(files).forEach(([extension, content]) => zip.file(`${baseName}${suffix}.${extension}`, content));
    }
  }
  const chunks = [];
  function appendChunk(chunk, { percent }) {
    chunks.push(chunk);
    onProgress((1 + percent / 100) / 2);
  }
  // Uncompressed, the zip is still smaller than the KML. Without a JIT, compressing would take most of the time.
  await consumeZipStream(zip.generateInternalStream({ type: "uint8array" }), appendChunk, passCheckpoint);
  return concatenateBytes(chunks);
}
