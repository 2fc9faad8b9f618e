// Expo's global TextDecoder knows only UTF-8, and builds an array element for every byte.
import { TextDecoder } from "@exodus/bytes/encoding.js";

const BYTES_PER_STEP = 256 * 1024;

/** Resolves with the text of `bytes`, without its byte order mark. `encoding` is a label of the Encoding Standard. */
export async function decodeBytesInSteps(bytes, encoding, passCheckpoint) {
  const decoder = new TextDecoder(encoding);
  let text = "";
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    text += decoder.decode(bytes.subarray(offset, offset + BYTES_PER_STEP), { stream: true });
    await passCheckpoint();
  }
  return text + decoder.decode();
}
