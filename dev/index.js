import "./preview.css";
import { registerRootComponent } from "expo";
import { use, useEffect, useState } from "react";
import { useStore } from "zustand";
import App from "../App";
import { createPreviewPlatform } from "./createPreviewPlatform";
import { loadFonts } from "./loadFonts";
import { DevPanel } from "./panel/DevPanel";
import { loadSampleData } from "./sampleData";
import { simulation } from "./simulation";

const platformPromise = loadFonts().then(createPreviewPlatform);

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
    window.preview = { ...app, simulation, loadSampleData: addSampleData };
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
