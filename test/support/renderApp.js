import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../App";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { FakeMapSurface } from "../fakes/FakeMapSurface";

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

/**
 * Mounts the real App, navigator and database, and resolves with `{ platform, services, stores, navigation }` and
 * `navigate(routeName, params)`.
 */
export async function renderApp(platform = createTestPlatform()) {
  let app;
  platform.MapSurface ??= FakeMapSurface;
  render(<App platform={platform} onReady={(readyApp) => (app = readyApp)} />);
  await waitFor(() => expect(app).toBeDefined());
  return { ...app, navigate: (routeName, params) => act(async () => app.navigation.navigate(routeName, params)) };
}

/** Unmounts the app and starts a new one on the same storage. */
export function restartApp({ platform }) {
  screen.unmount();
  return renderApp(platform);
}

/** Lays out the focused screen's map, which Jest does not do by itself, and resolves with its FakeMapSurface view. */
export async function findMap() {
  fireEvent(await screen.findByTestId("map-canvas"), "layout", { nativeEvent: { layout: PHONE_LAYOUT } });
  return screen.findByTestId("map-surface");
}

export async function tapMap(point) {
  const map = await findMap();
  await act(async () => map.props.onPress(point));
}

/** Presses the control with this accessible name, once it exists. */
export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
