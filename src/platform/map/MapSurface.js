export function MapSurface() {
  return null;
}
