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

/**
 * Awaits `consumeChunk(bytes, metadata)` for each chunk of a jszip stream, in order. jszip schedules its steps with
 * setImmediate, which is a microtask on Hermes, so only the pause lets `consumeChunk` yield to the UI.
 */
export function consumeZipStream(stream, consumeChunk) {
  return new Promise((resolve, reject) => {
    let queue = Promise.resolve();
    let pendingCount = 0;
    stream
      .on("data", (bytes, metadata) => {
        // A paused stream still emits the rest of the step that it is in.
        stream.pause();
        pendingCount += 1;
        queue = queue.then(async () => {
          await consumeChunk(bytes, metadata);
          pendingCount -= 1;
          if (pendingCount === 0) {
            stream.resume();
          }
        });
        queue.catch(reject);
      })
      .on("error", reject)
      .on("end", () => queue.then(resolve, reject))
      .resume();
  });
}
