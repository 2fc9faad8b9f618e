import { convertToUtm } from "./utm";

const DECIMAL_PLACES = 6;
const CENTISECONDS_PER_MINUTE = 6000;
const CENTISECONDS_PER_DEGREE = 60 * CENTISECONDS_PER_MINUTE;

function formatDegrees(degrees) {
  // Number() turns "-0.000000" into zero.
  return Number(degrees.toFixed(DECIMAL_PLACES)).toFixed(DECIMAL_PLACES);
}

function formatDmsAngle(angleDeg, positiveHemisphere, negativeHemisphere) {
  // Rounding the whole angle before it is divided carries 60″ into the minutes and 60′ into the degrees.
  const centiseconds = Math.round(Math.abs(angleDeg) * CENTISECONDS_PER_DEGREE);
  const degrees = Math.floor(centiseconds / CENTISECONDS_PER_DEGREE);
  const minutes = Math.floor((centiseconds % CENTISECONDS_PER_DEGREE) / CENTISECONDS_PER_MINUTE);
  const seconds = (centiseconds % CENTISECONDS_PER_MINUTE) / 100;
  const hemisphere = angleDeg < 0 && centiseconds > 0 ? negativeHemisphere : positiveHemisphere;
  return `${degrees}°${String(minutes).padStart(2, "0")}′${seconds.toFixed(2).padStart(5, "0")}″${hemisphere}`;
}

function formatDecimal({ lat, lng }) {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`.replaceAll("-", "−");
}

function formatDms({ lat, lng }) {
  return `${formatDmsAngle(lat, "N", "S")} ${formatDmsAngle(lng, "E", "W")}`;
}

function formatUtm(point) {
  const utm = convertToUtm(point);
  return utm
    ? `${utm.zone}${utm.hemisphere} ${utm.eastingM.toFixed(1)} ${utm.northingM.toFixed(1)}`
    : formatDecimal(point);
}

const FORMATTERS = { decimal: formatDecimal, dms: formatDms, utm: formatUtm };

/** Returns `lat,lng` with a dot and an ASCII minus, whatever the display format, so that other tools can read it. */
export function formatCoordinateForClipboard({ lat, lng }) {
  return `${formatDegrees(lat)},${formatDegrees(lng)}`;
}

/** `coordFormat` is "decimal", "dms" or "utm". Near the poles, which UTM does not cover, "utm" gives decimal degrees. */
export function formatCoordinate(point, coordFormat = "decimal") {
  return FORMATTERS[coordFormat](point);
}
