// A shape is stored as little-endian 64-bit floats. Each ring, the outline first, is its vertex count followed by the
// latitude and longitude of every vertex.

export function encodeShape({ points, holes }) {
  const rings = [points, ...holes];
  const values = new Float64Array(rings.reduce((valueCount, ring) => valueCount + 1 + 2 * ring.length, 0));
  let offset = 0;
  for (const ring of rings) {
    values[offset++] = ring.length;
    for (const { lat, lng } of ring) {
      // Adding 0 turns -0 into 0, as the JSON of a backup does, so that the hash survives a restore.
      values[offset++] = lat + 0;
      values[offset++] = lng + 0;
    }
  }
  return new Uint8Array(values.buffer);
}

export function decodeShape(bytes) {
  // The copy starts at offset 0 of its buffer, which a Float64Array needs for alignment.
  const values = new Float64Array(new Uint8Array(bytes).buffer);
  const rings = [];
  let offset = 0;
  while (offset < values.length) {
    const ring = [];
    const vertexCount = values[offset++];
    while (ring.length < vertexCount) {
      ring.push({ lat: values[offset++], lng: values[offset++] });
    }
    rings.push(ring);
  }
  return { points: rings[0], holes: rings.slice(1) };
}

/** Returns a 64-bit, non-cryptographic hash of the bytes from `encodeShape`, as text. */
export function hashEncodedShape(bytes) {
  const words = new Uint32Array(bytes.buffer);
  let lowHash = 0;
  let highHash = 0;
  for (let index = 0; index < words.length; index += 1) {
    lowHash = Math.imul(lowHash ^ (lowHash >>> 15) ^ words[index], 0x85ebca6b);
    highHash = Math.imul(highHash ^ (highHash >>> 13) ^ words[index], 0xc2b2ae35);
  }
  return [highHash, lowHash].map((hash) => (hash >>> 0).toString(16).padStart(8, "0")).join("");
}

/** Returns the value of `measurements.shape_hash` for `shape`. It is the same on every device. */
export function computeShapeHash(shape) {
  return hashEncodedShape(encodeShape(shape));
}
