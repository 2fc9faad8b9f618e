import { randomBytes } from "node:crypto";
import { compressEntry, writeArchive } from "../../../src/services/backup/archiveWriter";
import { readArchive } from "../../../src/services/backup/archiveReader";
import { createCheckpoint } from "../../../src/utils/scheduling";
import { createFakeFileSystem } from "../../fakes/fakeFileSystem";

// Metro resolves jszip to its browser build.
jest.mock("jszip", () => jest.requireActual("jszip/dist/jszip.min.js"));

const CONTENT = new TextEncoder().encode(randomBytes(500_000).toString("hex"));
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

test("compressing, writing and extracting one large entry each let timers run", async () => {
  const fileSystem = createFakeFileSystem();

  const compression = await countTimerTurns(() => compressEntry("data.json", CONTENT, TASK));
  const writing = await countTimerTurns(() =>
    writeArchive(fileSystem, URI, { baseZipBytes: compression.result, files: [] }, TASK),
  );
  const extraction = await countTimerTurns(() =>
    readArchive(fileSystem, URI, ({ entries, extractEntry }) =>
      extractEntry(entries[0], { passCheckpoint: createCheckpoint() }),
    ),
  );

  expect(Buffer.compare(extraction.result, CONTENT)).toBe(0);
  expect(Math.min(compression.turnCount, writing.turnCount, extraction.turnCount)).toBeGreaterThan(10);
});
