import { RADIANS_PER_DEGREE } from "./angles";
import { wrapLongitude } from "./bounds";
import { ECCENTRICITY_SQUARED, EQUATORIAL_RADIUS_M } from "./ellipsoid";

const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
const CONVERGENCE_THRESHOLD = 1e-13;

/** The difference between the isometric latitudes of the sphere and of the ellipsoid at the same latitude. */
function computeEllipsoidTerm(sinLat) {
  return ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLat);
}

function computeIsometricLatitude(latRad) {
  return Math.asinh(Math.tan(latRad)) - computeEllipsoidTerm(Math.sin(latRad));
}

/** Inverts `computeIsometricLatitude`. Each iteration divides the error by at least 149. */
function solveLatitude(isometricLat, initialEllipsoidTerm) {
  let term = initialEllipsoidTerm;
  let previousTerm;
  do {
    previousTerm = term;
    term = computeEllipsoidTerm(Math.tanh(isometricLat + term));
  } while (Math.abs(term - previousTerm) > CONVERGENCE_THRESHOLD);
  return Math.atan(Math.sinh(isometricLat + term));
}

/**
 * Returns `{ project(point), unproject({ x, y }) }` for a plane in metres, with x east and y north of `origin`.
 *
 * It maps WGS84 onto Gauss's conformal sphere, which fits the ellipsoid at `origin`, and the sphere onto the plane
 * with Lambert's azimuthal equal-area projection. Within 10 km of `origin` lengths are true to 1 part in a million;
 * within 500 km areas are true to 1 part in 100,000.
 */
export function createLocalProjection(origin) {
  const originLatRad = origin.lat * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(originLatRad);
  const cosLat = Math.cos(originLatRad);
  const radiusM =
    (EQUATORIAL_RADIUS_M * Math.sqrt(1 - ECCENTRICITY_SQUARED)) / (1 - ECCENTRICITY_SQUARED * sinLat ** 2);
  const exponent = Math.sqrt(1 + (ECCENTRICITY_SQUARED * cosLat ** 4) / (1 - ECCENTRICITY_SQUARED));
  // Sine and cosine of the origin's latitude on the sphere. The cosine's form keeps its precision near a pole.
  const sinOrigin = sinLat / exponent;
  const cosOrigin =
    (cosLat * Math.sqrt(1 + (ECCENTRICITY_SQUARED * cosLat ** 2) / (1 - ECCENTRICITY_SQUARED))) / exponent;
  const isometricOffset = Math.asinh(sinOrigin / cosOrigin) - exponent * computeIsometricLatitude(originLatRad);
  const originEllipsoidTerm = computeEllipsoidTerm(sinLat);

  function project({ lat, lng }) {
    const isometricLat = exponent * computeIsometricLatitude(lat * RADIANS_PER_DEGREE) + isometricOffset;
    const lngRad = exponent * wrapLongitude(lng - origin.lng) * RADIANS_PER_DEGREE;
    // A unit vector, with `axial` towards the north pole and `meridional` in the plane of the origin's meridian.
    const axial = Math.tanh(isometricLat);
    const meridional = Math.cos(lngRad) / Math.cosh(isometricLat);
    const east = Math.sin(lngRad) / Math.cosh(isometricLat);
    const up = sinOrigin * axial + cosOrigin * meridional;
    const scaleM = radiusM * Math.sqrt(2 / (1 + up));
    return { x: scaleM * east, y: scaleM * (cosOrigin * axial - sinOrigin * meridional) };
  }

  function unproject({ x, y }) {
    const up = 1 - (x * x + y * y) / (2 * radiusM * radiusM);
    const scaleM = radiusM * Math.sqrt(2 / (1 + up));
    const east = x / scaleM;
    const north = y / scaleM;
    const axial = sinOrigin * up + cosOrigin * north;
    const meridional = cosOrigin * up - sinOrigin * north;
    const isometricLat = (Math.asinh(axial / Math.hypot(east, meridional)) - isometricOffset) / exponent;
    return {
      lat: solveLatitude(isometricLat, originEllipsoidTerm) / RADIANS_PER_DEGREE,
      lng: wrapLongitude(origin.lng + Math.atan2(east, meridional) / exponent / RADIANS_PER_DEGREE),
    };
  }

  return { project, unproject };
}
