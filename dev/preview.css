.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}

.preview-phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
}

.dev-panel {
  display: none;
}

/* A window wider than a tablet frames the app at phone size, beside the dev panel. */
@media (min-width: 840px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dde1e9;
  }

  .preview-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 28px;
    box-shadow: 0 12px 40px #0f172a40;
  }

  .dev-panel {
    display: grid;
    gap: 10px;
    width: 300px;
    max-height: calc(100vh - 24px);
    padding: 16px;
    overflow: auto;
    border-radius: 20px;
    background: white;
    font: 500 13px Inter;
  }
}

.dev-panel h2 {
  font-size: 17px;
  font-weight: 800;
}

.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.dev-panel :is(button, select, input) {
  padding: 6px 10px;
  border-radius: 8px;
  background: #e6edfd;
  color: #1d4ed8;
  font: 600 13px Inter;
}

.dev-panel button:disabled {
  opacity: 0.4;
}

/* At a fractional zoom or pixel ratio, the background would show between the tiles' antialiased edges. */
.leaflet-container canvas.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

/* A phone draws no focus ring round a text field. */
.preview-phone :is(input, textarea) {
  outline: none;
}
