/** Maps with an asynchronous function, one item at a time, so that a checkpoint pauses the whole loop. */
export async function mapInSeries(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(await mapItem(item, results.length));
  }
  return results;
}
