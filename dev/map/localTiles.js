import { once } from "es-toolkit";
import { paintFarmlandTile } from "./paintFarmlandTile";

const TILE_PIXEL_SIZE = 512;

/** Resolves with the `{ minZoom, maxZoom }` of PREVIEW_TILE_DIRECTORY, or with null when it is not set. */
export const fetchDirectoryZoomRange = once(async () => (await fetch("/tiles/zoom-range")).json());

export function createFarmlandCanvas(tile, mapType) {
  const canvas = Object.assign(document.createElement("canvas"), { width: TILE_PIXEL_SIZE, height: TILE_PIXEL_SIZE });
  // A software canvas: without a GPU, as in CI, the accelerated one is many times slower.
  canvas.getContext("2d", { willReadFrequently: true });
  paintFarmlandTile(canvas, tile, mapType);
  return canvas;
}

/** Answers a request to the preview's high-detail source with a local tile. */
export async function respondWithLocalTile({ z, x, y }) {
  if (await fetchDirectoryZoomRange()) {
    return fetch(`/tiles/${z}/${x}/${y}.jpg`);
  }
  const canvas = createFarmlandCanvas({ z, x, y }, "satellite");
  return new Response(await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", 0.7)));
}
