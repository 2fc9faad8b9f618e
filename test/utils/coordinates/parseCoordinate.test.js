import fc from "fast-check";
import { formatCoordinate } from "../../../src/utils/coordinates/formatCoordinate";
import { parseCoordinate } from "../../../src/utils/coordinates/parseCoordinate";

function expectPoint(text, lat, lng, digitCount = 9) {
  expect(parseCoordinate(text)).toEqual({ lat: expect.closeTo(lat, digitCount), lng: expect.closeTo(lng, digitCount) });
}

// 47.51° is 47°30′36″ and 47°30.6′; 99.255° is 99°15′18″ and 99°15.3′.
test.each([
  "47.51, -99.255",
  "47.51,-99.255",
  " 47.51\t-99.255\n",
  "47.51; -99.255",
  "47.51 / -99.255",
  "(47.51, −99.255)",
  "+47.51°, –99.255°",
  "47,51 -99,255",
  "47,51; -99,255",
  "47,51, -99,255",
  "47,51,-99,255",
  "４７．５１，－９９．２５５",
  "\u200e47.51, \u200e-99.255",
  "47.51N 99.255W",
  "47.51n99.255w",
  "47.51° N, 99.255° W",
  "N 47.51 W 99.255",
  "N47,51 W99,255",
  "99.255W 47.51N",
  "W99.255, N47.51",
  "Lat: 47.51 Long: -99.255",
  "lng=-99.255, lat=47.51",
  "47°30′36″N 99°15′18″W",
  `47°30'36"N, 99°15'18"W`,
  `47°30'36.0"N99°15'18.0"W`,
  "47º 30’ 36” N 99º 15’ 18” W",
  "47˚30´36´´N 99˚15`18``W",
  "47°30'36''N 99°15'18''W",
  `47°30'36,0" -99°15'18,0"`,
  "47:30:36N 99:15:18W",
  "47 30 36 N 99 15 18 W",
  "N 47 30 36 W 99 15 18",
  "N47°30.6' W099°15.3'",
  "N 47° 30.600 W 099° 15.300",
  "47°30,6′N 99°15,3′W",
  "geo:47.51,-99.255",
  "GEO:47.51,-99.255,430;crs=wgs84;u=35",
  "geo:47.51,-99.255?q=Farm",
  "geo:0,0?q=47.51,-99.255(North+field)",
  "https://www.google.com/maps/@47.51,-99.255,15z",
  "https://www.google.com/maps/place/Farm/@47.4,-99.1,12z/data=!3m1!4b1!8m2!3d47.51!4d-99.255!16s",
  "https://www.google.com/maps/place/47%C2%B030'36.0%22N+99%C2%B015'18.0%22W/@47.4,-99.1,12z",
  "https://www.google.com/maps/search/47.51,+-99.255?entry=tts",
  "https://www.google.com/maps/search/?api=1&query=47.51%2C-99.255",
  "My field: https://maps.google.com/?q=loc:47.51,-99.255&ll=1.5,2.5",
  "https://maps.apple.com/?ll=47.51,-99.255&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=47.51,-99.255",
  "https://www.openstreetmap.org/#map=17/47.51/-99.255",
  "https://www.openstreetmap.org/?mlat=47.51&mlon=-99.255#map=12/47.4/-99.1",
  "https://www.bing.com/maps?cp=47.51~-99.255&lvl=16",
])("reads %j", (text) => {
  expectPoint(text, 47.51, -99.255);
});

test.each([
  ["21, 105", 21, 105],
  ["21.5, 105.8.", 21.5, 105.8],
  ["21.5 North, 105.8 East", 21.5, 105.8],
  ["21°30′B 105°48′Đ", 21.5, 105.8],
  ["北緯35度30分36秒 東経139度15分18秒", 35.51, 139.255],
  ["北纬35.51°，东经109.255°", 35.51, 109.255],
  ["35.51、139.255", 35.51, 139.255],
  ["북위 37도 30분 36초, 동경 127도 15분 18초", 37.51, 127.255],
  ["6°30′36″LS 106°15′18″BT", -6.51, 106.255],
  ["21,5,105,8", 21.5, 105.8],
  ["-90, 180", -90, 180],
  ["-0°30′ -0°15′", -0.5, -0.25],
  ["33.5 S 70.25 E", -33.5, 70.25],
  ["geo:0,0", 0, 0],
  ["https://maps.google.com/?q=21,105", 21, 105],
])("reads %j as %d, %d", (text, lat, lng) => {
  expectPoint(text, lat, lng);
});

test.each([
  ["one number", "47.51"],
  ["one number with a decimal comma", "47,51"],
  ["commas with two readings", "21,5,105"],
  ["commas with two readings, one of them out of range", "21,5,200"],
  ["one angle without its last mark", "47°30′ 36"],
  ["three numbers", "21.5 105.8 12"],
  ["a triple with an altitude", "21.5,105.8,12"],
  ["an integer triple", "10 20 30"],
  ["a comma triple with spaces", "10, 20, 30"],
  ["unmarked minutes", "48 30 2 20"],
  ["a latitude above 90", "105.8, 21.5"],
  ["a longitude above 180", "21.5, 180.1"],
  ["60 minutes", "21°60′N 105°10′E"],
  ["60 seconds", "21°10′60″N 105°10′00″E"],
  ["a fraction before the minutes", "21.5°10′N 105°10′E"],
  ["a sign with a hemisphere", "-21.5N 105.8E"],
  ["two latitudes", "21.5N 10.5S"],
  ["one hemisphere letter", "21.5 S 105.8"],
  ["a label that contradicts the hemisphere", "lat 21.5E lon 10.5N"],
  ["X and Y", "X21.5 Y10.5"],
  ["an exponent", "1e1, 2e1"],
  ["a GeoJSON position, whose longitude comes first", "[10.5, 21.5]"],
  ["a UTM coordinate", "48N 587000 2325000"],
  ["words around numbers", "Route 66 12.5, 13.5"],
  ["a place name", "Hà Nội"],
  ["empty text", ""],
  ["a geo URI with only an address", "geo:0,0?q=Hanoi"],
  ["a geo URI in another reference system", "geo:21.5,105.8;crs=gcj02"],
  ["a short link", "https://maps.app.goo.gl/AbC123"],
  ["a link whose longitude comes first", "https://yandex.com/maps/?ll=37.62,55.75"],
  ["a link with a malformed escape", "https://maps.google.com/?q=%E0%A4%A"],
  ["very long text", "1 ".repeat(100_000)],
])("refuses %s", (_description, text) => {
  expect(parseCoordinate(text)).toBeNull();
});

test.each(["decimal", "dms"])("reads back the app's own %s format", (coordFormat) => {
  const createAngleArbitrary = (limitDeg) => fc.double({ min: -limitDeg, max: limitDeg, noNaN: true });
  fc.assert(
    fc.property(createAngleArbitrary(90), createAngleArbitrary(180), (lat, lng) => {
      expectPoint(formatCoordinate({ lat, lng }, coordFormat), lat, lng, 5);
    }),
    { seed: 2, numRuns: 500 },
  );
});
