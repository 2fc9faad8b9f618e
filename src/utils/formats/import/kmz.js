import { attempt, minBy } from "es-toolkit";
import JSZip from "jszip";
import { AppError } from "../../AppError";
import { createSkippedFeature } from "./features";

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

function createArchiveError(error) {
  return new AppError("invalid_format", `bytes are not a readable zip archive: ${error.message}`, { cause: error });
}

/** Returns the feature that reports a link which leads to no entry. */
export function createSkippedLink(href, name) {
  return createSkippedFeature(name || href, REMOTE_HREF_PATTERN.test(href) ? "remote_link" : "missing_link");
}

/** Counts the bytes as they are inflated, because the size that an archive declares may be false. */
function inflateEntry(entry, { budget, passCheckpoint }) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    const stream = entry.internalStream("uint8array");
    stream.on("data", (chunk) => {
      stream.pause();
      budget.remainingBytes -= chunk.length;
      if (budget.remainingBytes < 0) {
        reject(new AppError("file_too_large", `entry "${entry.name}" inflates past MAX_IMPORT_BYTE_COUNT`));
        return;
      }
      chunks.push(chunk);
      passCheckpoint().then(() => stream.resume(), reject);
    });
    stream.on("error", (error) => reject(createArchiveError(error)));
    stream.on("end", () => resolve(concatenateBytes(chunks)));
    stream.resume();
  });
}

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function listEntries(bytes) {
  const archive = await JSZip.loadAsync(bytes).catch((error) => Promise.reject(createArchiveError(error)));
  const entries = archive.filter((_name, entry) => !entry.dir).map((entry) => [normalizePath(entry.name), entry]);
  return new Map(entries.filter(([path]) => !RESOURCE_FORK_PATTERN.test(path)));
}

/**
 * Resolves with the features of the archive's main document and of the entries that it links to, each read once.
 * `readDocument(bytes, task)` reads one entry. `task.budget.remainingBytes` limits what all of them inflate to.
 */
export async function readKmzFeatures(bytes, task, readDocument) {
  const entries = await listEntries(bytes);
  const kmlPaths = [...entries.keys()].filter((path) => path.endsWith(".kml"));
  const mainPath = minBy(kmlPaths, (path) => path.split("/").length - (/(?:^|\/)doc\.kml$/.test(path) ? 0.5 : 0));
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
    const entryBytes = await inflateEntry(entries.get(path), task);
    return readDocument(entryBytes, { ...task, onProgress, readLink, archiveDepth: task.archiveDepth + 1 });
  }

  const features = await readEntry(mainPath, task.onProgress);
  const unlinkedPaths = kmlPaths.filter((path) => !visitedPaths.has(path));
  return [...features, ...unlinkedPaths.map((path) => createSkippedFeature(entries.get(path).name, "unlinked_file"))];
}
