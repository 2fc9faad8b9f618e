import { isEqual } from "es-toolkit";
import { useEffect, useState } from "react";
import { computeSplit } from "../../utils/geometry/split/computeSplit";

// Longer than the pause between two keystrokes, so that "150" is not first split as 1 m and 15 m.
const PREVIEW_DELAY_MS = 250;

function attemptSplit(shape, settings) {
  try {
    return { shape, settings, split: computeSplit(shape, settings.kind, settings.parameters) };
  } catch (error) {
    return { shape, settings, error };
  }
}

/**
 * Returns `{ split, error, isPending, flushPreview }` for `settings`, which is null while the form is invalid. While
 * `isPending`, `split` is the previous result of the same kind; `flushPreview()` returns the current one without the
 * delay, or undefined on an error. `status` supplies the first result when a split is saved.
 */
export function useSplitPreview(shape, settings, status) {
  const [result, setResult] = useState(status.split && { shape, settings: status.lastSettings, split: status.split });
  const isPending = settings !== null && !(result?.shape === shape && isEqual(result.settings, settings));

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setResult(attemptSplit(shape, settings)), PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, shape, settings]);

  function flushPreview() {
    const currentResult = isPending ? attemptSplit(shape, settings) : result;
    setResult(currentResult);
    return currentResult.split;
  }

  const isComparable = result?.shape === shape && result.settings.kind === settings?.kind;
  return {
    split: (isComparable && result.split) || null,
    error: (isComparable && !isPending && result.error) || null,
    isPending,
    flushPreview,
  };
}
