// The XYZ grid. A tile is `{ z, x, y }`, with x growing eastwards from the antimeridian and y southwards.
import { clamp, range } from "es-toolkit";
import { projectLatitude } from "../geometry/viewport";

export const TILE_SIZE_PX = 256;

function wrapColumn(column, z) {
  const gridSize = 2 ** z;
  return ((column % gridSize) + gridSize) % gridSize;
}

function findUnwrappedColumn(lng, z) {
  return Math.floor(((lng + 180) / 360) * 2 ** z);
}

export function findTileRow(lat, z) {
  return clamp(Math.floor(projectLatitude(lat) * 2 ** z), 0, 2 ** z - 1);
}

export function findTile({ lat, lng }, z) {
  return { z, x: wrapColumn(findUnwrappedColumn(lng, z), z), y: findTileRow(lat, z) };
}

/** `west` and `east` may lie beyond ±180, and so may the columns, which `listRowTiles` wraps. */
export function findColumnSpan(west, east, z, marginTileCount = 0) {
  const firstColumn = findUnwrappedColumn(west, z) - marginTileCount;
  const lastColumn = findUnwrappedColumn(east, z) + marginTileCount;
  return { firstColumn, columnCount: Math.min(lastColumn - firstColumn + 1, 2 ** z) };
}

export function listRowTiles({ z, y, firstColumn, columnCount }) {
  return range(firstColumn, firstColumn + columnCount).map((column) => ({ z, x: wrapColumn(column, z), y }));
}

/** Lists the tiles at zoom `z` that touch `bounds`, and `marginTileCount` more on every side. */
export function listTilesInBounds({ south, west, north, east }, z, marginTileCount = 0) {
  const firstRow = Math.max(findTileRow(north, z) - marginTileCount, 0);
  const lastRow = Math.min(findTileRow(south, z) + marginTileCount, 2 ** z - 1);
  const columnSpan = findColumnSpan(west, east, z, marginTileCount);
  return range(firstRow, lastRow + 1).flatMap((y) => listRowTiles({ z, y, ...columnSpan }));
}

/** Returns the tile at `ancestorZoom` that contains `tile`, which is `tile` itself at its own zoom. */
export function findAncestor({ z, x, y }, ancestorZoom) {
  return { z: ancestorZoom, x: x >> (z - ancestorZoom), y: y >> (z - ancestorZoom) };
}

/** Returns the part of its ancestor's image that `tile` covers, in fractions of the image's sides. */
export function computeCropRectangle({ z, x, y }, ancestorZoom) {
  const scale = 2 ** (z - ancestorZoom);
  return { x: (x % scale) / scale, y: (y % scale) / scale, width: 1 / scale, height: 1 / scale };
}

/** Returns the tile's key in the database, which is also its file's path inside the tile directory. */
export function formatTilePath(sourceId, { z, x, y }) {
  return `${sourceId}/${z}/${x}/${y}`;
}
