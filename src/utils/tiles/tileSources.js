// A source is `{ kind, url, wmsLayer, name, attribution, maxZoom }`. `name` is null for the high-detail imagery.
import { memoize, pick } from "es-toolkit";
import { v5 as createNameBasedUuid } from "uuid";
import { MAX_ZOOM } from "../geometry/viewport";
import { MIN_REGION_ZOOM } from "./regionTiles";

const hashAddress = memoize((address) => createNameBasedUuid(address, createNameBasedUuid.URL).slice(-12));

/** Identifies the tiles of a source or a layer. It names their directory, so it must not change between releases. */
export function computeSourceId({ url, wmsLayer }) {
  return hashAddress(wmsLayer ? `${url} ${wmsLayer}` : url);
}

/** Returns the source of the build's `config.highDetailSource`, or null when the build has none. */
export function createHighDetailSource({ highDetailSource }) {
  if (!highDetailSource) {
    return null;
  }
  const { urlTemplate, attribution, maxZoom } = highDetailSource;
  return { kind: "xyz", url: urlTemplate, wmsLayer: null, name: null, attribution, maxZoom };
}

/** A layer's deepest zoom is not known in advance: the server answers 404 past it. */
export function createLayerSource(layer) {
  return { ...pick(layer, ["kind", "url", "wmsLayer", "name", "attribution"]), maxZoom: MAX_ZOOM };
}

export function isImagerySource({ name }) {
  return name === null;
}

/** Lists the sources that a region can be downloaded from: the imagery if its terms allow that, then the layers. */
export function listDownloadableSources(config, layers) {
  const { allowsDownloads, maxZoom } = config.highDetailSource ?? {};
  const imagerySources = allowsDownloads && maxZoom >= MIN_REGION_ZOOM ? [createHighDetailSource(config)] : [];
  return [...imagerySources, ...layers.map(createLayerSource).reverse()];
}
