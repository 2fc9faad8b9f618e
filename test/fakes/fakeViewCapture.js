export const PNG_SIGNATURE_BASE64 = "iVBORw0KGgo=";

export function createFakeViewCapture() {
  return {
    async capturePng(viewRef) {
      if (!viewRef.current) {
        throw new Error("viewRef.current is null: the view is not mounted");
      }
      return PNG_SIGNATURE_BASE64;
    },
  };
}
