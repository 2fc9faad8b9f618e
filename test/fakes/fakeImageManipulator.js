import { v4 as createUuid } from "uuid";
import { convertRectangleToPixels, fitImageSize } from "../../src/utils/imageGeometry";

/** Does the real image work with sharp, on the files of `fileSystem`. `crops` records each `cropImage` call. */
export function createFakeImageManipulator(fileSystem) {
  const crops = [];

  async function transformImage(uri, addTransforms) {
    // Loaded on first use, because most tests never touch an image.
    const sharp = require("sharp");
    const image = sharp(Buffer.from(await fileSystem.readBytes(uri))).autoOrient();
    const { autoOrient: sourceSize } = await image.metadata();
    const { data, info } = await addTransforms(image, sourceSize).toBuffer({ resolveWithObject: true });
    const outputUri = `${fileSystem.cacheDirectoryUri}ImageManipulator/${createUuid()}`;
    await fileSystem.writeBytes(outputUri, new Uint8Array(data));
    return { uri: outputUri, width: info.width, height: info.height };
  }

  return {
    encodeJpeg: ({ uri, maxSidePx, quality }) =>
      transformImage(uri, (image, sourceSize) =>
        image.resize({ ...fitImageSize(sourceSize, maxSidePx), fit: "fill" }).jpeg({ quality: quality * 100 }),
      ),

    cropImage({ uri, rectangle, size, format }) {
      crops.push({ uri, rectangle, size, format });
      return transformImage(uri, (image, sourceSize) => {
        const { originX, originY, width, height } = convertRectangleToPixels(rectangle, sourceSize);
        return image.extract({ left: originX, top: originY, width, height }).resize(size, size).toFormat(format);
      });
    },

    crops,
  };
}
