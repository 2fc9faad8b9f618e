import { sumBy } from "es-toolkit";
import { AppError } from "../../AppError";
import { measureEdge } from "../../geometry/geodesic";
import { countVertices } from "../../geometry/ring";

// The phone's web view holds the whole report in memory, pictures included.
const REPORT_LIMITS = { measurementCount: 100, pointCount: 10_000, photoCount: 200 };

// 150 km from the origin, the DXF's projection changes lengths by 0.007%.
const MAX_TRUE_SCALE_EXTENT_M = 300_000;

/** Throws a coded error when the report of `content` would exceed REPORT_LIMITS. */
export function assertReportFits({ measurements, photoCount }) {
  const pointCount = sumBy(measurements, countVertices);
  const checks = [
    { code: "report_too_many_measurements", count: measurements.length, limit: REPORT_LIMITS.measurementCount },
    { code: "report_too_many_points", count: pointCount, limit: REPORT_LIMITS.pointCount },
    { code: "report_too_many_photos", count: photoCount, limit: REPORT_LIMITS.photoCount },
  ];
  for (const { code, count, limit } of checks) {
    if (count > limit) {
      throw new AppError(code, `${code}: the limit is ${limit}, received ${count}`, { details: { limit } });
    }
  }
}

/** Whether one flat drawing of `bounds` keeps lengths true to 1 part in 10,000. */
export function isTrueToScale({ south, west, north, east }) {
  const diagonalM = measureEdge({ lat: south, lng: west }, { lat: north, lng: east }).lengthM;
  return east - west < 180 && diagonalM <= MAX_TRUE_SCALE_EXTENT_M;
}
