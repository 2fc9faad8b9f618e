import { toBase64 } from "@exodus/bytes/base64.js";
import { noop } from "es-toolkit";
import { assertReportFits } from "../../utils/formats/export/exportLimits";
import { REPORT_FIGURE_WIDTH } from "../../utils/formats/export/figure/figureSize";
import { renderReportHtml } from "../../utils/formats/export/report/reportHtml";
import { A4_PAGE_SIZE_PT } from "../../utils/formats/export/report/reportStyle";
import { computeBounds } from "../../utils/geometry/bounds";
import { mapInSeries } from "../../utils/mapInSeries";
import { createCheckpoint, throwIfCancelled } from "../../utils/scheduling";
import { convertStorageError } from "../../utils/storageErrors";
import { deleteTemporaryFile } from "../temporaryFiles";
import { createMapPicture } from "./mapPicture";

// 240 dpi at the printed width of 85 mm.
const PHOTO_ENCODING = { maxSidePx: 800, quality: 0.7 };
const PROGRESS_AFTER_PICTURES = 0.7;
const PROGRESS_AFTER_HTML = 0.85;

/** Resolves with a reduced copy of a photo, or with null when its file is missing or damaged. */
async function readPhotoDataUri({ fileSystem, imageManipulator }, uri) {
  let copy;
  try {
    copy = await imageManipulator.encodeJpeg({ uri, ...PHOTO_ENCODING });
  } catch (error) {
    if (convertStorageError(error).code === "disk_full") {
      throw error;
    }
    return null;
  }
  try {
    return `data:image/jpeg;base64,${toBase64(await fileSystem.readBytes(copy.uri))}`;
  } finally {
    await deleteTemporaryFile(fileSystem, copy.uri);
  }
}

/** Resolves with the PDF's URI. The renderer cannot be stopped, so after a cancellation its late file is deleted. */
async function renderPdfFile({ fileSystem, pdfRenderer }, html, signal) {
  const rendering = pdfRenderer.renderPdf({ html, ...A4_PAGE_SIZE_PT });
  const cancellation = new Promise((resolve) => signal?.addEventListener("abort", resolve));
  await Promise.race([rendering, cancellation]);
  if (signal?.aborted) {
    rendering.then((uri) => deleteTemporaryFile(fileSystem, uri), noop);
  }
  throwIfCancelled(signal);
  return rendering;
}

export async function writePdfReport({ platform, library, photos }, request, outputUri, { signal, onProgress }) {
  const { content, title, localizer, settings } = request;
  const { measurements } = content;
  assertReportFits(content);
  const passCheckpoint = createCheckpoint(signal);

  function createPicture(shownMeasurements, bounds) {
    const figureOptions = { bounds, width: REPORT_FIGURE_WIDTH, numbersVertices: true };
    return createMapPicture(shownMeasurements, figureOptions, request, signal);
  }

  async function createSection(measurement, index) {
    await passCheckpoint();
    const folder = await library.getFolderSummary(measurement.folderId);
    const picture = await createPicture([measurement], computeBounds(measurement.points));
    const sectionPhotos = await mapInSeries(await photos.listPhotos(measurement.id), async ({ uri, takenAt }) => {
      await passCheckpoint();
      return { dataUri: await readPhotoDataUri(platform, uri), takenAt };
    });
    onProgress((PROGRESS_AFTER_PICTURES * (index + 1)) / measurements.length);
    return { measurement, folderPath: `${folder.projectName} › ${folder.name}`, picture, photos: sectionPhotos };
  }

  const overviewPicture = measurements.length > 1 ? await createPicture(measurements, content.bounds) : null;
  const sections = await mapInSeries(measurements, createSection);
  const html = await renderReportHtml(
    { title, createdAt: new Date().toISOString(), overviewPicture, sections },
    { localizer, coordFormat: settings.coordFormat, signal },
  );
  onProgress(PROGRESS_AFTER_HTML);
  const renderedUri = await renderPdfFile(platform, html, signal);
  try {
    await platform.fileSystem.moveFile(renderedUri, outputUri);
  } finally {
    await deleteTemporaryFile(platform.fileSystem, renderedUri);
  }
}
