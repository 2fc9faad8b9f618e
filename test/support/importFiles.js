import JSZip from "jszip";

const closeRing = (points) => [...points, points[0]];

export const encodeText = (text) => new TextEncoder().encode(text);

export function formatKmlRing(points) {
  const tuples = closeRing(points).map(({ lat, lng }) => `${lng},${lat},0`);
  return `<LinearRing><coordinates>${tuples.join(" ")}</coordinates></LinearRing>`;
}

export function formatKmlPolygon(points, holes = []) {
  const innerBoundaries = holes.map((hole) => `<innerBoundaryIs>${formatKmlRing(hole)}</innerBoundaryIs>`);
  return `<Polygon><outerBoundaryIs>${formatKmlRing(points)}</outerBoundaryIs>${innerBoundaries.join("")}</Polygon>`;
}

export const formatPlacemark = (name, content) => `<Placemark><name>${name}</name>${content}</Placemark>`;

export const formatKml = (content) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;

export const formatGpx = (content) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;

export const listPositions = (points) => points.map(({ lat, lng }) => [lng, lat]);

export function createPolygonFeature(rings, properties = {}) {
  const coordinates = rings.map((ring) => listPositions(closeRing(ring)));
  return { type: "Feature", properties, geometry: { type: "Polygon", coordinates } };
}

export const formatGeoJson = (features, members = {}) =>
  JSON.stringify({ type: "FeatureCollection", ...members, features });

/** `entries` maps each entry name to its text or bytes. */
export function createZip(entries) {
  const archive = new JSZip();
  Object.entries(entries).forEach(([name, content]) => archive.file(name, content));
  return archive.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
