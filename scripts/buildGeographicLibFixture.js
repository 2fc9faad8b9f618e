// Writes the reference results of GeographicLib's GeoConvert and GeodSolve, which must be on PATH, for the tests.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_PATH = path.join(__dirname, "../test/fixtures/geographicLib.json");

const POINTS = [
  [47.0229, -99.1686],
  [21.0245, 105.84117],
  [-33.8688, 151.2093],
  [-23.5505, -46.6333],
  [0, 0],
  [-0.000001, 36.8],
  [60.39, 5.32], // Norway's widened zone 32
  [78.22, 15.65], // Svalbard's zone 33
  [83.99, -41.9],
  [-79.99, 167.9],
  [-16.8, 179.9999],
  [-16.8, -179.9999],
  [65, 180],
];
// Each bearing is written as on a deed, and as the azimuth in GeodSolve's notation.
const COURSES = [
  { bearingText: "N 45°30′15″ E", azimuth: "45:30:15", distanceM: 152.4 },
  { bearingText: "S 12°05′ E", azimuth: "167:55", distanceM: 1234.56 },
  { bearingText: "S89-59-30W", azimuth: "269:59:30", distanceM: 804.67 },
  { bearingText: "n 0.5 w", azimuth: "359.5", distanceM: 25_000 },
  { bearingText: "123°45'06\"", azimuth: "123:45:06", distanceM: 0.35 },
];

function runTool(name, toolArguments, input) {
  return execFileSync(name, toolArguments, { input, encoding: "utf8" }).trim().split(/\s+/);
}

function createUtmCase([lat, lng]) {
  const [zoneText, easting, northing] = runTool("GeoConvert", ["-u", "-p", "4"], `${lat.toFixed(9)} ${lng}`);
  const hemisphere = zoneText.at(-1).toUpperCase();
  const utm = { zone: parseInt(zoneText, 10), hemisphere, eastingM: Number(easting), northingM: Number(northing) };
  return { point: { lat, lng }, utm };
}

function createCourseCase([lat, lng], { bearingText, azimuth, distanceM }) {
  const [endLat, endLng] = runTool("GeodSolve", ["-p", "6"], `${lat} ${lng} ${azimuth} ${distanceM}`).map(Number);
  return { start: { lat, lng }, bearingText, distanceM, end: { lat: endLat, lng: endLng } };
}

const fixture = {
  utmCases: POINTS.map(createUtmCase),
  courseCases: [0, 2, 3, 10].flatMap((index) => COURSES.map((course) => createCourseCase(POINTS[index], course))),
};
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(fixture, null, 2)}\n`);
