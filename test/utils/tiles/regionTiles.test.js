import { minBy, range } from "es-toolkit";
import fc from "fast-check";
import { measureEdge } from "../../../src/utils/geometry/geodesic";
import { countRegionTiles, listRegionTiles } from "../../../src/utils/tiles/regionTiles";

const formatTile = ({ z, x, y }) => `${z}/${x}/${y}`;

// The formulas of the OpenStreetMap wiki's "Slippy map tilenames".
const convertColumnToLng = (x, z) => (x / 2 ** z) * 360 - 180;
const convertRowToLat = (y, z) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;

/** Returns the geodesic distance from the region's center to the nearest point of the tile. `x` may be unwrapped. */
function measureTileDistanceM({ centerLat, centerLng }, { z, x, y }) {
  const lng = Math.min(Math.max(centerLng, convertColumnToLng(x, z)), convertColumnToLng(x + 1, z));
  const [south, north] = [convertRowToLat(y + 1, z), convertRowToLat(y, z)];
  const latitudes = [...range(21).map((step) => south + ((north - south) * step) / 20), centerLat];
  const distancesM = latitudes
    .filter((lat) => lat >= south - 1e-12 && lat <= north + 1e-12)
    .map((lat) => measureEdge({ lat: centerLat, lng: centerLng }, { lat, lng }).lengthM);
  return minBy(distancesM, (distanceM) => distanceM);
}

test("lists exactly the tiles within the geodesic radius", () => {
  const regions = fc.record({
    centerLat: fc.double({ min: -70, max: 70, noNaN: true }),
    centerLng: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(-180, 179.999)),
    radiusKm: fc.double({ min: 0.5, max: 4, noNaN: true }),
    minZoom: fc.integer({ min: 10, max: 14 }),
  });
  fc.assert(
    fc.property(regions, (partialRegion) => {
      const z = partialRegion.minZoom;
      const region = { ...partialRegion, maxZoom: z };
      const tiles = listRegionTiles(region);
      const listedKeys = new Set(tiles.map(formatTile));
      const centerColumn = Math.floor(((region.centerLng + 180) / 360) * 2 ** z);
      for (const y of range(tiles[0].y - 1, tiles.at(-1).y + 2)) {
        for (const x of range(centerColumn - 6, centerColumn + 7)) {
          const marginM = region.radiusKm * 1000 - measureTileDistanceM(region, { z, x, y });
          if (Math.abs(marginM) > 0.5) {
            expect(listedKeys.has(formatTile({ z, x: (x + 2 ** z) % 2 ** z, y }))).toBe(marginM > 0);
          }
        }
      }
      expect(listedKeys.size).toBe(tiles.length);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test("wraps columns across the antimeridian", () => {
  const tiles = listRegionTiles({ centerLat: -16.8, centerLng: 179.999, radiusKm: 1, minZoom: 10, maxZoom: 10 });

  expect(tiles.map(formatTile)).toEqual(["10/1023/560", "10/0/560"]);
});

test("counts the same tiles that it lists", () => {
  const region = { centerLat: 47, centerLng: -99, radiusKm: 2.5, minZoom: 10, maxZoom: 19 };

  expect(countRegionTiles(region)).toBe(listRegionTiles(region).length);
});

test("counts the largest region as its area over the area of a tile", () => {
  const tileSideM = 40_075_016.686 / 2 ** 19;
  const tileCount = countRegionTiles({ centerLat: 0, centerLng: 10, radiusKm: 20, minZoom: 19, maxZoom: 19 });

  expect(tileCount / ((Math.PI * 20_000 ** 2) / tileSideM ** 2)).toBeCloseTo(1.01, 2);
});

test("stays inside the grid at its northern edge", () => {
  const tiles = listRegionTiles({ centerLat: 85.05, centerLng: 0, radiusKm: 20, minZoom: 10, maxZoom: 10 });

  expect(Math.min(...tiles.map(({ y }) => y))).toBe(0);
});
