import { noop, sumBy } from "es-toolkit";
import { assertImportSize } from "../utils/formats/import/limits";
import { measureShapeInSteps } from "../utils/geometry/geodesic";
import { isPointInRing } from "../utils/geometry/ring";
import { hasSelfIntersectionInSteps } from "../utils/geometry/selfIntersection";
import { mapInSeries } from "../utils/mapInSeries";
import { scaleProgress } from "../utils/scaleProgress";
import { createCheckpoint } from "../utils/scheduling";
import { deleteTemporaryFile, pickTemporaryFile } from "./temporaryFiles";

const PARSING_SHARE = 0.6;
const FILE_EXTENSION_PATTERN = /\.(?:kml|kmz|gpx|geojson|json|xml|zip|txt)$/i;
// Decoding leaves this character where a file is not in the encoding that it declares.
const REPLACEMENT_CHARACTER = "\uFFFD";
// Each check walks the whole outline. A file that lists separate plots as holes shows it in its first holes.
const MAX_CHECKED_HOLE_COUNT = 10;

/** A valid hole may touch the outline at one vertex, so two are tested. */
async function detectOutsideHole({ points, holes }, passCheckpoint) {
  for (const hole of holes.slice(0, MAX_CHECKED_HOLE_COUNT)) {
    if (!isPointInRing(hole[0], points) && !isPointInRing(hole[1], points)) {
      return true;
    }
    await passCheckpoint();
  }
  return false;
}

async function inspectPlot(plot, passCheckpoint, onProgress) {
  const figures = plot.figures ?? (await measureShapeInSteps(plot, passCheckpoint, onProgress));
  const hasCrossingEdges = await hasSelfIntersectionInSteps(plot, passCheckpoint);
  const hasOutsideHole = !hasCrossingEdges && (await detectOutsideHole(plot, passCheckpoint));
  const hasUnreadableText = (plot.name + plot.note).includes(REPLACEMENT_CHARACTER);
  return { ...plot, figures, hasCrossingEdges, hasOutsideHole, hasUnreadableText };
}

export function createImportService({ platform, library }) {
  const { fileSystem } = platform;

  async function readFileBytes({ uri }) {
    try {
      // A picker may not know the size, so the copy on disk is asked.
      assertImportSize(await fileSystem.getFileSize(uri));
      return await fileSystem.readBytes(uri);
    } finally {
      await deleteTemporaryFile(fileSystem, uri);
    }
  }

  return {
    /** Resolves with a file for `previewFile`, or with null when the user chose none. */
    pickFile: () => pickTemporaryFile(platform),

    /**
     * Reads and deletes the picked copy, and stores nothing. Resolves with `{ plots, skipped, areaM2 }`, where a plot is
     * a measurement of `parseImportFile` with `figures`, `hasCrossingEdges`, `hasOutsideHole` and `hasUnreadableText`.
     */
    async previewFile(file, { signal, onProgress = noop } = {}) {
      // Required here, so that start-up loads no XML parser, zip reader or encoding table.
      const { parseImportFile } = require("../utils/formats/import/parseImportFile");
      const { measurements, skipped } = await parseImportFile(await readFileBytes(file), {
        signal,
        onProgress: scaleProgress(onProgress, 0, PARSING_SHARE),
        defaultName: file.name.replace(FILE_EXTENSION_PATTERN, "").trim() || file.name,
      });
      const passCheckpoint = createCheckpoint(signal);
      const reportInspection = scaleProgress(onProgress, PARSING_SHARE, 1);
      const plots = await mapInSeries(measurements, (measurement, index) => {
        const onPlotProgress = scaleProgress(
          reportInspection,
          index / measurements.length,
          (index + 1) / measurements.length,
        );
        return inspectPlot(measurement, passCheckpoint, onPlotProgress);
      });
      return { plots, skipped, areaM2: sumBy(plots, ({ figures }) => figures.areaM2) };
    },

    /** Stores all of `plots` or none, and resolves with the records. A null `folderId` means the default folder. */
    savePlots({ plots, folderId, defaultNames }, options) {
      const inputs = plots.map((plot) => ({ ...plot, source: "imported", folderId, defaultNames }));
      return library.createMeasurements(inputs, options);
    },
  };
}
