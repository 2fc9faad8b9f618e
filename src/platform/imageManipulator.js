import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { convertRectangleToPixels, fitImageSize } from "../utils/imageGeometry";

/** Decodes `uri`, applies `addTransforms(context, sourceSize)`, and saves the result in the cache directory. */
async function transformImage(uri, addTransforms, saveOptions) {
  const context = ImageManipulator.manipulate(uri);
  // The garbage collector does not see a native bitmap's size, so each one is released explicitly.
  const sharedObjects = [context];
  try {
    const source = await context.renderAsync();
    sharedObjects.push(source);
    addTransforms(context, { width: source.width, height: source.height });
    const output = await context.renderAsync();
    sharedObjects.push(output);
    const { uri: outputUri, width, height } = await output.saveAsync(saveOptions);
    return { uri: outputUri, width, height };
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}

/** Both functions resolve with the `{ uri, width, height }` of a new file, which the caller moves or deletes. */
export const imageManipulator = {
  /** The output is encoded from upright pixels, so it has none of the source's EXIF. `quality` is between 0 and 1. */
  encodeJpeg: ({ uri, maxSidePx, quality }) =>
    transformImage(uri, (context, sourceSize) => context.resize(fitImageSize(sourceSize, maxSidePx)), {
      format: SaveFormat.JPEG,
      compress: quality,
    }),

  /** Scales `rectangle`, `{ x, y, width, height }` in fractions of the sides, to `size` pixels square. */
  cropImage: ({ uri, rectangle, size, format }) =>
    transformImage(
      uri,
      (context, sourceSize) =>
        context.crop(convertRectangleToPixels(rectangle, sourceSize)).resize({ width: size, height: size }),
      { format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.9 },
    ),
};
