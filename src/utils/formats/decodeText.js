import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

/** Decodes a file by its byte order mark or its XML declaration, and otherwise as UTF-8. */
export function decodeText(bytes) {
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: "utf-8" }));
}
