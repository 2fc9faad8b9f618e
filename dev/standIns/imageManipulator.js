import { v4 as createUuid } from "uuid";
import { convertRectangleToPixels, fitImageSize } from "../../src/utils/imageGeometry";

/** Does the image work on a canvas. */
export function createPreviewImageManipulator(fileSystem) {
  const decodeImage = async (uri) => createImageBitmap(new Blob([await fileSystem.readBytes(uri)]));

  async function saveRegion(bitmap, region, { width, height }, encodeOptions) {
    const canvas = new OffscreenCanvas(width, height);
    const { originX, originY } = region;
    canvas.getContext("2d").drawImage(bitmap, originX, originY, region.width, region.height, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob(encodeOptions);
    const uri = `${fileSystem.cacheDirectoryUri}ImageManipulator/${createUuid()}`;
    await fileSystem.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
    return { uri, width, height };
  }

  return {
    async encodeJpeg({ uri, maxSidePx, quality }) {
      const bitmap = await decodeImage(uri);
      const region = { originX: 0, originY: 0, width: bitmap.width, height: bitmap.height };
      return saveRegion(bitmap, region, fitImageSize(bitmap, maxSidePx), { type: "image/jpeg", quality });
    },

    async cropImage({ uri, rectangle, size, format }) {
      const bitmap = await decodeImage(uri);
      const region = convertRectangleToPixels(rectangle, bitmap);
      return saveRegion(bitmap, region, { width: size, height: size }, { type: `image/${format}` });
    },
  };
}
