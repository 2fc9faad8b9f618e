import { AppError } from "../../utils/AppError";
import { MAX_ENTRY_BYTES } from "../../utils/backup/backupFormat";
import { extractZipEntry } from "../../utils/zip/extractZipEntry";
import { readZipDirectory } from "../../utils/zip/zipDirectory";

function throwAsAppError(cause) {
  throw cause instanceof AppError
    ? cause
    : new AppError("backup_damaged", `cannot read the zip: ${cause.message}`, { cause });
}

async function listEntries(reader) {
  if (new TextDecoder().decode(await reader.readBytes(0, 2)) !== "PK") {
    throw new AppError("backup_foreign", "the file does not start with a zip signature");
  }
  return readZipDirectory(reader).catch(throwAsAppError);
}

async function extractEntry(reader, entry, options) {
  if (Math.max(entry.size, entry.length) > MAX_ENTRY_BYTES) {
    throw new AppError("backup_too_large", `${entry.name} must be at most ${MAX_ENTRY_BYTES} bytes`);
  }
  return extractZipEntry(reader, entry, options).catch(throwAsAppError);
}

/**
 * Opens the zip at `uri` for the duration of `readEntries({ entries, extractEntry })`. `extractEntry(entry, options)`
 * takes the options of `extractZipEntry`.
 */
export async function readArchive(fileSystem, uri, readEntries) {
  const reader = await fileSystem.openReader(uri);
  try {
    const entries = await listEntries(reader);
    return await readEntries({ entries, extractEntry: (entry, options) => extractEntry(reader, entry, options) });
  } finally {
    await reader.close();
  }
}
