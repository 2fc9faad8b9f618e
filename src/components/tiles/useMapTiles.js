// PLACEHOLDER
export function useMapTiles() {
  return { mapType: "satellite", tileOverlays: [], status: {}, prefetchViewport() {} };
}
