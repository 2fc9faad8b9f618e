import { noop } from "es-toolkit";
import { EXPORT_FORMATS } from "../../utils/formats/export/exportFormats";
import { sanitizeFileName } from "../../utils/formats/export/sanitizeFileName";
import { createCheckpoint, throwIfCancelled } from "../../utils/scheduling";
import { convertStorageError } from "../../utils/storageErrors";
import { createTemporaryFileUri, deleteTemporaryFile, shareTemporaryFile } from "../temporaryFiles";

const CHARACTERS_PER_WRITE = 1 << 18;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

// Each export loads only its own serializer and that one's libraries.
const SERIALIZER_LOADERS = {
  csv: () => require("../../utils/formats/export/csv").serializeCsv,
  kml: () => require("../../utils/formats/export/kml").serializeKml,
  gpx: () => require("../../utils/formats/export/gpx").serializeGpx,
  geojson: () => require("../../utils/formats/export/geoJson").serializeGeoJson,
  shapefile: () => require("../../utils/formats/export/shapefile/shapefileZip").serializeShapefileZip,
  dxf: () => require("../../utils/formats/export/dxf/dxf").serializeDxf,
};

/** Encodes in slices, so that a large file neither blocks the UI nor is held in memory twice. */
async function writeText(fileSystem, uri, text, passCheckpoint) {
  const encoder = new TextEncoder();
  const writer = await fileSystem.openWriter(uri);
  try {
    let startIndex = 0;
    while (startIndex < text.length) {
      await passCheckpoint();
      let endIndex = startIndex + CHARACTERS_PER_WRITE;
      endIndex += HIGH_SURROGATE_PATTERN.test(text.charAt(endIndex - 1)) ? 1 : 0;
      await writer.writeBytes(encoder.encode(text.slice(startIndex, endIndex)));
      startIndex = endIndex;
    }
  } finally {
    await writer.close();
  }
}

async function writeExportFile(dependencies, request, uri, { signal, onProgress }) {
  const { fileSystem } = dependencies.platform;
  const { format, content, title, includesSplits, localizer, settings } = request;
  if (format === "pdf") {
    return require("./pdfReport").writePdfReport(dependencies, request, uri, { signal, onProgress });
  }
  const measurements = includesSplits
    ? content.measurements
    : content.measurements.map((measurement) => ({ ...measurement, split: null }));
  if (format === "png") {
    return fileSystem.writeBytes(uri, await require("./pngPicture").createPngBytes(measurements, request, signal));
  }
  // Created first, so that the last steps of the serializer count towards the first yield of the write.
  const passCheckpoint = createCheckpoint(signal);
  const serialize = SERIALIZER_LOADERS[format]();
  const output = await serialize(measurements, {
    title,
    localizer,
    coordFormat: settings.coordFormat,
    signal,
    onProgress,
  });
  return typeof output === "string"
    ? writeText(fileSystem, uri, output, passCheckpoint)
    : fileSystem.writeBytes(uri, output);
}

export async function writeAndShareFile(dependencies, request, { signal, onProgress = noop }) {
  const { platform } = dependencies;
  const { extension, mimeType } = EXPORT_FORMATS[request.format];
  const uri = createTemporaryFileUri(platform.fileSystem, `${sanitizeFileName(request.title)}.${extension}`);
  try {
    await writeExportFile(dependencies, request, uri, { signal, onProgress });
    throwIfCancelled(signal);
    onProgress(1);
    await shareTemporaryFile(platform, { uri, mimeType, title: request.title });
  } catch (error) {
    await deleteTemporaryFile(platform.fileSystem, uri);
    throw convertStorageError(error);
  }
}
