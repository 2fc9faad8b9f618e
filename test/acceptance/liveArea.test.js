import { screen } from "@testing-library/react-native";
import { getMainFigure, getReadoutDetail, renderMap } from "../support/mapScreen";
import { SQUARE_100_M } from "../support/shapes";

test("acceptance 1: four corners of a 100 m square read 1.00 ha and 400 m", async () => {
  await renderMap(SQUARE_100_M);

  expect(getMainFigure()).toHaveTextContent("1.00");
  expect(screen.getByRole("button", { name: "Change area unit, now ha" })).toBeOnTheScreen();
  expect(getReadoutDetail()).toHaveTextContent("Perimeter 400 m · 4 points");
});
