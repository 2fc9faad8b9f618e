import { act, fireEvent, screen } from "@testing-library/react-native";
import { getMainFigure, renderMap, tapPoints } from "../../support/mapScreen";
import { findMap, pressControl } from "../../support/renderApp";
import { SQUARE_100_M } from "../../support/shapes";

async function enterCoordinates(text) {
  const field = await screen.findByLabelText("Latitude and longitude");
  await act(async () => fireEvent.changeText(field, text));
}

test("a typed point is added and brought into view", async () => {
  const { stores } = await renderMap();
  await pressControl("More");
  await pressControl(/^Type a point/);

  await enterCoordinates("21.5, 105.25");
  await pressControl("Add point");

  expect(stores.draft.getState().points).toEqual([{ lat: 21.5, lng: 105.25 }]);
  expect((await findMap()).props.camera.center).toEqual({ lat: expect.closeTo(21.5, 9), lng: 105.25 });
});

test("the selected vertex is corrected by coordinates", async () => {
  const { stores } = await renderMap(SQUARE_100_M);
  await pressControl("Point 3");
  await pressControl(/^Correct these coordinates/);

  await enterCoordinates("21.0006, 105.8006");
  await pressControl("Move point");

  expect(stores.draft.getState().points).toEqual(SQUARE_100_M.with(2, { lat: 21.0006, lng: 105.8006 }));
});

test("a distance shows its length and can be saved from two points", async () => {
  await renderMap();
  await pressControl("More");
  await pressControl("Distance", "radio");

  await tapPoints(SQUARE_100_M.slice(0, 2));

  expect(getMainFigure()).toHaveTextContent("100");
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("an unfinished walk holds the screen in Walk mode", async () => {
  const { stores } = await renderMap();
  await act(async () => stores.walk.setState({ phase: "paused" }));

  await pressControl("Tap", "radio");
  await tapPoints(SQUARE_100_M);

  expect(screen.getByText("Finish or discard your walk first.")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Walk" })).toBeChecked();
  expect(stores.draft.getState().points).toEqual([]);
});
