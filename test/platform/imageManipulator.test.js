import nativeManipulator from "expo-image-manipulator/src/NativeImageManipulatorModule";
import { imageManipulator } from "../../src/platform/imageManipulator";

jest.mock("expo-image-manipulator/src/NativeImageManipulatorModule", () => ({ manipulate: jest.fn() }));

/** Like the native context, it chains, and each render reflects the transforms so far. */
function mockContext(sourceSize, saveError) {
  let size = sourceSize;
  const images = [];
  const context = {
    crop: jest.fn(() => context),
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const result = { ...size, uri: "file:///cache/ImageManipulator/out", base64: null };
      const saveAsync = jest.fn(() => (saveError ? Promise.reject(saveError) : Promise.resolve(result)));
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
    release: jest.fn(),
  };
  nativeManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

test("encodes a portrait photo as a JPEG whose longer side is maxSidePx", async () => {
  const { images } = mockContext({ width: 3024, height: 4032 });

  const result = await imageManipulator.encodeJpeg({ uri: "file:///a.heic", maxSidePx: 1600, quality: 0.8 });

  expect(result).toEqual({ uri: "file:///cache/ImageManipulator/out", width: 1200, height: 1600 });
  expect(images.at(-1).saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("crops a quarter of a 512 px tile to a 256 px PNG", async () => {
  const { context, images } = mockContext({ width: 512, height: 512 });
  const rectangle = { x: 0.5, y: 0, width: 0.5, height: 0.5 };

  const result = await imageManipulator.cropImage({ uri: "file:///tile", rectangle, size: 256, format: "png" });

  expect(context.crop).toHaveBeenCalledWith({ originX: 256, originY: 0, width: 256, height: 256 });
  expect(images.at(-1).saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "png" }));
  expect(result).toMatchObject({ width: 256, height: 256 });
});

test("releases the context and both bitmaps when the save fails", async () => {
  const { context, images } = mockContext({ width: 100, height: 100 }, new Error("ENOSPC"));

  await expect(imageManipulator.encodeJpeg({ uri: "file:///a.jpg", maxSidePx: 1600, quality: 0.8 })).rejects.toThrow(
    "ENOSPC",
  );

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});
