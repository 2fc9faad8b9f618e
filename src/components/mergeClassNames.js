import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

// Without this list, tailwind-merge takes the project's font sizes for text colours.
const mergeConflicts = extendTailwindMerge({
  extend: {
    classGroups: {
      "font-size": [{ text: ["readout", "title", "heading", "row", "body", "caption"] }],
      rounded: [{ rounded: ["panel", "card", "button"] }],
    },
  },
});

/** Joins conditional class names; of two that set the same property, the later one wins. */
export function mergeClassNames(...classNames) {
  return mergeConflicts(clsx(classNames));
}
