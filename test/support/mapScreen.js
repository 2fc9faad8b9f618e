import { act, fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { findMap, pressControl, renderApp, tapMap } from "./renderApp";
import { DEFAULT_ORIGIN } from "./shapes";

/** At this zoom a 100 m edge is about 180 screen points long. */
export const FIELD_CAMERA = { center: DEFAULT_ORIGIN, zoom: 18 };

export async function tapPoints(points) {
  for (const point of points) {
    await tapMap(point);
  }
}

/** Mounts the app with the map over the test shapes, and taps `points`. */
export async function renderMap(points = [], platform = createTestPlatform()) {
  const app = await renderApp(platform);
  await findMap();
  await app.navigate("Map", { camera: FIELD_CAMERA });
  await tapPoints(points);
  return app;
}

export async function enterName(name) {
  const field = await screen.findByLabelText("Name");
  await act(async () => fireEvent.changeText(field, name));
}

export async function saveDrawing(name) {
  await pressControl("Save");
  await enterName(name);
  await pressControl("Save");
}

export function getMainFigure() {
  return screen.getByTestId("main-figure");
}

export function getReadoutDetail() {
  return screen.getByTestId("readout-detail");
}

/** Returns `emit(handlerName, translationX, translationY)`, which plays one event of a handle's pan gesture. */
export function getPanGesture(testId) {
  return (handlerName, translationX = 0, translationY = 0) =>
    act(async () => getByGestureTestId(testId).handlers[handlerName]({ translationX, translationY }, true));
}
