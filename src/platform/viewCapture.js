import { captureRef } from "react-native-view-shot";

export const viewCapture = {
  /** Resolves with a base64 PNG of a mounted view. A file result would land outside the cache directory on iOS. */
  capturePng: (viewRef) => captureRef(viewRef, { format: "png", result: "base64" }),
};
