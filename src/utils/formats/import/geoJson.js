import { AppError } from "../../AppError";
import { mapInSeries } from "../../mapInSeries";
import { mapSlices } from "../../mapSlices";
import { convertHtmlToText } from "./convertHtmlToText";
import { assertSupportedCrs } from "./crs";
import { createLine, createPolygon, createSkippedGeometry, findProperty, parseDegrees } from "./features";

const MAX_COLLECTION_DEPTH = 32;
const GEOMETRY_TYPES = [
  "Point",
  "MultiPoint",
  "LineString",
  "MultiLineString",
  "Polygon",
  "MultiPolygon",
  "GeometryCollection",
];
const INVALID_POINT = { lat: NaN, lng: NaN };

/** A value of the wrong type becomes one item, which ends as an invalid point further down. */
const listItems = (value) => (Array.isArray(value) ? value : [value]);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError("invalid_format", `text is not JSON: ${error.message}`, { cause: error });
  }
}

function readPosition(position) {
  return Array.isArray(position) ? { lat: parseDegrees(position[1]), lng: parseDegrees(position[0]) } : INVALID_POINT;
}

async function readPositions(positions, passCheckpoint) {
  const points = [];
  await mapSlices(listItems(positions), passCheckpoint, (slice) => points.push(...slice.map(readPosition)));
  return points;
}

/** Resolves with the geometries of `geometry`, with collections and multi-part types flattened. */
async function readGeometries(geometry, passCheckpoint, depth = 0) {
  assertSupportedCrs(geometry?.crs);
  if (depth > MAX_COLLECTION_DEPTH) {
    throw new AppError("invalid_format", `GeometryCollection depth exceeds ${MAX_COLLECTION_DEPTH}`);
  }
  const readPath = (positions) => readPositions(positions, passCheckpoint);
  const readLine = async (positions) => createLine(await readPath(positions));
  const readPolygon = async (rings) => createPolygon(await mapInSeries(listItems(rings), readPath));
  const readMember = (member) => readGeometries(member, passCheckpoint, depth + 1);

  switch (geometry?.type) {
    case "Polygon":
      return [await readPolygon(geometry.coordinates)];
    case "MultiPolygon":
      return mapInSeries(listItems(geometry.coordinates), readPolygon);
    case "LineString":
      return [await readLine(geometry.coordinates)];
    case "MultiLineString":
      return mapInSeries(listItems(geometry.coordinates), readLine);
    case "GeometryCollection":
      return (await mapInSeries(listItems(geometry.geometries), readMember)).flat();
    case "Point":
    case "MultiPoint":
      return [createSkippedGeometry("point")];
    default:
      return [];
  }
}

async function readFeature(feature, passCheckpoint) {
  assertSupportedCrs(feature?.crs);
  const properties = feature?.properties ?? {};
  const entries = Object.entries(properties);
  // togeojson, and so geojson.io, writes a KML description as { "@type": "html", value }.
  const html = properties.description?.value;
  return {
    name: findProperty(entries, "name"),
    description: typeof html === "string" ? convertHtmlToText(html) : findProperty(entries, "description"),
    geometries: await readGeometries(
      GEOMETRY_TYPES.includes(feature?.type) ? feature : feature?.geometry,
      passCheckpoint,
    ),
  };
}

function listFeatures(root) {
  if (root.type === "FeatureCollection" && Array.isArray(root.features)) {
    return root.features;
  }
  const items = listItems(root);
  if (items.length > 0 && items.every((item) => item?.type === "Feature" || GEOMETRY_TYPES.includes(item?.type))) {
    return items;
  }
  throw new AppError("invalid_format", "JSON root is not a FeatureCollection, a Feature or a geometry");
}

/** `text` starts with "{" or "[". Besides RFC 7946 it may hold a `crs` member, or a bare array of features. */
export async function readGeoJsonFeatures(text, { passCheckpoint, onProgress }) {
  const root = parseJson(text);
  const features = listFeatures(root);
  assertSupportedCrs(root.crs);
  return mapInSeries(features, async (feature, index) => {
    onProgress(index / features.length);
    await passCheckpoint();
    return readFeature(feature, passCheckpoint);
  });
}
