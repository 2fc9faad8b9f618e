const REVERSED_POLYNOMIAL = 0xedb88320;

/** Returns the remainder of each byte value after `bitCount` steps of the division. */
function createTable(bitCount) {
  return Int32Array.from({ length: 256 }, (_value, byte) => {
    let remainder = byte;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
      remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
    }
    return remainder;
  });
}

const CRC_TABLES = [8, 16, 24, 32].map(createTable);

/**
 * Continues the CRC-32 `previousCrc` over `bytes`. jszip can only verify a whole archive, without yielding.
 * Slicing-by-4 halves the time without a JIT. It assumes little-endian words, as on every Android and iOS device.
 */
export function computeCrc32(bytes, previousCrc = 0) {
  const [table8, table16, table24, table32] = CRC_TABLES;
  // The copy aligns the words.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >>> 2);
  let crc = ~previousCrc;
  for (let index = 0, { length } = words; index < length; index += 1) {
    crc ^= words[index];
    crc = table32[crc & 0xff] ^ table24[(crc >>> 8) & 0xff] ^ table16[(crc >>> 16) & 0xff] ^ table8[crc >>> 24];
  }
  for (const byte of bytes.subarray(words.byteLength)) {
    crc = table8[(crc ^ byte) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
