import { AppError } from "../../utils/AppError";
import { throwIfCancelled } from "../../utils/scheduling";
import { buildTileUrl } from "../../utils/tiles/layerUrl";
import { detectImageFormat } from "../../utils/tiles/tileImage";
import { computeSourceId } from "../../utils/tiles/tileSources";

export const MAX_CONCURRENT_REQUESTS = 4;

const MAX_TILE_BYTES = 5e6;
const ABSENT_TILE_STATUSES = [204, 404, 410];

/** Reads a Retry-After header, which holds seconds or an HTTP date. Returns 0 when it is missing or malformed. */
export function parseRetryAfterMs(header, nowMs) {
  const delayMs = /^\s*\d+\s*$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return delayMs > 0 ? delayMs : 0;
}

function chooseErrorCode(status) {
  if (status === 429 || status === 503) {
    return "tile_server_busy";
  }
  if (status >= 500 || status === 408) {
    return "tile_server_error";
  }
  return status === 401 || status === 403 ? "tile_access_denied" : "tile_request_rejected";
}

/** No error message here includes the address, which may hold an API key. */
export function createTileClient({ network, config, device }, timeoutMs) {
  const headers = { "User-Agent": `Hektami/${config.appVersion} (${device.operatingSystem}; land measuring app)` };
  const retryTimeMsBySourceId = new Map();

  async function readResponse(url, signal, maxBytes) {
    const response = await network.fetch(url, { headers, signal, credentials: "omit" });
    const isTooLarge = Number(response.headers.get("content-length")) > maxBytes;
    const bytes = isTooLarge ? null : new Uint8Array(await response.arrayBuffer());
    if (isTooLarge || bytes.length > maxBytes) {
      throw new AppError("tile_response_too_large", `response exceeds maxBytes ${maxBytes}`);
    }
    return { status: response.status, retryAfter: response.headers.get("retry-after"), bytes };
  }

  /** The timeout covers the body too. It rejects by itself, in case an aborted read never settles. */
  async function sendRequest(url, { signal, maxBytes }) {
    throwIfCancelled(signal);
    const controller = new AbortController();
    let interrupt;
    const interruption = new Promise((_resolve, reject) => {
      interrupt = () => reject(new Error(`no response within timeoutMs ${timeoutMs}`));
    });
    const timer = setTimeout(interrupt, timeoutMs);
    signal?.addEventListener("abort", interrupt);
    try {
      return await Promise.race([readResponse(url, controller.signal, maxBytes), interruption]);
    } catch (error) {
      controller.abort();
      throwIfCancelled(signal);
      throw error instanceof AppError ? error : new AppError("tile_unreachable", "request failed", { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", interrupt);
    }
  }

  function throwIfFailed({ status }, details) {
    if (status !== 200) {
      throw new AppError(chooseErrorCode(status), `server answered with status ${status}`, { details });
    }
  }

  return {
    async fetchDocument(url, options) {
      const response = await sendRequest(url, options);
      throwIfFailed(response);
      return response.bytes;
    },

    /**
     * Resolves with a complete image, or with null when the source has no such tile. After a Retry-After, every request
     * to that source rejects unsent until the time is over. `details.retryAfterMs` of an error is the time left.
     */
    async fetchTile(source, tile, signal) {
      const sourceId = computeSourceId(source);
      const remainingMs = (retryTimeMsBySourceId.get(sourceId) ?? 0) - Date.now();
      if (remainingMs > 0) {
        const details = { retryAfterMs: remainingMs };
        throw new AppError("tile_server_busy", `Retry-After has ${remainingMs} ms left`, { details });
      }
      const response = await sendRequest(buildTileUrl(source, tile), { signal, maxBytes: MAX_TILE_BYTES });
      if (ABSENT_TILE_STATUSES.includes(response.status)) {
        return null;
      }
      const retryAfterMs = response.status >= 400 ? parseRetryAfterMs(response.retryAfter, Date.now()) : 0;
      if (retryAfterMs > 0) {
        retryTimeMsBySourceId.set(sourceId, Date.now() + retryAfterMs);
      }
      throwIfFailed(response, { retryAfterMs });
      // A WMS reports its errors as XML with status 200.
      if (!detectImageFormat(response.bytes)) {
        throw new AppError("tile_not_image", `response of ${response.bytes.length} bytes is not a complete image`);
      }
      return response.bytes;
    },
  };
}
