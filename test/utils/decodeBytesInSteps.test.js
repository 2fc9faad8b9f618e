import { decodeBytesInSteps } from "../../src/utils/decodeBytesInSteps";

test("keeps a character whose bytes span two steps, and awaits a checkpoint after each step", async () => {
  const text = "田".repeat(200_000);
  const passCheckpoint = jest.fn();

  expect(await decodeBytesInSteps(new TextEncoder().encode(text), "utf-8", passCheckpoint)).toBe(text);
  expect(passCheckpoint).toHaveBeenCalledTimes(3);
});

test("drops the byte order mark and replaces a truncated last character", async () => {
  expect(await decodeBytesInSteps(Uint8Array.of(0xef, 0xbb, 0xbf, 0x41, 0xe7), "utf-8", jest.fn())).toBe("A\uFFFD");
});
