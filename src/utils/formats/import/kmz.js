import { attempt, sortBy, sumBy } from "es-toolkit";
import { AppError } from "../../AppError";
import { extractZipEntry } from "../../zip/extractZipEntry";
import { readZipDirectory } from "../../zip/zipDirectory";
import { createSkippedFeature } from "./features";
import { assertImportSize } from "./limits";

const MAX_ARCHIVE_DEPTH = 3;
const REMOTE_HREF_PATTERN = /^(?:(?:https?|ftp):)?\/\//i;
// macOS adds a resource fork for each file that it compresses.
const RESOURCE_FORK_PATTERN = /(?:^|\/)(?:__macosx\/|\._)/;

/** Returns the form in which entry names and links are compared: lower case, NFC, with "/" and without "." or "..". */
function normalizePath(path) {
  const segments = [];
  for (const segment of path.normalize("NFC").toLowerCase().split(/[/\\]/)) {
    if (segment === "..") {
      segments.pop();
    } else if (segment !== "." && segment !== "") {
      segments.push(segment);
    }
  }
  return segments.join("/");
}

/** A link is relative to its document, but some programs write it relative to the archive or without URL encoding. */
function listLinkTargets(documentPath, href) {
  const [, decodedHref] = attempt(() => decodeURIComponent(href));
  const paths = [decodedHref ?? href, href];
  return [...paths.map((path) => `${documentPath}/../${path}`), ...paths].map(normalizePath);
}

function throwArchiveError(cause) {
  throw cause instanceof AppError
    ? cause
    : new AppError("invalid_format", `cannot read the zip: ${cause.message}`, { cause });
}

/** Returns the feature that reports a link which leads to no entry. */
export function createSkippedLink(href, name) {
  return createSkippedFeature(name || href, REMOTE_HREF_PATTERN.test(href) ? "remote_link" : "missing_link");
}

/** Checks the sizes that the archive declares. An entry that outgrows its own is refused while it inflates. */
async function listEntries(reader, unpackedTotal) {
  const entries = await readZipDirectory(reader).catch(throwArchiveError);
  if (entries.some(({ offset, length }) => offset + length > reader.size)) {
    throw new AppError("invalid_format", `an entry ends past the archive's ${reader.size} bytes`);
  }
  unpackedTotal.byteCount += sumBy(entries, ({ size }) => size);
  assertImportSize(unpackedTotal.byteCount);
  const pathEntries = entries
    .filter(({ name }) => !name.endsWith("/"))
    .map((entry) => [normalizePath(entry.name), entry]);
  return new Map(pathEntries.filter(([path]) => !RESOURCE_FORK_PATTERN.test(path)));
}

/** Returns the KML entry nearest to the root: doc.kml if it is one of those, and otherwise the first. */
function findMainPath(kmlPaths) {
  return sortBy(kmlPaths, [(path) => path.split("/").length, (path) => !`/${path}`.endsWith("/doc.kml")])[0];
}

/**
 * Resolves with the features of the archive's main document and of the entries that it links to, each read once.
 * `readDocument(bytes, task)` reads one entry. `task.unpackedTotal` adds up the sizes of nested archives.
 */
export async function readKmzFeatures(bytes, task, readDocument) {
  const reader = { size: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) };
  const entries = await listEntries(reader, task.unpackedTotal);
  const kmlPaths = [...entries.keys()].filter((path) => path.endsWith(".kml"));
  const mainPath = findMainPath(kmlPaths);
  if (mainPath === undefined || task.archiveDepth >= MAX_ARCHIVE_DEPTH) {
    throw new AppError("invalid_format", `archive at archiveDepth ${task.archiveDepth} has no readable .kml entry`);
  }
  const visitedPaths = new Set();

  async function readEntry(path, onProgress) {
    visitedPaths.add(path);
    async function readLink(href, name, onLinkProgress) {
      const targetPath =
        !REMOTE_HREF_PATTERN.test(href) && listLinkTargets(path, href).find((target) => entries.has(target));
      if (!targetPath) {
        return [createSkippedLink(href, name)];
      }
      return visitedPaths.has(targetPath) ? [] : readEntry(targetPath, onLinkProgress);
    }
    const entryBytes = await extractZipEntry(reader, entries.get(path), { passCheckpoint: task.passCheckpoint }).catch(
      throwArchiveError,
    );
    return readDocument(entryBytes, { ...task, onProgress, readLink, archiveDepth: task.archiveDepth + 1 });
  }

  const features = await readEntry(mainPath, task.onProgress);
  const unlinkedPaths = kmlPaths.filter((path) => !visitedPaths.has(path));
  return [...features, ...unlinkedPaths.map((path) => createSkippedFeature(entries.get(path).name, "unlinked_file"))];
}
