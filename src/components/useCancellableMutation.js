import { useEffect, useRef, useState } from "react";
import { useExclusiveMutation } from "./useExclusiveMutation";

/**
 * `useExclusiveMutation` for long work: `mutationFn(variables, { signal, onProgress })`. The result also has `progress`, between
 * 0 and 1, and `cancel`. Leaving the screen cancels the work.
 */
export function useCancellableMutation({ mutationFn, ...options }) {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  const mutation = useExclusiveMutation({
    ...options,
    mutationFn(variables) {
      controllerRef.current = new AbortController();
      setProgress(0);
      const onProgress = (fraction) => setProgress(Math.floor(fraction * 100) / 100);
      return mutationFn(variables, { signal: controllerRef.current.signal, onProgress });
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...mutation, progress, cancel: () => controllerRef.current?.abort() };
}
