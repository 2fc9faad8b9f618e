import JSZip from "jszip";
import { randomBytes } from "node:crypto";
import { writeArchive } from "../../../src/services/backup/archiveWriter";
import { readArchive } from "../../../src/services/backup/archiveReader";
import { createCheckpoint } from "../../../src/utils/scheduling";
import { consumeZipStream } from "../../../src/utils/zip/zipStreams";
import { createFakeFileSystem } from "../../fakes/fakeFileSystem";

// Metro resolves jszip to its browser build.
jest.mock("jszip", () => jest.requireActual("jszip/dist/jszip.min.js"));

const CONTENT = new TextEncoder().encode(randomBytes(1_000_000).toString("hex"));
const URI = "file:///app/cache/test.zip";
const TASK = { onProgress: () => {} };

/** Runs `work` with setImmediate as a microtask, as on Hermes, and on a clock that makes every checkpoint due. */
async function countTimerTurns(work) {
  let timeMs = 0;
  let turnCount = 0;
  jest.spyOn(globalThis, "setImmediate").mockImplementation((callback) => queueMicrotask(callback));
  jest.spyOn(Date, "now").mockImplementation(() => (timeMs += 100));
  const timer = setInterval(() => (turnCount += 1), 0);
  try {
    return { result: await work(), turnCount };
  } finally {
    clearInterval(timer);
    jest.restoreAllMocks();
  }
}

function extractFirstEntry(fileSystem) {
  return readArchive(fileSystem, URI, ({ entries, extractEntry }) =>
    extractEntry(entries[0], { passCheckpoint: createCheckpoint() }),
  );
}

test("writing and extracting one large entry each let timers run", async () => {
  const fileSystem = createFakeFileSystem();
  const contents = { document: { path: "data.json", bytes: CONTENT }, files: [] };

  const writing = await countTimerTurns(() => writeArchive(fileSystem, URI, contents, TASK));
  const extraction = await countTimerTurns(() => extractFirstEntry(fileSystem));

  expect(Buffer.compare(extraction.result, CONTENT)).toBe(0);
  expect(Math.min(writing.turnCount, extraction.turnCount)).toBeGreaterThan(10);
});

test("extracting a large compressed entry lets timers run", async () => {
  const fileSystem = createFakeFileSystem();
  const zip = new JSZip().file("data.json", CONTENT);
  await fileSystem.writeBytes(URI, await zip.generateAsync({ type: "uint8array", compression: "DEFLATE" }));

  const extraction = await countTimerTurns(() => extractFirstEntry(fileSystem));

  expect(Buffer.compare(extraction.result, CONTENT)).toBe(0);
  expect(extraction.turnCount).toBeGreaterThan(10);
});

test("timers run before jszip emits the first chunk of a large entry", async () => {
  const stream = new JSZip().file("data.json", CONTENT).generateInternalStream({ type: "uint8array" });
  const controller = new AbortController();
  const handleChunk = jest.fn();
  setTimeout(() => controller.abort(), 0);

  const consuming = countTimerTurns(() => consumeZipStream(stream, handleChunk, createCheckpoint(controller.signal)));

  await expect(consuming).rejects.toMatchObject({ code: "cancelled" });
  expect(handleChunk).not.toHaveBeenCalled();
});
