import { screen } from "@testing-library/react-native";
import { getMainFigure, renderMap } from "../support/mapScreen";
import { pressControl } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

test("acceptance 2: choosing rai shows the square as 6.25 rai", async () => {
  await renderMap(SQUARE_100_M);

  await pressControl("Change area unit, now ha");
  await pressControl(/^Rai,/, "radio");

  expect(getMainFigure()).toHaveTextContent("6.25");
  expect(screen.getByRole("button", { name: "Change area unit, now rai" })).toBeOnTheScreen();
  expect(screen.getByText("6 rai 1 ngan 0 wa²")).toBeOnTheScreen();
});
