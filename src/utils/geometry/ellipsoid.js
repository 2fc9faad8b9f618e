import { Constants } from "geographiclib-geodesic";

const { a, f } = Constants.WGS84;

export const EQUATORIAL_RADIUS_M = a;
export const ECCENTRICITY_SQUARED = f * (2 - f);
