import { act, screen, waitFor } from "@testing-library/react-native";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeLocation } from "../fakes/fakeLocation";
import { findMap, pressControl, renderApp } from "../support/renderApp";
import { DEFAULT_ORIGIN } from "../support/shapes";

async function pressLocate(overrides) {
  const app = await renderApp(createTestPlatform({ location: createFakeLocation(overrides) }));
  await findMap();
  await pressControl("Show my location");
  return app;
}

async function deliverFix({ platform }, accuracyM) {
  await waitFor(() => expect(platform.location.isWatching()).toBe(true));
  await act(async () => platform.location.emitFix({ ...DEFAULT_ORIGIN, accuracyM }));
  await waitFor(() => expect(screen.getByTestId("map-surface").props.camera.center).toEqual(DEFAULT_ORIGIN));
  return screen.getByTestId("map-surface").props;
}

test("moves the map to the position and draws its accuracy circle", async () => {
  const { camera, drawing } = await deliverFix(await pressLocate(), 12);

  expect(camera.zoom).toBe(18);
  expect(drawing.circles).toContainEqual(expect.objectContaining({ center: DEFAULT_ORIGIN, radiusM: 12 }));
});

test("an approximate position is explained, and shown from farther away", async () => {
  const { camera } = await deliverFix(await pressLocate({ permission: "coarse" }), 2000);

  expect(camera.zoom).toBeLessThan(14);
  expect(await screen.findByText(/only roughly where you are/)).toBeOnTheScreen();
});

test("location services being off has its own message", async () => {
  await pressLocate({ isEnabled: false });

  expect(await screen.findByText(/location is switched off/)).toBeOnTheScreen();
});

test("the position is not watched behind another screen", async () => {
  const app = await pressLocate();
  await deliverFix(app, 5);

  await app.navigate("Settings");

  await waitFor(() => expect(app.platform.location.isWatching()).toBe(false));
});
