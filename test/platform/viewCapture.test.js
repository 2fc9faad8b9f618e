import { NativeModules } from "react-native";

const VIEW_TAG = 42;
const captureRef = jest.fn();

// The library reads its native module when it is first required.
NativeModules.RNViewShot = { captureRef };
const { viewCapture } = require("../../src/platform/viewCapture");

test("captures the referenced view as a base64 PNG", async () => {
  captureRef.mockResolvedValue("iVBORw0KGgo=");

  const base64 = await viewCapture.capturePng({ current: VIEW_TAG });

  expect(base64).toBe("iVBORw0KGgo=");
  expect(captureRef).toHaveBeenCalledWith(VIEW_TAG, expect.objectContaining({ format: "png", result: "base64" }));
});
