const DECIMAL_PLACES = 6;

function formatDegrees(degrees) {
  // Number() turns "-0.000000" into zero.
  return Number(degrees.toFixed(DECIMAL_PLACES)).toFixed(DECIMAL_PLACES);
}

/** Returns `lat,lng` with a dot and an ASCII minus, whatever the display format, so that other tools can read it. */
export function formatCoordinateForClipboard({ lat, lng }) {
  return `${formatDegrees(lat)},${formatDegrees(lng)}`;
}

export function formatCoordinate({ lat, lng }) {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`.replaceAll("-", "−");
}
