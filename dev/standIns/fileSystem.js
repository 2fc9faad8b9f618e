import { uniq } from "es-toolkit";
import { simulation, throwIfDiskFull } from "../simulation";

// public/previewFileWorker.js serves this cache under this path.
const CACHE_NAME = "preview-files";
const ROOT_URI = `${location.origin}/preview-files/`;

const addTrailingSlash = (uri) => (uri.endsWith("/") ? uri : `${uri}/`);

async function startFileWorker() {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/previewFileWorker.js");
  const { active } = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener("controllerchange", resolve, { once: true });
      active.postMessage("claim");
    });
  }
}

/** Keeps files in the browser's Cache API, where they survive a reload. A directory exists while it holds a file. */
export async function createPreviewFileSystem() {
  const [cache] = await Promise.all([caches.open(CACHE_NAME), startFileWorker()]);
  // Listing the cache reads every entry, which is too slow to repeat once it holds tiles.
  const fileUris = new Set((await cache.keys()).map(({ url }) => url));
  const listFileUris = (uri) => [...fileUris].filter((fileUri) => fileUri.startsWith(addTrailingSlash(uri)));

  async function readBlob(uri) {
    const response = await cache.match(uri);
    if (!response) {
      throw new Error(`no file exists at ${uri}`);
    }
    return response.blob();
  }

  async function storeBlob(uri, blob) {
    await cache.put(uri, new Response(blob, { headers: { "Cache-Control": "no-store" } }));
    fileUris.add(uri);
  }

  async function writeBlob(uri, blob) {
    throwIfDiskFull();
    await storeBlob(uri, blob);
  }

  function deleteFile(uri) {
    fileUris.delete(uri);
    return cache.delete(uri);
  }

  const convertToBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

  return {
    documentDirectoryUri: `${ROOT_URI}documents/`,
    cacheDirectoryUri: `${ROOT_URI}cache/`,
    readBytes: async (uri) => convertToBytes(await readBlob(uri)),
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes])),
    copyFile: async (sourceUri, destinationUri) => writeBlob(destinationUri, await readBlob(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await storeBlob(destinationUri, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    async deleteEntry(uri) {
      await Promise.all((fileUris.has(uri) ? [uri] : listFileUris(uri)).map(deleteFile));
    },
    getFileSize: async (uri) => (fileUris.has(uri) ? (await readBlob(uri)).size : null),
    async listDirectory(uri) {
      const relativePaths = listFileUris(uri).map((fileUri) => fileUri.slice(addTrailingSlash(uri).length));
      return uniq(relativePaths.map((path) => decodeURIComponent(path.split("/")[0])));
    },
    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        size: blob.size,
        readBytes: (offset, length) => convertToBytes(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const parts = [];
      return {
        async writeBytes(bytes) {
          throwIfDiskFull();
          parts.push(new Blob([bytes]));
        },
        close: () => writeBlob(uri, new Blob(parts)),
      };
    },
    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return simulation.getState().isDiskFull ? 0 : quota - usage;
    },
  };
}
