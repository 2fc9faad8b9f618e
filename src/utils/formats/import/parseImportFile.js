import { noop } from "es-toolkit";
import { AppError } from "../../AppError";
import { decodeBytesInSteps } from "../../decodeBytesInSteps";
import { scaleProgress } from "../../scaleProgress";
import { createCheckpoint } from "../../scheduling";
import { detectEncoding } from "../decodeText";
import { readGeoJsonFeatures } from "./geoJson";
import { GPX_RULES, readGpxFeatures } from "./gpx";
import { KML_RULES, readKmlFeatures } from "./kml";
import { createSkippedLink, readKmzFeatures } from "./kmz";
import { assertImportSize } from "./limits";
import { cleanText, createMeasurementText } from "./measurementText";
import { collectPolygons } from "./polygons";
import { listNodes, readXmlTree } from "./readXmlTree";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XML_RULES = new Map(Object.entries({ ...KML_RULES, ...GPX_RULES }));

// The shares of the progress bar, in rough proportion to the time taken.
const XML_PARSING_SHARE = 0.7;
const READING_SHARE = 0.9;

async function readXmlFeatures(text, task) {
  const { passCheckpoint, onProgress } = task;
  const document = await readXmlTree(text, XML_RULES, {
    passCheckpoint,
    onProgress: scaleProgress(onProgress, 0, XML_PARSING_SHARE),
  });
  const gpxRoots = listNodes(document, "gpx");
  if (gpxRoots.length > 0) {
    return readGpxFeatures(
      gpxRoots.flatMap(({ children }) => children),
      passCheckpoint,
    );
  }
  // Google Earth also opens a Document, Folder or Placemark that has no kml element around it.
  const kmlRoots = listNodes(document, "kml");
  if (kmlRoots.length === 0 && listNodes(document, "Placemark").length === 0) {
    throw new AppError("invalid_format", "XML root element is neither kml nor gpx");
  }
  const nodes = document.children.flatMap((node) => (node.name === "kml" ? node.children : node));
  return readKmlFeatures(nodes, { ...task, onProgress: scaleProgress(onProgress, XML_PARSING_SHARE, 1) });
}

/** Recognizes the format by content: file names and MIME types from mail and chat apps are unreliable. */
async function readFeatures(bytes, task) {
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return readKmzFeatures(bytes, task, readFeatures);
  }
  const text = (await decodeBytesInSteps(bytes, detectEncoding(bytes), task.passCheckpoint)).trim();
  await task.passCheckpoint();
  if (text.startsWith("<")) {
    return readXmlFeatures(text, task);
  }
  if (text.startsWith("{") || text.startsWith("[")) {
    return readGeoJsonFeatures(text, task);
  }
  throw new AppError("invalid_format", "bytes are not a zip archive, XML or JSON");
}

async function createMeasurements(plots, defaultName, passCheckpoint) {
  const hasSeveralUnnamed = plots.flatMap(({ feature, shapes }) => (cleanText(feature.name) ? [] : shapes)).length > 1;
  const measurements = [];
  let unnamedCount = 0;
  for (const { feature, shapes } of plots) {
    const name = cleanText(feature.name);
    const description = cleanText(feature.description);
    for (const [index, shape] of shapes.entries()) {
      const number = name ? shapes.length > 1 && index + 1 : hasSeveralUnnamed && ++unnamedCount;
      measurements.push({ ...createMeasurementText({ name: name || defaultName, description, number }), ...shape });
      await passCheckpoint();
    }
  }
  return measurements;
}

/**
 * Reads a KML, KMZ, GPX or GeoJSON file. Resolves with `measurements`, each `{ name, note, points, holes,
 * isTextShortened, figures? }`, and `skipped`, each `{ name, reason }`. A plot without a name gets `defaultName`. Rejects
 * with the code "file_too_large", "invalid_format", "no_polygons", "unsupported_crs" or "cancelled".
 */
export async function parseImportFile(bytes, { onProgress = noop, signal, defaultName = "" } = {}) {
  assertImportSize(bytes.length);
  const passCheckpoint = createCheckpoint(signal);
  const features = await readFeatures(bytes, {
    passCheckpoint,
    onProgress: scaleProgress(onProgress, 0, READING_SHARE),
    readLink: async (href, name) => [createSkippedLink(href, name)],
    unpackedTotal: { byteCount: 0 },
    archiveDepth: 0,
  });
  const { plots, skipped } = await collectPolygons(features, {
    passCheckpoint,
    onProgress: scaleProgress(onProgress, READING_SHARE, 1),
  });
  if (plots.length === 0) {
    throw new AppError("no_polygons", `none of ${features.length} features is a polygon`, { details: { skipped } });
  }
  return { measurements: await createMeasurements(plots, cleanText(defaultName), passCheckpoint), skipped };
}
