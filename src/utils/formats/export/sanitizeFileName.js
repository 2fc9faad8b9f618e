import { truncateUtf8 } from "./truncateUtf8";

const FALLBACK_NAME = "Hektami";
// File systems allow 255 bytes; the rest is left for a suffix and an extension.
const MAX_NAME_BYTE_COUNT = 150;
// Control characters, unpaired surrogates, bidirectional overrides, and what Windows forbids or a URI interprets.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069<>:"/\\|?*#%[\]{}^`]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns `name` as a file name without extension that Android, iOS and Windows accept. Letters of any script stay. */
export function sanitizeFileName(name) {
  const safeText = name.replace(UNSAFE_CHARACTER_PATTERN, " ").replace(/\s+/g, " ").normalize("NFC");
  const fileName = truncateUtf8(safeText.replace(/^[. ]+/, ""), MAX_NAME_BYTE_COUNT).replace(/[. ]+$/, "");
  return WINDOWS_DEVICE_NAME_PATTERN.test(fileName) ? `_${fileName}` : fileName || FALLBACK_NAME;
}
