import { countLibraryContents } from "../../db/backupQueries";
import { listFolderRecords } from "../../db/folderRepository";
import { listMapLayers } from "../../db/mapLayerRepository";
import { listMeasurementRecords } from "../../db/measurementRepository";
import { listRegionRecords } from "../../db/offlineRegionRepository";
import { listPhotoRecords } from "../../db/photoRepository";
import { listProjectRecords } from "../../db/projectRepository";
import { listSplitRecords } from "../../db/splitRepository";
import { AppError } from "../../utils/AppError";
import { DATA_FILE_NAME, MAX_ENTRY_BYTES } from "../../utils/backup/backupFormat";
import { createCheckpoint } from "../../utils/scheduling";
import { concatenateBytes } from "../../utils/zip/zipStreams";

const MEASUREMENT_PAGE_SIZE = 50;
// A split can hold 2,000 cells.
const SPLIT_PAGE_SIZE = 4;

/**
 * Resolves with the `bytes` of data.json, one record a line after the fields of `header`, and with the photo records.
 * `transaction` keeps the pages consistent with each other.
 */
export async function serializeLibrary(transaction, header, { signal, onProgress }) {
  const passCheckpoint = createCheckpoint(signal);
  const encoder = new TextEncoder();
  const chunks = [];
  let byteCount = 0;

  function appendText(text) {
    chunks.push(encoder.encode(text));
    byteCount += chunks.at(-1).length;
    if (byteCount > MAX_ENTRY_BYTES) {
      throw new AppError("backup_too_large", `${DATA_FILE_NAME} must be at most ${MAX_ENTRY_BYTES} bytes`);
    }
  }

  /** `listNextPage(lastRecord, recordCount)` resolves with the records after `lastRecord`. */
  async function appendList(name, listNextPage) {
    appendText(`,\n"${name}":[`);
    let recordCount = 0;
    for (let page = await listNextPage(); page.length > 0; page = await listNextPage(page.at(-1), recordCount)) {
      for (const record of page) {
        appendText(`${recordCount++ > 0 ? "," : ""}\n${JSON.stringify(record)}`);
        await passCheckpoint();
      }
    }
    appendText("]");
  }

  const appendRecords = (name, records) => appendList(name, (lastRecord) => (lastRecord ? [] : records));

  const { measurementCount } = await countLibraryContents(transaction);
  const photos = await listPhotoRecords(transaction);
  appendText(JSON.stringify(header).slice(0, -1));
  await appendRecords("projects", await listProjectRecords(transaction));
  await appendRecords("folders", await listFolderRecords(transaction));
  await appendList("measurements", (lastRecord, recordCount = 0) => {
    onProgress(recordCount / Math.max(1, measurementCount));
    return listMeasurementRecords(
      transaction,
      { afterId: lastRecord?.id, limit: MEASUREMENT_PAGE_SIZE },
      passCheckpoint,
    );
  });
  await appendRecords("photos", photos);
  await appendList("splits", (lastRecord) =>
    listSplitRecords(transaction, { afterMeasurementId: lastRecord?.measurementId, limit: SPLIT_PAGE_SIZE }),
  );
  await appendRecords("mapLayers", await listMapLayers(transaction));
  await appendRecords("offlineRegions", await listRegionRecords(transaction));
  appendText("}\n");
  return { bytes: concatenateBytes(chunks), photos };
}
