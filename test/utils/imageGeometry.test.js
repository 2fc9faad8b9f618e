import { convertRectangleToPixels, fitImageSize } from "../../src/utils/imageGeometry";

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 20_000, height: 2 },
    { width: 1600, height: 1 },
  ],
])("fits %j into 1,600 px as %j", (size, expected) => {
  expect(fitImageSize(size, 1600)).toEqual(expected);
});

test("keeps a rectangle smaller than a pixel inside the image", () => {
  const rectangle = { x: 511 / 512, y: 511 / 512, width: 1 / 512, height: 1 / 512 };

  expect(convertRectangleToPixels(rectangle, { width: 256, height: 256 })).toEqual({
    originX: 255,
    originY: 255,
    width: 1,
    height: 1,
  });
});
