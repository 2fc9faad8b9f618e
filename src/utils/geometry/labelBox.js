// A box is `{ x, y, width, height }` around its center, in screen points.
import { sumBy } from "es-toolkit";

// The size of the MapLabel component.
const LABEL_HEIGHT = 24;
const LABEL_PADDING = 16;
const CHARACTER_WIDTH = 7.5;
const WIDE_CHARACTER_WIDTH = 12;
// From the CJK radicals up: Chinese, Japanese, Korean and emoji.
const FIRST_WIDE_CODE_POINT = 0x2e80;

const estimateCharacterWidth = (character) =>
  character.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH;

/** Returns the `{ width, height }` of a map label that shows `text`. */
export function estimateLabelSize(text) {
  return { width: LABEL_PADDING + sumBy([...text], estimateCharacterWidth), height: LABEL_HEIGHT };
}

export function areBoxesOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

export function isBoxInsidePadding({ x, y, width, height }, { padding, ...viewport }) {
  return (
    x - width / 2 >= padding.left &&
    x + width / 2 <= viewport.width - padding.right &&
    y - height / 2 >= padding.top &&
    y + height / 2 <= viewport.height - padding.bottom
  );
}
