import { computeCrc32 } from "../../../src/utils/zip/crc32";

const encodeText = (text) => new TextEncoder().encode(text);

// The check value of CRC-32/ISO-HDLC.
const CHECK_VALUE = 0xcbf43926;

test("gives the standard check value", () => {
  expect(computeCrc32(encodeText("123456789"))).toBe(CHECK_VALUE);
});

test("continues over chunks", () => {
  expect(computeCrc32(encodeText("56789"), computeCrc32(encodeText("1234")))).toBe(CHECK_VALUE);
});

test("reads a view that starts between two words", () => {
  expect(computeCrc32(encodeText("x123456789y").subarray(1, -1))).toBe(CHECK_VALUE);
});
