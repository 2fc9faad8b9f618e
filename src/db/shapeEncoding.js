// A shape is stored as one JSON array of numbers: for each ring, the outline first, its vertex count and then the
// latitude and longitude of every vertex. It is not a BLOB, because expo-sqlite's web build returns the BLOBs of
// consecutive rows as views of one reused buffer.
import { mapSlices } from "../utils/mapSlices";

// Even, so that no slice ends inside a vertex.
const COORDINATES_PER_SLICE = 8192;

function flattenPoints(points) {
  const values = [];
  for (const { lat, lng } of points) {
    // Adding 0 turns -0 into 0, as JSON does, so that a shape has the same hash before and after it is stored.
    values.push(lat + 0, lng + 0);
  }
  return values;
}

/** Continues a 64-bit, non-cryptographic hash over `values`. Splits store the result, so it must not change. */
function extendHash([highHash, lowHash], values) {
  const words = new Uint32Array(new Float64Array(values).buffer);
  for (let index = 0; index < words.length; index += 1) {
    lowHash = Math.imul(lowHash ^ (lowHash >>> 15) ^ words[index], 0x85ebca6b);
    highHash = Math.imul(highHash ^ (highHash >>> 13) ^ words[index], 0xc2b2ae35);
  }
  return [highHash, lowHash];
}

/** Resolves with `text` for `measurement_shapes.rings` and `hash` for `measurements.shape_hash`. */
export async function encodeShape({ points, holes = [] }, passCheckpoint) {
  const texts = [];
  let hashWords = [0, 0];
  function appendValues(values) {
    texts.push(values.join());
    hashWords = extendHash(hashWords, values);
  }

  for (const ring of [points, ...holes]) {
    appendValues([ring.length]);
    await mapSlices(ring, passCheckpoint, (slice) => appendValues(flattenPoints(slice)));
  }
  return {
    text: `[${texts.join()}]`,
    hash: hashWords.map((word) => (word >>> 0).toString(16).padStart(8, "0")).join(""),
  };
}

function appendPoints(ring, values) {
  for (let index = 0; index < values.length; index += 2) {
    ring.push({ lat: values[index], lng: values[index + 1] });
  }
}

/** Resolves with the `{ points, holes }` of a `text` of `encodeShape`. */
export async function decodeShape(text, passCheckpoint) {
  const values = JSON.parse(text);
  const rings = [];
  for (let offset = 0; offset < values.length; offset += 1 + 2 * values[offset]) {
    const ring = [];
    const coordinates = values.slice(offset + 1, offset + 1 + 2 * values[offset]);
    await mapSlices(coordinates, passCheckpoint, (slice) => appendPoints(ring, slice), COORDINATES_PER_SLICE);
    rings.push(ring);
  }
  return { points: rings[0], holes: rings.slice(1) };
}
