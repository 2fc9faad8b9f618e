// The native code cannot be compiled here. These tests fail when an install or an upgrade drops a part of the patch.
import { readFileSync } from "node:fs";

const readLibraryFile = (path) => readFileSync(`node_modules/react-native-maps/${path}`, "utf8");

test.each(["Polygon", "Polyline", "Circle", "UrlTile"])("Android passes a %s's zIndex to the map", (shapeName) => {
  expect(readLibraryFile(`android/src/main/java/com/rnmaps/fabric/${shapeName}Manager.java`)).toContain(
    "view.setZIndex(",
  );
});

test.each([
  ["reports ready when its camera is idle", "AIRGoogleMap.mm", /idleAtCameraPosition:[^}]*\[self didPrepareMap\]/],
  ["takes a snapshot from the view hierarchy", "AIRGoogleMap.mm", /\[self drawViewHierarchyInRect:/],
  ["exports a tile overlay's opacity", "AIRGoogleMapURLTileManager.m", /RCT_EXPORT_VIEW_PROPERTY\(opacity, float\)/],
  ["applies zIndex to a new tile layer", "AIRGoogleMapUrlTile.m", /_tileLayer\.zIndex = _zIndex/],
])("the iOS map %s", (_behavior, fileName, expectedPattern) => {
  expect(readLibraryFile(`ios/AirGoogleMaps/${fileName}`)).toMatch(expectedPattern);
});
