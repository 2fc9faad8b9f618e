const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

// About 0.1 mm on the ground.
const STEPS_PER_DEGREE = 1e9;

function mixInteger(hash, integer) {
  const product = Math.imul(hash ^ integer, FNV_PRIME);
  return product ^ (product >>> 15);
}

/** Returns a 32-bit hash of a shape's rings. It is stored with each split, so its definition must not change. */
export function computeShapeHash({ points, holes = [] }) {
  let hash = FNV_OFFSET_BASIS;
  for (const ring of [points, ...holes]) {
    hash = mixInteger(hash, ring.length);
    for (const { lat, lng } of ring) {
      hash = mixInteger(mixInteger(hash, Math.round(lat * STEPS_PER_DEGREE)), Math.round(lng * STEPS_PER_DEGREE));
    }
  }
  return hash;
}
