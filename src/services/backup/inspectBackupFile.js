import { countBackupContents, parseDataFile, validateBackupData } from "../../utils/backup/backupFormat";
import { findDataEntry, indexPhotoEntries } from "../../utils/backup/entryPaths";
import { decodeBytesInSteps } from "../../utils/decodeBytesInSteps";
import { scaleProgress } from "../../utils/scaleProgress";
import { createCheckpoint } from "../../utils/scheduling";
import { readArchive } from "./archiveReader";

/**
 * Checks every entry and record of the backup at `uri`, and writes nothing. Resolves with what a restore needs, and with
 * the `counts` and `missingPhotoCount` to show.
 */
export function inspectBackupFile(fileSystem, uri, { signal, onProgress }) {
  const passCheckpoint = createCheckpoint(signal);

  return readArchive(fileSystem, uri, async ({ entries, extractEntry }) => {
    const dataEntry = findDataEntry(entries);
    // The version comes before the paths, because a later format may have other entries.
    const document = await extractEntry(dataEntry, { passCheckpoint, onProgress: scaleProgress(onProgress, 0, 0.2) })
      .then((bytes) => decodeBytesInSteps(bytes, "utf-8", passCheckpoint))
      .then(parseDataFile);
    const photoEntries = indexPhotoEntries(entries, dataEntry);
    const data = await validateBackupData(document, passCheckpoint);

    const presentPhotos = data.photos.filter(({ localUri }) => photoEntries.has(localUri));
    const reportPhotoProgress = scaleProgress(onProgress, 0.3, 1);
    for (const [index, { localUri }] of presentPhotos.entries()) {
      await extractEntry(photoEntries.get(localUri), { passCheckpoint });
      reportPhotoProgress((index + 1) / presentPhotos.length);
    }

    return {
      uri,
      data,
      dataBytes: dataEntry.size,
      photoEntries,
      counts: countBackupContents({ ...data, photos: presentPhotos }),
      missingPhotoCount: data.photos.length - presentPhotos.length,
    };
  });
}
