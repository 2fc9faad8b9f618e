import { differenceBy, sortBy } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";

const HANDOVER_MS = 500;

const getKey = ({ key }) => key;

/**
 * A mounted overlay never shows a file that it once found missing, so new files need a new overlay. This returns
 * `overlays` together with those that they replace, for as long as the new ones need to read their files.
 */
export function useOverlayHandover(overlays) {
  const [mountedOverlays, setMountedOverlays] = useState(overlays);
  const nextOverlays = useMemo(() => {
    const replacedOverlays = differenceBy(mountedOverlays, overlays, getKey).filter((replaced) =>
      overlays.some(({ urlTemplate }) => urlTemplate === replaced.urlTemplate),
    );
    return sortBy([...replacedOverlays, ...overlays], ["zIndex"]);
  }, [mountedOverlays, overlays]);

  if (nextOverlays.map(getKey).join() !== mountedOverlays.map(getKey).join()) {
    setMountedOverlays(nextOverlays);
  }

  const isHandingOver = nextOverlays.length > overlays.length;
  useEffect(() => {
    if (isHandingOver) {
      const timer = setTimeout(() => setMountedOverlays(overlays), HANDOVER_MS);
      return () => clearTimeout(timer);
    }
  }, [isHandingOver, overlays]);

  return { tileOverlays: mountedOverlays, isHandingOver };
}
