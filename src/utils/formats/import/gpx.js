import { noop } from "es-toolkit";
import { mapInSeries } from "../../mapInSeries";
import { mapSlices } from "../../mapSlices";
import { createLine, createPolygon, createSkippedFeature, parseDegrees } from "./features";
import { findValue } from "./readXmlTree";
import { createAttributeRule, GROUP, TEXT, WRAPPER } from "./splitXml";

const POINT = createAttributeRule((element) => ({
  lat: readDegrees(element, "lat"),
  lng: readDegrees(element, "lon"),
}));

export const GPX_RULES = {
  gpx: GROUP,
  wpt: createAttributeRule(noop),
  trk: GROUP,
  trkseg: WRAPPER,
  trkpt: POINT,
  rte: GROUP,
  rtept: POINT,
  name: TEXT,
  desc: TEXT,
  cmt: TEXT,
  type: TEXT,
};

/** An attribute holds one number, so a comma in it can only be a decimal comma. */
function readDegrees(element, attributeName) {
  return parseDegrees(element.getAttribute(attributeName)?.replace(",", "."));
}

async function readPath({ children }, passCheckpoint) {
  const points = [];
  const header = { children: [] };
  await mapSlices(children, passCheckpoint, (nodes) => {
    for (const node of nodes) {
      if (GPX_RULES[node.name] === POINT) {
        points.push(node.value);
      } else {
        header.children.push(node);
      }
    }
  });
  return {
    name: findValue(header, "name"),
    description: findValue(header, "desc") || findValue(header, "cmt"),
    // The app's own export marks a measured line with this type, and closing it would invent an area.
    geometries: [findValue(header, "type") === "line" ? createLine(points) : createPolygon([points])],
  };
}

/** Resolves with a feature for each waypoint, route and track. The segments of a track form one ring. */
export function readGpxFeatures(nodes, passCheckpoint) {
  return mapInSeries(
    nodes.filter(({ name }) => ["wpt", "rte", "trk"].includes(name)),
    (node) => (node.name === "wpt" ? createSkippedFeature("", "point") : readPath(node, passCheckpoint)),
  );
}
