// Renders the real MapSurface and react-native-maps over a mock of the library's native module and commands.
import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { EMPTY_DRAWING } from "../../src/utils/geometry/mapDrawing";

export const mockMapModule = { getCamera: jest.fn(), getCoordinateForPoint: jest.fn(), takeSnapshot: jest.fn() };
export const mockMapCommands = { setCamera: jest.fn(), animateCamera: jest.fn() };

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({ __esModule: true, default: mockMapModule }));
jest.mock("react-native-maps/src/specs/NativeComponentMapView", () => ({
  __esModule: true,
  default: require("react-native").requireNativeComponent("NativeMap"),
  Commands: mockMapCommands,
}));
jest.mock("react-native-maps/src/specs/NativeComponentGoogleMapView", () =>
  require("react-native-maps/src/specs/NativeComponentMapView"),
);
require("react-native").UIManager.hasViewManagerConfig = (name) => name.startsWith("AIR");

export const { MapSurface } = require("../../src/platform/map/MapSurface");

export function getNativeMap() {
  return screen.UNSAFE_getByType("NativeMap");
}

export function emitMapEvent(propName, nativeEvent = {}) {
  return act(async () => void getNativeMap().props[propName]({ nativeEvent }));
}

/** Returns the surface's props, and `update(changes)` to render it again with other ones. */
export function renderMapSurface(overrides = {}) {
  const props = {
    ref: createRef(),
    initialCamera: { center: { lat: 21, lng: 105.8 }, zoom: 17 },
    padding: { top: 100, right: 0, bottom: 240, left: 0 },
    isInteractive: true,
    mapType: "satellite",
    tileOverlays: [],
    drawing: EMPTY_DRAWING,
    onPress: jest.fn(),
    onCameraMove: jest.fn(),
    onCameraIdle: jest.fn(),
    onTilesLoaded: jest.fn(),
    ...overrides,
  };
  render(<MapSurface {...props} />);
  return { ...props, update: (changes) => screen.rerender(<MapSurface {...props} {...changes} />) };
}
