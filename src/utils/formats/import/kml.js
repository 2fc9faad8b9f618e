import { noop } from "es-toolkit";
import { scaleProgress } from "../../scaleProgress";
import { listChildElements } from "../parseXml";
import { convertHtmlToText } from "./convertHtmlToText";
import {
  createLine,
  createPolygon,
  createSkippedFeature,
  createSkippedGeometry,
  findProperty,
  parseDegrees,
} from "./features";
import { findValue, listNodes } from "./readXmlTree";
import { createAttributeRule, createContentRule, GROUP, TEXT, WRAPPER } from "./splitXml";

const COORDINATE_CHUNK_LENGTH = 64 * 1024;
// Whitespace ends a tuple unless a comma is next to it.
const TUPLE_END_PATTERN = /\d\s+(?=[^\s,])/g;
const USED_PROPERTY_PATTERN = /\sname\s*=\s*["'](?:name|description)["']/i;
const GEOMETRY_NAMES = new Set(["Polygon", "coordinates", "LineString", "Track", "Point", "Model"]);

const PROPERTY = createContentRule(readProperty, USED_PROPERTY_PATTERN);
const MARKER = createAttributeRule(noop);

export const KML_RULES = {
  kml: GROUP,
  Document: WRAPPER,
  Folder: WRAPPER,
  NetworkLink: GROUP,
  Link: WRAPPER,
  Url: WRAPPER,
  href: TEXT,
  GroundOverlay: MARKER,
  Placemark: GROUP,
  name: TEXT,
  description: createContentRule(readMarkup),
  ExtendedData: WRAPPER,
  SchemaData: WRAPPER,
  Data: PROPERTY,
  SimpleData: PROPERTY,
  MultiGeometry: WRAPPER,
  MultiPolygon: WRAPPER,
  MultiLineString: WRAPPER,
  MultiTrack: WRAPPER,
  Point: MARKER,
  Model: MARKER,
  Polygon: GROUP,
  outerBoundaryIs: WRAPPER,
  innerBoundaryIs: GROUP,
  LinearRing: WRAPPER,
  LineString: GROUP,
  coordinates: TEXT,
  Track: GROUP,
  coord: createContentRule(readTrackPoint),
};

/** A description holds HTML as text, as CDATA or as elements. */
function readMarkup(element) {
  const readNode = (node) =>
    node.nodeType === node.CDATA_SECTION_NODE || node.nodeType === node.TEXT_NODE ? node.data : node.toString();
  return Array.from(element.childNodes, readNode).join("").trim();
}

function readProperty(element) {
  const valueElement = element.localName === "Data" ? listChildElements(element, "value")[0] : element;
  return [element.getAttribute("name") ?? "", valueElement?.textContent];
}

function readTrackPoint(element) {
  const text = element.textContent.trim();
  const values = text.split(/\s*,\s*|\s+/);
  // An empty gx:coord marks a time without a position.
  return text === "" ? null : createPoint(values);
}

/** More than `lng,lat,altitude` means decimal commas or missing spaces, and either reading could be wrong. */
function createPoint(values) {
  return { lat: values.length > 3 ? NaN : parseDegrees(values[1]), lng: parseDegrees(values[0]) };
}

function appendTuples(points, text) {
  const compactText = /,\s|\s,/.test(text) ? text.replace(/\s+/g, " ").replace(/ ?, ?/g, ",") : text;
  for (const tuple of compactText.trim().split(/\s+/)) {
    points.push(createPoint(tuple.split(",")));
  }
}

async function parseCoordinates(text, passCheckpoint) {
  const points = [];
  for (let startOffset = 0; startOffset < text.length;) {
    TUPLE_END_PATTERN.lastIndex = startOffset + COORDINATE_CHUNK_LENGTH;
    const endOffset = TUPLE_END_PATTERN.test(text) ? TUPLE_END_PATTERN.lastIndex : text.length;
    appendTuples(points, text.slice(startOffset, endOffset));
    startOffset = endOffset;
    await passCheckpoint();
  }
  return points;
}

const isRingNode = ({ name, value }) => name === "coordinates" && value !== "";

/** KML allows one outer ring. Some programs write several, each followed by its holes. */
async function readPolygons(polygonNode, passCheckpoint) {
  const ringLists = [[]];
  let hasOuterRing = false;
  for (const node of polygonNode.children) {
    if (isRingNode(node)) {
      if (hasOuterRing) {
        ringLists.push([]);
      }
      ringLists.at(-1).unshift(await parseCoordinates(node.value, passCheckpoint));
      hasOuterRing = true;
    } else if (node.name === "innerBoundaryIs") {
      for (const { value } of node.children.filter(isRingNode)) {
        ringLists.at(-1).push(await parseCoordinates(value, passCheckpoint));
      }
    }
  }
  return hasOuterRing ? ringLists.map(createPolygon) : createPolygon([]);
}

/** Resolves with a geometry or a list of them. */
async function readGeometry(node, passCheckpoint) {
  switch (node.name) {
    case "Polygon":
      return readPolygons(node, passCheckpoint);
    // A LinearRing outside a Polygon.
    case "coordinates":
      return createPolygon([await parseCoordinates(node.value, passCheckpoint)]);
    case "LineString":
      return createLine(await parseCoordinates(findValue(node, "coordinates"), passCheckpoint));
    case "Track":
      return createLine(
        listNodes(node, "coord")
          .map(({ value }) => value)
          .filter(Boolean),
      );
    default:
      return createSkippedGeometry(node.name === "Point" ? "point" : "no_geometry");
  }
}

async function readPlacemark(placemark, passCheckpoint) {
  const properties = [];
  const geometries = [];
  for (const node of placemark.children) {
    if (GEOMETRY_NAMES.has(node.name)) {
      geometries.push(await readGeometry(node, passCheckpoint));
    } else if (KML_RULES[node.name] === PROPERTY) {
      properties.push(node.value);
    }
  }
  return {
    name: findValue(placemark, "name") || findProperty(properties, "name"),
    description: convertHtmlToText(findValue(placemark, "description")) || findProperty(properties, "description"),
    geometries: geometries.flat(),
  };
}

/** Resolves with the features of `nodes` in document order. `readLink` resolves with a NetworkLink's features. */
export async function readKmlFeatures(nodes, { passCheckpoint, onProgress, readLink }) {
  const nodeCount = nodes.length;
  const featureLists = [];
  for (const [index, node] of nodes.entries()) {
    if (node.name === "Placemark") {
      featureLists.push([await readPlacemark(node, passCheckpoint)]);
    } else if (node.name === "NetworkLink") {
      const onLinkProgress = scaleProgress(onProgress, index / nodeCount, (index + 1) / nodeCount);
      featureLists.push(await readLink(findValue(node, "href"), findValue(node, "name"), onLinkProgress));
    } else if (node.name === "GroundOverlay") {
      featureLists.push([createSkippedFeature("", "no_geometry")]);
    }
    onProgress((index + 1) / nodeCount);
    await passCheckpoint();
  }
  return featureLists.flat();
}
