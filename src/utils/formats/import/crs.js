import { AppError } from "../../AppError";

// EPSG codes of geographic systems whose datum is within about 2 m of WGS 84. Older datums, such as NAD27, ED50, Tokyo
// and VN-2000, also use degrees but are off by up to hundreds of metres.
const MODERN_GEOGRAPHIC_CODES = new Set([
  // WGS 84 and ITRF
  4326, 4979, 9053, 9054, 9055, 9056, 9057, 9755, 8997, 8998, 8999, 9000, 9990,
  // NAD83 and Mexico ITRF
  4269, 4152, 4759, 6318, 6319, 4617, 4483, 6365,
  // ETRS89 and its national realizations
  4258, 4937, 4171, 9777, 9782, 4619, 6706, 4081, 4151, 4173, 4661, 4669, 4180, 4765, 4761, 5252,
  // SIRGAS, MAGNA-SIRGAS and POSGAR 2007
  4674, 4989, 4170, 4686, 5340,
  // GDA94, GDA2020 and NZGD2000
  4283, 4939, 7844, 7843, 4167,
  // JGD2000, JGD2011, CGCS2000, Korea 2000, TWD97, GDM2000, DGN95, SRGI2013 and Hartebeesthoek94
  4612, 4947, 6668, 6667, 4490, 4737, 3824, 4742, 4755, 9470, 4148,
]);

const EPSG_CODE_PATTERN = /(?:^|epsg.*\D)(\d{4,6})(?:\/[a-z0-9]*\/?)?$/i;
const MODERN_NAME_PATTERN =
  /(?:^|[:/])(?:CRS:?8[34]h?|WGS ?84|NAD ?83|ETRS ?89|SIRGAS ?2000|GDA ?(?:94|2020)|JGD ?20(?:00|11))$/i;
const MAX_NAME_LENGTH = 200;

function readCrsName(crs) {
  const { name, code, urn, href } = crs.properties ?? {};
  const value = [name, code, urn, href, crs].find((candidate) => ["string", "number"].includes(typeof candidate));
  return String(value ?? "").trim();
}

function isModernGeographicCrs(name) {
  return MODERN_NAME_PATTERN.test(name) || MODERN_GEOGRAPHIC_CODES.has(Number(EPSG_CODE_PATTERN.exec(name)?.[1]));
}

/** Throws unless the `crs` member of a GeoJSON object is absent or can be read as WGS 84. */
export function assertSupportedCrs(crs) {
  if (crs === undefined || crs === null) {
    return;
  }
  const name = readCrsName(crs).slice(0, MAX_NAME_LENGTH);
  if (!isModernGeographicCrs(name)) {
    throw new AppError("unsupported_crs", `crs "${name}" is not a modern geographic system`);
  }
}
