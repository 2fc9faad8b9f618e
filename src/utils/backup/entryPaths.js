// A backup that was unzipped and zipped again may have gained an enclosing directory, backslashes, directory entries
// and the file manager's own files.

import { minBy } from "es-toolkit";
import { AppError } from "../AppError";
import { PHOTO_DIRECTORY_PATH } from "../schemas/librarySchemas";
import { DATA_FILE_NAME } from "./backupFormat";

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|\.directory|Thumbs\.db|desktop\.ini)$/i;
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

const normalizePath = (name) => name.replaceAll("\\", "/").replace(/^(\.\/)+/, "");
const isContentPath = (path) => path !== "" && !path.endsWith("/") && !SYSTEM_FILE_PATTERN.test(path);

/** Returns the outermost data.json among the zip's `entries`. */
export function findDataEntry(entries) {
  const candidates = entries.filter(({ name }) => {
    const path = normalizePath(name);
    return isContentPath(path) && path.split("/").at(-1) === DATA_FILE_NAME;
  });
  if (candidates.length === 0) {
    throw new AppError("backup_foreign", `none of the ${entries.length} entries is ${DATA_FILE_NAME}`);
  }
  return minBy(candidates, ({ name }) => name.length);
}

/** Returns a Map from each path under photos/ to its entry, and throws when the zip holds a file anywhere else. */
export function indexPhotoEntries(entries, dataEntry) {
  const rootPath = normalizePath(dataEntry.name).slice(0, -DATA_FILE_NAME.length);
  const photoEntries = new Map();
  for (const entry of entries) {
    const path = normalizePath(entry.name);
    const isPhoto = entry !== dataEntry && isContentPath(path);
    if (ESCAPING_PATH_PATTERN.test(path) || (isPhoto && !path.startsWith(rootPath + PHOTO_DIRECTORY_PATH))) {
      throw new AppError("backup_unexpected_path", `entry ${entry.name} is outside ${PHOTO_DIRECTORY_PATH}`);
    }
    if (isPhoto) {
      photoEntries.set(path.slice(rootPath.length), entry);
    }
  }
  return photoEntries;
}
