import { act, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { findMap, pressControl, renderApp } from "../support/renderApp";

async function renderWithToast(options) {
  const { stores } = await renderApp();
  await findMap();
  await act(async () => stores.overlays.getState().showToast("Message", options));
}

test("opening a sheet dismisses the keyboard and the toast", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderWithToast();

  await pressControl("More");

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByText("Message")).toBeNull();
});

test("the map's hint is hidden while a toast shows", async () => {
  const hint = /^(Find your land|Tap each corner)/;
  await renderWithToast({ action: { label: "Action", onPress: jest.fn() } });
  expect(screen.queryByText(hint)).toBeNull();

  await pressControl("Close");

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test("a toast with an action closes without running it", async () => {
  const onPress = jest.fn();
  await renderWithToast({ action: { label: "Action", onPress } });

  await pressControl("Close");

  expect(screen.queryByText("Message")).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});
