import { NativeModules } from "react-native";
import { viewCapture } from "../../src/platform/viewCapture";

const VIEW_TAG = 42;

test("captures the referenced view as a base64 PNG", async () => {
  // jest-expo's preset mocks the native module.
  const { captureRef } = NativeModules.RNViewShot;
  captureRef.mockResolvedValue("iVBORw0KGgo=");

  const base64 = await viewCapture.capturePng({ current: VIEW_TAG });

  expect(base64).toBe("iVBORw0KGgo=");
  expect(captureRef).toHaveBeenCalledWith(VIEW_TAG, expect.objectContaining({ format: "png", result: "base64" }));
});
