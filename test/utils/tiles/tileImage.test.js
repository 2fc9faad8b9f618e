import sharp from "sharp";
import { createPlaceholderTileBytes } from "../../../src/utils/tiles/placeholderTile";
import { detectImageFormat } from "../../../src/utils/tiles/tileImage";

const encodeImage = (format) => sharp(createPlaceholderTileBytes()).toFormat(format).toBuffer();

describe.each(["png", "jpeg", "webp"])("%s", (format) => {
  test("is recognized, also with padding after it", async () => {
    const bytes = await encodeImage(format);

    expect(detectImageFormat(bytes)).toBe(format);
    expect(detectImageFormat(Buffer.concat([bytes, Buffer.alloc(100)]))).toBe(format);
  });

  test("is refused when cut at any length", async () => {
    const bytes = await encodeImage(format);

    expect([...bytes.keys()].filter((length) => detectImageFormat(bytes.subarray(0, length)))).toEqual([]);
  });
});

test("an error page is not an image", () => {
  expect(detectImageFormat(Buffer.from("<!doctype html><h1>Sign in to the Wi-Fi</h1>"))).toBeNull();
});
