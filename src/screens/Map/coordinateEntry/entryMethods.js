// The ways of entering a point. Each reads the form's `values` and returns `{ point }`, or `{ errors }` keyed by field.
import { mapValues, pickBy } from "es-toolkit";
import { formatCoordinate } from "../../../utils/coordinates/formatCoordinate";
import { parseBearing } from "../../../utils/coordinates/parseBearing";
import { parseCoordinate } from "../../../utils/coordinates/parseCoordinate";
import { convertFromUtm, convertToUtm, UTM_LIMITS } from "../../../utils/coordinates/utm";
import { computeDestination, measureEdge } from "../../../utils/geometry/geodesic";
import { LENGTH_UNITS } from "../../../utils/units/lengthUnits";

const DISTANCE_LIMITS = { min: 0.01, max: 1_000_000 };
// 0.00001° is 2 mm across an edge of 10 km.
const BEARING_FRACTION_DIGITS = 5;

function readCoordinates({ coordinates }, { t }) {
  const point = parseCoordinate(coordinates);
  return point ? { point } : { errors: { coordinates: t("errors.coordinate_invalid") } };
}

function readUtm(values, { t, parseNumberInput }) {
  const results = mapValues(UTM_LIMITS, (limits, field) => parseNumberInput(values[field], limits));
  const errors = pickBy(
    mapValues(results, ({ error }) => error),
    Boolean,
  );
  if (Object.keys(errors).length > 0) {
    return { errors };
  }
  const point = convertFromUtm({ ...mapValues(results, ({ value }) => value), hemisphere: values.hemisphere });
  return point ? { point } : { errors: { northingM: t("errors.utm_out_of_range") } };
}

function readCourse({ bearing, distance, distanceUnit }, { t, parseNumberInput }, previousPoint) {
  const bearingDeg = parseBearing(bearing);
  const { value, error } = parseNumberInput(distance, DISTANCE_LIMITS);
  if (bearingDeg === null || error) {
    return { errors: { bearing: bearingDeg === null ? t("errors.bearing_invalid") : undefined, distance: error } };
  }
  return { point: computeDestination(previousPoint, bearingDeg, value * LENGTH_UNITS[distanceUnit].metersPerUnit) };
}

export const ENTRY_METHODS = {
  coordinates: { fields: ["coordinates"], readPoint: readCoordinates },
  utm: { fields: ["zone", "hemisphere", "eastingM", "northingM"], readPoint: readUtm },
  course: { fields: ["bearing", "distance", "distanceUnit"], readPoint: readCourse },
};

export const EMPTY_POINT_VALUES = { coordinates: "", eastingM: "", northingM: "", bearing: "", distance: "" };

/** Returns the form's first values: `initialPoint` in every notation, or else only the UTM zone of `nearbyPoint`. */
export function createInitialValues({ initialPoint, previousPoint, nearbyPoint }, settings, { formatNumberInput }) {
  const distanceUnit = LENGTH_UNITS[settings.lengthUnit].edgeUnit;
  const utm = convertToUtm(initialPoint ?? previousPoint ?? nearbyPoint);
  const values = {
    ...EMPTY_POINT_VALUES,
    distanceUnit,
    zone: String(utm?.zone ?? ""),
    hemisphere: utm?.hemisphere ?? "N",
  };
  if (initialPoint) {
    values.coordinates = formatCoordinate(initialPoint, settings.coordFormat === "dms" ? "dms" : "decimal");
  }
  if (initialPoint && utm) {
    values.eastingM = formatNumberInput(utm.eastingM);
    values.northingM = formatNumberInput(utm.northingM);
  }
  if (initialPoint && previousPoint) {
    const { bearingDeg, lengthM } = measureEdge(previousPoint, initialPoint);
    values.bearing = formatNumberInput(bearingDeg, BEARING_FRACTION_DIGITS);
    values.distance = formatNumberInput(lengthM / LENGTH_UNITS[distanceUnit].metersPerUnit);
  }
  return values;
}
