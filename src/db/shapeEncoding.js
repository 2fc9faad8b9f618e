// A shape is stored as one JSON array of numbers: for each ring, the outline first, its vertex count and then the
// latitude and longitude of every vertex. It is not a BLOB, because expo-sqlite's web build returns the BLOBs of
// consecutive rows as views of one reused buffer.

export function flattenShape({ points, holes = [] }) {
  const values = [];
  for (const ring of [points, ...holes]) {
    values.push(ring.length);
    for (const { lat, lng } of ring) {
      // Adding 0 turns -0 into 0, as JSON does, so that a shape has the same hash before and after it is stored.
      values.push(lat + 0, lng + 0);
    }
  }
  return values;
}

export function unflattenShape(values) {
  const rings = [];
  let offset = 0;
  while (offset < values.length) {
    const ring = [];
    const endOffset = offset + 1 + 2 * values[offset];
    for (offset += 1; offset < endOffset; offset += 2) {
      ring.push({ lat: values[offset], lng: values[offset + 1] });
    }
    rings.push(ring);
  }
  return { points: rings[0], holes: rings.slice(1) };
}

/** Returns a 64-bit, non-cryptographic hash of the result of `flattenShape`, as text. */
export function hashFlatShape(values) {
  const words = new Uint32Array(new Float64Array(values).buffer);
  let lowHash = 0;
  let highHash = 0;
  for (let index = 0; index < words.length; index += 1) {
    lowHash = Math.imul(lowHash ^ (lowHash >>> 15) ^ words[index], 0x85ebca6b);
    highHash = Math.imul(highHash ^ (highHash >>> 13) ^ words[index], 0xc2b2ae35);
  }
  return [highHash, lowHash].map((hash) => (hash >>> 0).toString(16).padStart(8, "0")).join("");
}

/** Returns the value of `measurements.shape_hash` for `shape`. Splits store it, so its definition must not change. */
export function computeShapeHash(shape) {
  return hashFlatShape(flattenShape(shape));
}
