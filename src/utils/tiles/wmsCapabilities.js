import { uniqBy } from "es-toolkit";
import { AppError } from "../AppError";
import { decodeText } from "../formats/decodeText";
import { listChildElements, parseXml, readChildText } from "../formats/parseXml";

const BOUND_ELEMENT_NAMES = ["westBoundLongitude", "southBoundLatitude", "eastBoundLongitude", "northBoundLatitude"];
const BOUND_ATTRIBUTE_NAMES = ["minx", "miny", "maxx", "maxy"];

/** WMS 1.3.0 writes the extent as elements, and 1.1.1 as attributes. */
function readBounds(layerElement) {
  const [elementBox] = listChildElements(layerElement, "EX_GeographicBoundingBox");
  const [attributeBox] = listChildElements(layerElement, "LatLonBoundingBox");
  const texts = elementBox
    ? BOUND_ELEMENT_NAMES.map((name) => readChildText(elementBox, name))
    : BOUND_ATTRIBUTE_NAMES.map((name) => attributeBox?.getAttribute(name));
  const [west, south, east, north] = texts.map(parseFloat);
  const isValid = south <= north && Number.isFinite(west + east);
  return isValid ? { south, west, north, east: east < west ? east + 360 : east } : null;
}

/** A layer without a name only groups others. A layer inherits the extent of its parent. */
function collectLayers(parentElement, parentBounds) {
  return listChildElements(parentElement, "Layer").flatMap((element) => {
    const name = readChildText(element, "Name");
    const bounds = readBounds(element) ?? parentBounds;
    const ownLayers = name ? [{ name, title: readChildText(element, "Title") || name, bounds }] : [];
    return [...ownLayers, ...collectLayers(element, bounds)];
  });
}

/** Returns `{ name, title, bounds }` of each layer of a GetCapabilities response. `bounds` is null when it gives none. */
export function parseWmsCapabilities(bytes) {
  let layers;
  try {
    const [capability] = listChildElements(parseXml(decodeText(bytes)), "Capability");
    layers = uniqBy(collectLayers(capability, null), ({ name }) => name);
  } catch (error) {
    throw new AppError("wms_no_layers", `capabilities are not readable: ${error.message}`, { cause: error });
  }
  if (layers.length === 0) {
    throw new AppError("wms_no_layers", "capabilities name no layer");
  }
  return layers;
}
