import { screen } from "@testing-library/react-native";
import { renderMap, saveDrawing } from "../support/mapScreen";
import { pressControl } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";

test("acceptance 4: the first save appears under My Project › General", async () => {
  await renderMap(SQUARE_100_M);

  await saveDrawing("North field");
  await screen.findByRole("heading", { name: "North field" });
  await pressControl("Back");
  await pressControl("Library");
  await pressControl(/^My Project/);
  await pressControl(/^General/);

  expect(await screen.findByRole("button", { name: /^North field/ })).toBeOnTheScreen();
});
