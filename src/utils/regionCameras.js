// [latitude, longitude, zoom] of a view that shows most of a country on a phone, keyed by ISO 3166 region.
const REGION_VIEWS = {
  AR: [-36, -64, 4],
  AT: [47.6, 13.4, 6],
  AU: [-27, 134, 3.5],
  BD: [23.7, 90.3, 6.5],
  BR: [-14, -52, 3.5],
  CA: [54, -96, 3],
  CH: [46.8, 8.2, 6.5],
  CL: [-35, -71, 4],
  CN: [33, 108, 3.5],
  CO: [4.5, -73.5, 5],
  CR: [9.8, -84.2, 7],
  DE: [51.1, 10.4, 5.5],
  ES: [40.1, -3.5, 5],
  FR: [46.6, 2.4, 5],
  GB: [54.2, -2.8, 5],
  ID: [-3, 115, 3.5],
  IE: [53.4, -8, 6.5],
  IN: [22, 79.5, 4],
  IT: [42.3, 12.5, 5],
  JP: [37, 137.5, 4.5],
  KE: [0.2, 37.9, 5.5],
  KH: [12.6, 105, 6.5],
  KR: [36.2, 127.8, 6.5],
  MX: [23.6, -102, 4],
  MY: [4, 109, 4.5],
  NG: [9, 8.5, 5],
  NP: [28.3, 84.1, 6],
  NZ: [-41, 173, 5],
  PE: [-9.5, -75, 5],
  PH: [12.3, 122.3, 5],
  PK: [30, 69.4, 5],
  PR: [18.2, -66.4, 8],
  PT: [39.6, -8.1, 6],
  TH: [13.5, 101.3, 5],
  TR: [39, 35.2, 4.5],
  TW: [23.7, 121, 7],
  US: [39, -97, 3],
  VN: [16, 106.2, 5],
  ZA: [-29, 24.7, 5],
};
const WORLD_VIEW = [20, 10, 2];

/** Returns the camera of the first launch, when the app knows the device's region and has not asked for its position. */
export function getRegionCamera(regionCode) {
  const [lat, lng, zoom] = REGION_VIEWS[regionCode] ?? WORLD_VIEW;
  return { center: { lat, lng }, zoom };
}
