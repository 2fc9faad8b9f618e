import { clamp, range } from "es-toolkit";
import { v4 as createUuid } from "uuid";
import { deleteMapLayer, listMapLayers, upsertMapLayer } from "../../db/mapLayerRepository";
import { AppError } from "../../utils/AppError";
import { parseInput } from "../../utils/schemas/parseInput";
import { mapLayerSchema } from "../../utils/schemas/tileSchemas";
import { findTile, formatTilePath } from "../../utils/tiles/tileGrid";
import { computeSourceId } from "../../utils/tiles/tileSources";
import { buildCapabilitiesUrl } from "../../utils/tiles/wmsUrl";

const MAX_CAPABILITIES_BYTES = 10e6;
const MAX_PREVIEW_ZOOM = 17;
const PREVIEW_ZOOM_STEP = 2;

function writeLayer(transaction, layer) {
  return upsertMapLayer(transaction, parseInput(mapLayerSchema, { ...layer, updatedAt: new Date().toISOString() }));
}

export function createMapLayerService({ database, tiles }) {
  return {
    listLayers: () => listMapLayers(database),

    /** Changes the given fields of the layer `id`. Without an `id`, it adds an enabled layer on top of the others. */
    saveLayer: (changes) =>
      database.runTransaction(async (transaction) => {
        const layers = await listMapLayers(transaction);
        const storedLayer = layers.find(({ id }) => id === changes.id);
        const baseLayer = storedLayer ?? { id: createUuid(), enabled: true, order: (layers.at(-1)?.order ?? -1) + 1 };
        await writeLayer(transaction, { ...baseLayer, ...changes, id: baseLayer.id });
      }),

    /** A positive `offset` moves the layer up the stack. Every layer is numbered again, since a merge can leave ties. */
    moveLayer: (layerId, offset) =>
      database.runTransaction(async (transaction) => {
        const layers = await listMapLayers(transaction);
        const index = layers.findIndex(({ id }) => id === layerId);
        const newIndex = clamp(index + offset, 0, layers.length - 1);
        layers.splice(newIndex, 0, ...layers.splice(index, 1));
        for (const [order, layer] of layers.entries()) {
          if (layer.order !== order) {
            await writeLayer(transaction, { ...layer, order });
          }
        }
      }),

    /** Regions downloaded from the layer stay, and its cached tiles are evicted in their turn. */
    deleteLayer: (id) => database.runTransaction((transaction) => deleteMapLayer(transaction, id)),

    /** Resolves with `{ name, title, bounds }` of each layer that the WMS at `url` offers. */
    async listWmsLayers(url, signal) {
      const options = { signal, maxBytes: MAX_CAPABILITIES_BYTES };
      const bytes = await tiles.client.fetchDocument(buildCapabilitiesUrl(url), options);
      // Required here, so that start-up does not load the XML parser.
      return require("../../utils/tiles/wmsCapabilities").parseWmsCapabilities(bytes);
    },

    /** Fetches the tile at the camera's center, or a coarser one if the layer lacks it, and resolves with its file URI. */
    async fetchPreviewTile(layer, { center, zoom }, signal) {
      for (const z of range(Math.min(Math.floor(zoom), MAX_PREVIEW_ZOOM), -1, -PREVIEW_ZOOM_STEP)) {
        const tile = findTile(center, z);
        const bytes = await tiles.client.fetchTile(layer, tile, signal);
        if (bytes) {
          const path = formatTilePath(computeSourceId(layer), tile);
          await tiles.storage.saveTile(path, bytes);
          return tiles.storage.getUri(path);
        }
      }
      throw new AppError("tile_not_found", `layer has no tile at the map's center up to zoom ${zoom}`);
    },
  };
}
