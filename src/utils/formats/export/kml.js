import { uniq } from "es-toolkit";
import { mapInSeries } from "../../mapInSeries";
import { applyOpacity, MAP_OUTLINE, PLOT_COLORS } from "../../theme";
import { createAttributes } from "./attributes";
import { startExportTask } from "./exportTask";
import { isSplitFeature } from "./features";
import { createTextElement, escapeMarkup, XML_DECLARATION } from "./markup";
import { formatDegrees, listPlanarLines, listPlanarPolygons } from "./planarGeometry";

const SPLIT_STYLE_ID = "split";
const HTML_SYNTAX_PATTERN = /<|&#?\w+;/;

const getStyleId = (feature) => (isSplitFeature(feature) ? SPLIT_STYLE_ID : feature.color);
const formatTuple = ({ lat, lng }) => `${formatDegrees(lng)},${formatDegrees(lat)}`;

/** KML orders the channels aabbggrr. */
function formatColor(hexColor, opacity) {
  return applyOpacity(hexColor, opacity).slice(1).match(/../g).reverse().join("").toLowerCase();
}

function formatStyle(styleId) {
  const [color, strokeWidth, fillOpacity] =
    styleId === SPLIT_STYLE_ID
      ? ["#FFFFFF", 1, 0]
      : [PLOT_COLORS[styleId].onImagery, MAP_OUTLINE.strokeWidth, MAP_OUTLINE.fillOpacity];
  const lineStyle = `<LineStyle><color>${formatColor(color, 1)}</color><width>${strokeWidth}</width></LineStyle>`;
  return `<Style id="${styleId}">${lineStyle}<PolyStyle><color>${formatColor(color, fillOpacity)}</color></PolyStyle></Style>`;
}

/** Viewers read a description as HTML, so a note that could be taken for HTML is encoded as HTML first. */
function formatDescription(note) {
  const html = HTML_SYNTAX_PATTERN.test(note) ? `<p>${escapeMarkup(note).replaceAll("\n", "<br>")}</p>` : note;
  return createTextElement("description", html);
}

function formatExtendedData(attributes) {
  const elements = Object.entries(attributes).map(
    ([name, value]) => `<Data name="${name}">${createTextElement("value", String(value))}</Data>`,
  );
  return `<ExtendedData>${elements.join("")}</ExtendedData>`;
}

/** Resolves with a KML 2.2 document. `options` is `{ title, localizer, signal, onProgress }`. */
export async function serializeKml(measurements, options = {}) {
  const { features, joinPoints, passCheckpoint } = await startExportTask(measurements, options);

  async function serializeCoordinates(points) {
    return `<coordinates>${await joinPoints(points, formatTuple, " ")}</coordinates>`;
  }

  async function serializeLine(points) {
    return `<LineString><tessellate>1</tessellate>${await serializeCoordinates(points)}</LineString>`;
  }

  async function serializePolygon(rings) {
    const boundaries = await mapInSeries(rings, async (ring, index) => {
      const tagName = index === 0 ? "outerBoundaryIs" : "innerBoundaryIs";
      return `<${tagName}><LinearRing>${await serializeCoordinates(ring)}</LinearRing></${tagName}>`;
    });
    return `<Polygon><tessellate>1</tessellate>${boundaries.join("")}</Polygon>`;
  }

  const placemarks = await mapInSeries(features, async (feature) => {
    const geometries =
      feature.kind === "line"
        ? await mapInSeries(listPlanarLines(feature), serializeLine)
        : await mapInSeries(await listPlanarPolygons(feature, passCheckpoint), serializePolygon);
    return [
      `<Placemark>${createTextElement("name", feature.name)}${formatDescription(feature.note)}`,
      `<styleUrl>#${getStyleId(feature)}</styleUrl>`,
      formatExtendedData(await createAttributes(feature, options.localizer, passCheckpoint)),
      geometries.length === 1 ? geometries[0] : `<MultiGeometry>${geometries.join("")}</MultiGeometry>`,
      "</Placemark>",
    ].join("\n");
  });
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    `<Document>${createTextElement("name", options.title)}`,
    ...uniq(features.map(getStyleId)).map(formatStyle),
    ...placemarks,
    "</Document>",
    "</kml>\n",
  ].join("\n");
}
