/** Scales `{ width, height }` down, never up, until neither side exceeds `maxSidePx`. */
export function fitImageSize({ width, height }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Converts a rectangle in fractions of an image's sides to whole pixels. The result is at least one pixel square. */
export function convertRectangleToPixels({ x, y, width, height }, imageSize) {
  return {
    originX: Math.floor(x * imageSize.width),
    originY: Math.floor(y * imageSize.height),
    width: Math.max(1, Math.floor(width * imageSize.width)),
    height: Math.max(1, Math.floor(height * imageSize.height)),
  };
}
