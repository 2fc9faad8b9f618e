const MAX_RUN_DURATION_MS = 10;

/** Metro evaluates a module at its first `require`, so jszip stays out of start-up. */
export function loadJsZip() {
  return require("jszip");
}

export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Lets a paused stream run for at least one step, until `shouldPause()` after a step or MAX_RUN_DURATION_MS. */
function runStream(stream, shouldPause) {
  const endTimeMs = Date.now() + MAX_RUN_DURATION_MS;
  return new Promise((resolve) => {
    function handleStep() {
      if (shouldPause() || Date.now() >= endTimeMs) {
        stream.pause();
        resolve();
      } else {
        setImmediate(handleStep);
      }
    }
    stream.resume();
    // jszip takes one immediate to resume, and one for each step.
    setImmediate(() => setImmediate(handleStep));
  });
}

/**
 * Awaits `consumeChunk(bytes, metadata)` for each chunk of a jszip stream, in order. jszip schedules its steps with
 * setImmediate, which is a microtask on Hermes, and may take many before it emits a chunk. So the stream is paused by
 * time too, for `passCheckpoint` to yield to the UI.
 */
export async function consumeZipStream(stream, consumeChunk, passCheckpoint) {
  const chunks = [];
  let hasEnded = false;
  let streamError = null;
  stream
    .on("data", (bytes, metadata) => chunks.push({ bytes, metadata }))
    .on("error", (error) => (streamError = error))
    .on("end", () => (hasEnded = true));

  do {
    await runStream(stream, () => chunks.length > 0 || hasEnded || streamError);
    while (chunks.length > 0) {
      const { bytes, metadata } = chunks.shift();
      await consumeChunk(bytes, metadata);
      await passCheckpoint();
    }
    if (streamError) {
      throw streamError;
    }
    await passCheckpoint();
  } while (!hasEnded || chunks.length > 0);
}
