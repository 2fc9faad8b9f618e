import { getMainFigure, getReadoutDetail, renderMap } from "../support/mapScreen";
import { pressControl } from "../support/renderApp";
import { offsetPoint, SQUARE_100_M } from "../support/shapes";

test("acceptance 3: two undos of five points leave the triangle and its area", async () => {
  await renderMap([...SQUARE_100_M, offsetPoint(-80, 0)]);

  await pressControl("Undo");
  await pressControl("Undo");

  expect(getReadoutDetail()).toHaveTextContent(/ 3 points$/);
  expect(getMainFigure()).toHaveTextContent("0.500");
});
