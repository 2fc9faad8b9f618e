import { act, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { renderMap } from "../support/mapScreen";
import { pressControl } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

function ThrowingSheet() {
  throw new Error("render failed");
}

test("a restart after a render error keeps the draft", async () => {
  jest.spyOn(console, "error").mockImplementation(noop);
  const { stores } = await renderMap(SQUARE_100_M);
  await act(async () => void stores.overlays.getState().openOverlay(ThrowingSheet));

  await pressControl("Restart");

  expect(await screen.findByText("1.00")).toBeOnTheScreen();
});
