/* The positioning that Leaflet needs. Its own style sheet refers to images, which Metro cannot load and warns about. */
.leaflet-container {
  overflow: hidden;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

.leaflet-container :is(.leaflet-pane, .leaflet-pane > svg, .leaflet-layer, .leaflet-tile-container, .leaflet-tile) {
  position: absolute;
  top: 0;
  left: 0;
  max-width: none;
  transform-origin: 0 0;
  pointer-events: none;
}

.leaflet-tile-pane {
  z-index: 1;
}

.leaflet-overlay-pane {
  z-index: 2;
}

.leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}
