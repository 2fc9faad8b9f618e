/**
 * Resolves with each visible text that an ellipsis truncates, and each Latin word that wraps between two letters or
 * exceeds its container. A phone would wrap the latter too.
 */
export function findTextOverflows(page) {
  return page.evaluate(() => {
    const overflows = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      const element = textNode.parentElement;
      if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) {
        continue;
      }
      const { textOverflow } = getComputedStyle(element);
      const isClamped = element.scrollHeight > 1.25 * element.clientHeight;
      if (textOverflow === "ellipsis" && (element.scrollWidth > element.clientWidth || isClamped)) {
        overflows.push(`truncated: ${element.textContent}`);
      }
      const { left, right } = element.getBoundingClientRect();
      const container = element.parentElement.getBoundingClientRect();
      if (container.width > 0 && (left < container.left - 1 || right > container.right + 1)) {
        overflows.push(`exceeds container: ${element.textContent}`);
      }
      for (const { 0: word, index } of textNode.data.matchAll(/\p{Script=Latin}+/gu)) {
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        if (new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1) {
          overflows.push(`wrapped: ${word}`);
        }
      }
    }
    return [...new Set(overflows)];
  });
}
