const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_value, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** Continues the CRC-32 `previousCrc` over `bytes`. jszip can only verify a whole archive, without yielding. */
export function computeCrc32(bytes, previousCrc = 0) {
  const table = CRC_TABLE;
  let crc = ~previousCrc;
  for (let index = 0, { length } = bytes; index < length; index += 1) {
    crc = table[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
