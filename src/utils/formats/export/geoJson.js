import { mapInSeries } from "../../mapInSeries";
import { createAttributes } from "./attributes";
import { startExportTask } from "./exportTask";
import { formatDegrees, listPlanarLines, listPlanarPolygons } from "./planarGeometry";

const formatArray = (items) => `[${items.join(",")}]`;
const formatPosition = ({ lat, lng }) => `[${formatDegrees(lng)},${formatDegrees(lat)}]`;

function formatGeometry(type, parts) {
  return parts.length === 1
    ? `{"type":"${type}","coordinates":${parts[0]}}`
    : `{"type":"Multi${type}","coordinates":${formatArray(parts)}}`;
}

/** Resolves with an RFC 7946 FeatureCollection. `options` is `{ localizer, signal, onProgress }`. */
export async function serializeGeoJson(measurements, options = {}) {
  const { features, joinPoints, passCheckpoint } = await startExportTask(measurements, options);
  const serializePath = async (points) => `[${await joinPoints(points, formatPosition, ",")}]`;
  const serializePolygon = async (rings) => formatArray(await mapInSeries(rings, serializePath));

  const featureTexts = await mapInSeries(features, async (feature) => {
    const properties = {
      name: feature.name,
      description: feature.note || undefined,
      ...(await createAttributes(feature, options.localizer, passCheckpoint)),
    };
    const geometry =
      feature.kind === "line"
        ? formatGeometry("LineString", await mapInSeries(listPlanarLines(feature), serializePath))
        : formatGeometry(
            "Polygon",
            await mapInSeries(await listPlanarPolygons(feature, passCheckpoint), serializePolygon),
          );
    return `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":${geometry}}`;
  });
  return `{"type":"FeatureCollection","features":[\n${featureTexts.join(",\n")}\n]}\n`;
}
