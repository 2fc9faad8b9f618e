const TRAILER_SEARCH_BYTE_COUNT = 1024;

function hasText(bytes, offset, text) {
  for (let index = 0; index < text.length; index += 1) {
    if (bytes[offset + index] !== text.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

/** Some servers pad an image, so its end marker need not be the last bytes. */
function hasTrailer(bytes, text) {
  const firstOffset = Math.max(0, bytes.length - TRAILER_SEARCH_BYTE_COUNT);
  for (let offset = bytes.length - text.length; offset >= firstOffset; offset -= 1) {
    if (hasText(bytes, offset, text)) {
      return true;
    }
  }
  return false;
}

function hasWholeRiffChunk(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 <= bytes.length;
}

/**
 * Returns "png", "jpeg" or "webp" for a complete image, and null for anything else: an error page, or an image that a
 * dropped connection cut short.
 */
export function detectImageFormat(bytes) {
  if (hasText(bytes, 0, "\x89PNG") && hasTrailer(bytes, "IEND\xae\x42\x60\x82")) {
    return "png";
  }
  if (hasText(bytes, 0, "\xff\xd8\xff") && hasTrailer(bytes, "\xff\xd9")) {
    return "jpeg";
  }
  return hasText(bytes, 0, "RIFF") && hasText(bytes, 8, "WEBP") && hasWholeRiffChunk(bytes) ? "webp" : null;
}
