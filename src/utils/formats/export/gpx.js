import { mapInSeries } from "../../mapInSeries";
import { startExportTask } from "./exportTask";
import { createTextElement, XML_DECLARATION } from "./markup";
import { formatDegrees } from "./planarGeometry";

function formatTrackPoint({ lat, lng }) {
  // The schema's range of longitudes excludes 180.
  const lngText = formatDegrees(lng).replace(/^180\./, "-180.");
  return `<trkpt lat="${formatDegrees(lat)}" lon="${lngText}"/>`;
}

/**
 * Resolves with a GPX 1.1 document of one track for each outer ring or line. A ring's track ends at its first point.
 * GPX has no holes, so they are left out. `options` is `{ title, signal, onProgress }`.
 */
export async function serializeGpx(measurements, options = {}) {
  const { features, joinPoints } = await startExportTask(measurements, options);

  const tracks = await mapInSeries(features, ({ name, note, kind, shapes }) =>
    mapInSeries(shapes, async ({ points }) => {
      const trackPoints = await joinPoints(kind === "line" ? points : [...points, points[0]], formatTrackPoint, "\n");
      const header = `${createTextElement("name", name)}${createTextElement("desc", note)}<type>${kind}</type>`;
      return `<trk>${header}\n<trkseg>\n${trackPoints}\n</trkseg></trk>`;
    }),
  );
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Hektami" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${createTextElement("name", options.title)}</metadata>`,
    ...tracks.flat(),
    "</gpx>\n",
  ].join("\n");
}
