// @exodus/bytes takes a global Buffer to mean Node, and then expects more of TextDecoder than Expo's UTF-8 polyfill
// gives. A phone has no Buffer, so there the library uses its own decoders, and so must these tests.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding.js");
  } finally {
    globalThis.Buffer = Buffer;
  }
});
