import { screen } from "@testing-library/react-native";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeLocation } from "../fakes/fakeLocation";
import { findMap, pressControl, renderApp } from "../support/renderApp";

test("acceptance 12: with location denied, locate-me points to the settings and the map stays in place", async () => {
  const { platform } = await renderApp(createTestPlatform({ location: createFakeLocation({ permission: "denied" }) }));
  const { camera } = (await findMap()).props;

  await pressControl("Show my location");

  expect(await screen.findByText("Location off — enable in settings")).toBeOnTheScreen();
  expect((await findMap()).props.camera).toEqual(camera);
  await pressControl("Open settings");
  expect(platform.device.systemSettingsOpenCount).toBe(1);
});
