import { chunk, keyBy } from "es-toolkit";
import { listExportEntries } from "../../db/exportQueries";
import { createCheckpoint } from "../../utils/scheduling";

const MEASUREMENTS_PER_QUERY = 200;

export function createExportService({ platform, database, library, photos, splits }) {
  /**
   * Resolves with the scope's summary (`name`, `bounds`, `areaM2`, `photoCount`) and its whole `measurements`, each with
   * its current `split` or null.
   */
  async function loadContent(scope, { signal } = {}) {
    const passCheckpoint = createCheckpoint(signal);
    const summary = await library.getScopeSummary(scope);
    const measurements = [];
    for (const entries of chunk(await listExportEntries(database, scope), MEASUREMENTS_PER_QUERY)) {
      const entriesById = keyBy(entries, ({ id }) => id);
      const measurementIds = Object.keys(entriesById);
      for (const measurement of await library.listMeasurements({ measurementIds }, passCheckpoint)) {
        const split = entriesById[measurement.id].hasSplit ? await splits.getSplit(measurement.id) : null;
        measurements.push({ ...measurement, split });
        await passCheckpoint();
      }
    }
    return { ...summary, measurements };
  }

  /**
   * Writes one file and opens the share sheet with it. `request` has:
   * - `format`, a key of EXPORT_FORMATS, and `content`, from `loadContent`;
   * - `title`, which names the file, and `includesSplits`, which a PDF ignores because it always shows them;
   * - the current `localizer` and `settings`;
   * - for PDF and PNG, `stage`, which shows views on screen: `captureMap({ bounds, renderOverlay })` resolves with
   *   `{ imageUri, viewport, attribution }`, or with null without imagery, and `captureCard(card)` with a base64 PNG.
   */
  async function shareExport(request, options = {}) {
    // Required here, so that start-up loads no exporter.
    const { writeAndShareFile } = require("./exportFile");
    await writeAndShareFile({ platform, library, photos }, request, options);
  }

  return { loadContent, shareExport };
}
