import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

/** Returns a file's encoding by its byte order mark or its XML declaration, and otherwise UTF-8. */
export function detectEncoding(bytes) {
  const encoding = getEncoding(bytes, { defaultEncoding: "utf-8" });
  // The Encoding Standard gives this name to ISO-2022-KR and others that it has no decoder for.
  return encoding === "replacement" ? "utf-8" : encoding;
}

/** Decodes a small file in one step. */
export function decodeText(bytes) {
  return new TextDecoder(detectEncoding(bytes)).decode(bytes);
}
