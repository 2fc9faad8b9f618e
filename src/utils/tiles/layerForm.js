import { findInputError } from "../schemas/parseInput";
import { attributionSchema, layerNameSchema, MAX_LAYER_NAME_LENGTH, wmsLayerSchema } from "../schemas/tileSchemas";
import { detectLayerKind, normalizeLayerUrl, readHostName, validateLayerUrl } from "./layerUrl";
import { readWmsParameter } from "./wmsUrl";

/** Returns the texts of the editor's fields for `layer`, or empty ones without it. */
export function createLayerForm({ kind = "xyz", url = "", wmsLayer, name = "", attribution = "" } = {}) {
  return { kind, url, wmsLayer: wmsLayer ?? "", name, attribution };
}

/** A pasted address also sets the kind and the WMS layer, where it shows them. */
export function applyUrlToForm(form, url) {
  const pastedLayer = readWmsParameter(url, "layers");
  const hasNewLayer = pastedLayer && pastedLayer !== readWmsParameter(form.url, "layers");
  const detectedKind = detectLayerKind(url);
  const hasNewKind = detectedKind && detectedKind !== detectLayerKind(form.url);
  return {
    ...form,
    url,
    kind: hasNewKind ? detectedKind : form.kind,
    wmsLayer: hasNewLayer ? pastedLayer : form.wmsLayer,
  };
}

/** Returns the `fields` to save, and `errors` with an AppError or null for each. An empty name becomes the server's. */
export function readLayerForm(form) {
  const url = normalizeLayerUrl(form.url);
  const wmsLayer = form.kind === "wms" ? form.wmsLayer.trim() : null;
  const name = form.name.trim() || (wmsLayer || readHostName(url)).slice(0, MAX_LAYER_NAME_LENGTH);
  const fields = { ...form, url, wmsLayer, name };
  const errors = {
    url: validateLayerUrl(fields),
    wmsLayer: wmsLayer === null ? null : findInputError(wmsLayerSchema, wmsLayer),
    name: name ? findInputError(layerNameSchema, name) : null,
    attribution: findInputError(attributionSchema, form.attribution),
  };
  return { fields, errors };
}
