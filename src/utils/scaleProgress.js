/** Returns the progress callback of a step that takes the whole from the fraction `start` to the fraction `end`. */
export function scaleProgress(onProgress, start, end) {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
