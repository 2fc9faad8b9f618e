/** For work of a few arithmetic operations an item. Work that formats text or measures geodesics needs shorter slices. */
const DEFAULT_SLICE_LENGTH = 4096;

/** Resolves with `mapSlice(slice, startIndex)` for each consecutive slice of `items`, and passes a checkpoint after each. */
export async function mapSlices(items, passCheckpoint, mapSlice, sliceLength = DEFAULT_SLICE_LENGTH) {
  const results = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += sliceLength) {
    results.push(mapSlice(items.slice(startIndex, startIndex + sliceLength), startIndex));
    await passCheckpoint();
  }
  return results;
}
