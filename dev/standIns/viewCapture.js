import { toPng } from "html-to-image";

const PHONE_PIXEL_RATIO = 3;

export function createPreviewViewCapture() {
  return {
    async capturePng(viewRef) {
      const dataUri = await toPng(viewRef.current, { pixelRatio: PHONE_PIXEL_RATIO });
      return dataUri.split(",")[1];
    },
  };
}
