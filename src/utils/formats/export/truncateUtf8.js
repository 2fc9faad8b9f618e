// A base character with its combining marks, and with whatever a zero-width joiner attaches to it.
const CHARACTER_PATTERN = /[^](?:\p{M}|\u200D[^])*/gu;

/** Returns the longest prefix of `text` that ends between two characters and takes at most `maxByteCount` as UTF-8. */
export function truncateUtf8(text, maxByteCount) {
  const encoder = new TextEncoder();
  if (encoder.encode(text).length <= maxByteCount) {
    return text;
  }
  let prefix = "";
  let byteCount = 0;
  for (const character of text.match(CHARACTER_PATTERN)) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) {
      break;
    }
    prefix += character;
  }
  return prefix;
}
