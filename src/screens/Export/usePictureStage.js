import { delay, withTimeout } from "es-toolkit";
import { createRef, useState } from "react";
import { useLocalizer, usePlatform } from "../../state/AppContext";
import { throwIfCancelled } from "../../utils/scheduling";
import { MapStage } from "./MapStage";
import { PictureCard } from "./PictureCard";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 10_000;
// A view is drawn a few frames after it reports that it has loaded.
const SETTLE_MS = 200;

/** Resolves with true once `isReady()` has held for SETTLE_MS, and with false after TIMEOUT_MS. */
async function waitUntil(isReady, signal) {
  let readyDurationMs = 0;
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await delay(POLL_INTERVAL_MS);
    throwIfCancelled(signal);
    readyDurationMs = isReady() ? readyDurationMs + POLL_INTERVAL_MS : 0;
    if (readyDurationMs >= SETTLE_MS) {
      return true;
    }
  }
  return false;
}

/**
 * Puts the views that a PDF or PNG needs on screen, and captures them. Render `stageView`, and pass
 * `createStage(signal)` to the export service.
 */
export function usePictureStage() {
  const { viewCapture } = usePlatform();
  const { t } = useLocalizer();
  const [stageView, setStageView] = useState(null);

  function createStage(signal) {
    let mapCount = 0;
    let hasMapFailed = false;

    async function takeSnapshot(map) {
      const { mapType, attribution } = map.getTileStatus();
      const credits = [mapType !== "none" && t("report.googleAttribution"), attribution].filter(Boolean);
      const viewport = map.getViewport();
      return { imageUri: await withTimeout(map.takeSnapshot, TIMEOUT_MS), viewport, attribution: credits.join(" · ") };
    }

    async function captureMap({ bounds, renderOverlay }) {
      // A report of 100 plots must not wait out the timeout 100 times.
      if (hasMapFailed) {
        return null;
      }
      const mapRef = createRef();
      let hasBaseMapLoaded = false;
      function isMapSettled() {
        const status = mapRef.current?.getTileStatus();
        return status && !status.isLoading && (!status.hasImagery || status.mapType === "none" || hasBaseMapLoaded);
      }

      const mapProps = { mapRef, bounds, renderOverlay, onTilesLoaded: () => (hasBaseMapLoaded = true) };
      setStageView(<MapStage key={mapCount++} {...mapProps} />);
      hasMapFailed = !(await waitUntil(isMapSettled, signal));
      if (hasMapFailed || !mapRef.current.getTileStatus().hasImagery) {
        return null;
      }
      const snapshot = await takeSnapshot(mapRef.current).catch(() => null);
      hasMapFailed = !snapshot;
      return snapshot;
    }

    async function captureCard(card) {
      const cardRef = createRef();
      let hasLayout = false;
      let hasImage = !card.picture.imageUri;
      const handlers = { onLayout: () => (hasLayout = true), onImageLoad: () => (hasImage = true) };
      setStageView(<PictureCard cardRef={cardRef} {...card} {...handlers} />);
      if (!(await waitUntil(() => hasLayout && hasImage, signal))) {
        throw new Error(`PictureCard was not ready in ${TIMEOUT_MS} ms: hasLayout ${hasLayout}, hasImage ${hasImage}`);
      }
      return viewCapture.capturePng(cardRef);
    }

    return { captureMap, captureCard };
  }

  return { stageView, createStage, clearStage: () => setStageView(null) };
}
