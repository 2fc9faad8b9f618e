import "./preview.css";
import { registerRootComponent } from "expo";
import { use, useEffect, useState } from "react";
import { useStore } from "zustand";
import App from "../App";
import { PremiumBanner } from "../src/components/premium/PremiumBanner";
import { createPreviewPlatform } from "./createPreviewPlatform";
import { loadFonts } from "./loadFonts";
import { DevPanel } from "./panel/DevPanel";
import { loadSampleData } from "./sampleData";
import { simulation } from "./simulation";

const FARMLAND_ZOOM = 15;

async function preparePlatform() {
  await loadFonts();
  const platform = await createPreviewPlatform();
  // A phone first shows the user's country. The preview's tiles show no country, so it starts over the fields.
  if (!(await platform.keyValueStorage.getItem("mapView"))) {
    const camera = { center: simulation.getState().position, zoom: FARMLAND_ZOOM };
    await platform.keyValueStorage.setItem("mapView", JSON.stringify({ state: { camera }, version: 1 }));
  }
  return platform;
}

const platformPromise = preparePlatform();

function Preview() {
  const platform = use(platformPromise);
  const textScale = useStore(simulation, (state) => state.textScale);
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    document.documentElement.style.fontSize = `${textScale * 100}%`;
  }, [textScale]);

  function handleReady(app) {
    const addSampleData = () => loadSampleData(app).finally(() => app.queryClient.invalidateQueries());
    // The browser's console and Playwright reach the running app through window.preview.
    window.preview = { ...app, simulation, PremiumBanner, loadSampleData: addSampleData };
    setPreview(window.preview);
  }

  return (
    <div className="preview">
      <div className="preview-phone">
        <App platform={platform} onReady={handleReady} />
      </div>
      {preview && <DevPanel app={preview} />}
    </div>
  );
}

registerRootComponent(Preview);
