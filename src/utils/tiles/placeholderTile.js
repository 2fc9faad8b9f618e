// A 256 × 256 grey PNG with a faint grid, which shows that the map moves.
const PLACEHOLDER_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEWnrbiWnKgNaI9FAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAQUlEQVR42u3WoQ0A" +
  "MAwDQY+ezVtQHJVGypmY3ACf81kqb90DAAAAALAO6AcAAAAAAPQDAAAAAAD6AQAAAACAYeACgL53n6m5LDoAAAAASUVORK5CYII=";

export function createPlaceholderTileBytes() {
  return Uint8Array.from(atob(PLACEHOLDER_BASE64), (character) => character.charCodeAt(0));
}
